import type {ImportReport} from '@hrms/core';
import {Column, Row} from 'components/Flex';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import type {Tone} from 'theme/theme';
import {radius, space} from 'theme/tokens';

export const KINDS = ['created', 'updated', 'unchanged', 'failed'] as const;
export type Kind = (typeof KINDS)[number];

const TONES: Record<Kind, Tone> = {
  created: 'success',
  updated: 'info',
  unchanged: 'neutral',
  failed: 'danger',
};

/** How many rows there are of each kind. */
export function Totals({report}: {report: ImportReport}) {
  const {t} = useTranslation();
  const {number} = useFormat();
  return (
    <Row wrap gap={2} align="stretch">
      {KINDS.map((kind) => {
        const tone = report[kind] > 0 ? TONES[kind] : 'neutral';
        return (
          <Tile
            key={kind}
            accessible
            $tone={tone}
            paddingY={3}
            paddingX={1}
            align="center">
            <Text variant="title" tone={tone}>
              {number(report[kind])}
            </Text>
            <Text variant="caption" tone={tone} align="center">
              {t(`imports.kind.${kind}`)}
            </Text>
          </Tile>
        );
      })}
    </Row>
  );
}

const Tile = styled(Column)<{$tone: Tone}>`
  flex-grow: 1;
  min-width: ${space(19)};
  border-radius: ${radius('card')};
  background-color: ${({theme, $tone}) => theme.tone[$tone].fill};
`;
