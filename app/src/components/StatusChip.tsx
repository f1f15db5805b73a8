import styled from 'styled-components/native';
import type {Tone} from 'theme/theme';
import {radius} from 'theme/tokens';
import {Row} from './Flex';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: string;
}

export function StatusChip({label, tone = 'neutral', icon}: Props) {
  return (
    <Place>
      <Pill $tone={tone} gap={1} paddingX={2.5} paddingY={1}>
        {icon ? <Icon path={icon} size="small" tone={tone} /> : null}
        <Text bold variant="caption" tone={tone}>
          {label}
        </Text>
      </Pill>
    </Place>
  );
}

// Keeps the chip at its own width inside a column, and never wider than that.
const Place = styled(Row)`
  max-width: 100%;
`;

const Pill = styled(Row)<{$tone: Tone}>`
  flex-shrink: 1;
  border-radius: ${radius('chip')};
  background-color: ${({theme, $tone}) => theme.tone[$tone].fill};
`;
