import type {ComponentProps} from 'react';
import {Row} from '../Flex';
import {Text} from '../Text';
import {RequestChip} from './RequestChip';

interface Props extends ComponentProps<typeof RequestChip> {
  title: string;
}

/** The first row of a request's card: what is asked for, and where it stands. */
export function RequestHeading({title, status}: Props) {
  return (
    <Row wrap gap={2} paddingX={4} paddingY={3} justify="space-between">
      <Text variant="heading">{title}</Text>
      <RequestChip status={status} />
    </Row>
  );
}
