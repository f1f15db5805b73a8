import type {ReactNode} from 'react';
import {Card, type CardProps} from './Card';
import {Column, Row} from './Flex';
import {Text} from './Text';

interface Props {
  title: string;
  hint?: string;
  /** A link or icon button at the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({title, hint, action, children}: Props) {
  return (
    <Column gap={2}>
      <Row gap={2}>
        <Column grow>
          <Text bold variant="large" level={2}>
            {title}
          </Text>
          {hint ? <Text color="muted">{hint}</Text> : null}
        </Column>
        {action}
      </Row>
      {children}
    </Column>
  );
}

/** A section whose content is one card. */
export function CardSection({
  flush,
  gap,
  children,
  ...section
}: Props & CardProps) {
  return (
    <Section {...section}>
      <Card flush={flush} gap={gap}>
        {children}
      </Card>
    </Section>
  );
}
