import {teamState, type TeamState} from '@hrms/core';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {presenceLooks} from 'components/attendance/looks';
import {Row} from 'components/Flex';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useFormat} from 'lib/useFormat';
import type {Tone} from 'theme/theme';
import {radius, space} from 'theme/tokens';

interface Props {
  counts?: Record<TeamState, number>;
  value?: TeamState;
  onChange: (state: TeamState | undefined) => void;
}

/** How many are in each state. A tile also narrows the list to its people. */
export function TeamCounts({counts, value, onChange}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  // Choosing a tile starts another read, during which the figures stay.
  const last = useRef(counts);
  last.current = counts ?? last.current;
  return (
    <Row wrap gap={1} align="stretch">
      {teamState.options.map((state) => {
        const {tone} = presenceLooks[state];
        const chosen = state === value;
        const label = t(`attendance.presence.${state}`);
        const count = last.current ? format.number(last.current[state]) : '–';
        return (
          <Tile
            key={state}
            role="checkbox"
            aria-checked={chosen}
            aria-label={`${label}: ${count}`}
            $tone={tone}
            $chosen={chosen}
            onPress={() => onChange(chosen ? undefined : state)}>
            <Text variant="heading" tone={tone}>
              {count}
            </Text>
            <Text variant="caption" tone={tone} bold={chosen}>
              {label}
            </Text>
          </Tile>
        );
      })}
    </Row>
  );
}

const Tile = styled(Touchable)<{$tone: Tone; $chosen: boolean}>`
  flex-grow: 1;
  min-width: ${space(10)};
  align-items: center;
  padding: ${space(1.5)} ${space(0.5)};
  border-width: 2px;
  border-radius: ${radius('card')};
  border-color: ${({theme, $tone, $chosen}) => theme.tone[$tone][$chosen ? 'text' : 'fill']};
  background-color: ${({theme, $tone}) => theme.tone[$tone].fill};
`;
