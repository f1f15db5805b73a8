import {useTranslation} from 'react-i18next';
import {Checkbox} from 'components/fields/Choice';
import {Column, Row} from 'components/Flex';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import type {DaySelection} from '../useDaySelection';

interface Props {
  selection: DaySelection;
  /** How many days the list has loaded, of the `total` that wait. */
  shown: number;
  total?: number;
}

export function SelectAll({selection, shown, total = shown}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {all, leftOut} = selection;
  const none = leftOut === shown;
  return (
    <Row line="Bottom" gap={2} paddingX={4}>
      <Column grow>
        <Checkbox
          label={t('approvals.selectAll')}
          disabled={none && selection.days.length === 0}
          value={all}
          onChange={(ticked) =>
            ticked ? selection.selectAll() : selection.clear()
          }
        />
      </Column>
      <Column grow paddingY={1}>
        <Text variant="caption" color="muted" align="right" aria-live="polite">
          {(all || none) && leftOut > 0
            ? t('approvals.leftOut', {count: leftOut})
            : t(shown < total ? 'approvals.shown' : 'approvals.waiting', {
                shown,
                total: format.number(total),
              })}
        </Text>
      </Column>
    </Row>
  );
}
