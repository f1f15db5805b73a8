import type {PendingDay} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {dayAddress} from 'components/attendance/AddressedDay';
import {DayChips} from 'components/attendance/chips';
import {Checkbox} from 'components/fields/Choice';
import {Column, Row} from 'components/Flex';
import {ListRow} from 'components/ListRow';
import {dotted} from 'lib/dotted';
import {useBackButton} from 'lib/useBackButton';
import {useFormat} from 'lib/useFormat';
import {usePendingDays} from 'store/attendance';
import {space} from 'theme/tokens';
import {useDaySelection} from '../useDaySelection';
import {BulkApproval} from './BulkApproval';
import {Queue, type QueueProps} from './Queue';
import {SelectAll} from './SelectAll';

const DAYS_A_PAGE = 100;

const addressOf = (day: PendingDay) => dayAddress(day.employeeId, day.date);

export function DayQueue({managerId, selected, open}: QueueProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const list = usePendingDays({query: {managerId, limit: DAYS_A_PAGE}});
  const selection = useDaySelection(list.items);
  const ticking = selection.days.length > 0;
  useBackButton(ticking ? selection.clear : undefined);
  return (
    <>
      {list.items.length > 0 && (
        <SelectAll
          selection={selection}
          shown={list.items.length}
          total={list.data?.total}
        />
      )}
      <Queue
        list={list}
        whole={ticking}
        renderItem={(day) => (
          <ListRow
            chevron
            title={day.employee.name}
            date={dotted(format.day(day.date), format.minutes(day.workedMin))}
            selected={addressOf(day) === selected}
            onPress={() => open(addressOf(day))}
            before={
              <Tick>
                <Checkbox
                  bare
                  label={t('approvals.select', {
                    name: day.employee.name,
                    day: format.day(day.date),
                  })}
                  value={selection.has(day)}
                  onChange={(ticked) => selection.set(day, ticked)}
                />
              </Tick>
            }>
            <Row wrap gap={1}>
              <DayChips day={day} />
            </Row>
          </ListRow>
        )}
      />
      <BulkApproval
        days={selection.days}
        onDone={() => {
          selection.clear();
          list.restart();
        }}
      />
    </>
  );
}

// The row's own padding stands in for the box's, which keeps the names near it.
const Tick = styled(Column)`
  z-index: 1;
  margin: 0 ${space(-3)} 0 ${space(1)};
`;
