import type {LeaveRequest} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {Avatar} from 'components/Avatar';
import {ListRow} from 'components/ListRow';
import {dotted} from 'lib/dotted';
import {useFormat} from 'lib/useFormat';
import {usePendingCorrections} from 'store/corrections';
import {usePendingLeave} from 'store/leave';
import {Queue, type QueueProps} from './Queue';

export function LeaveQueue(props: QueueProps) {
  const format = useFormat();
  return (
    <Queue
      list={usePendingLeave({query: {managerId: props.managerId}})}
      renderItem={(leave) => (
        <ListRow
          {...rowOf(leave, props)}
          subtitle={dotted(leave.leaveTypeName, format.days(leave.days))}
          date={format.dateRange(leave.startDate, leave.endDate)}
        />
      )}
    />
  );
}

export function CorrectionQueue(props: QueueProps) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Queue
      list={usePendingCorrections({query: {managerId: props.managerId}})}
      renderItem={({date, type, time, reason, ...request}) => (
        <ListRow
          {...rowOf(request, props)}
          subtitle={reason}
          date={dotted(
            format.day(date),
            t(`corrections.punchAt.${type}`, {time}),
          )}
        />
      )}
    />
  );
}

const rowOf = (
  {id, employee}: Pick<LeaveRequest, 'id' | 'employee'>,
  {selected, open}: QueueProps,
) => ({
  chevron: true,
  title: employee.name,
  leading: <Avatar name={employee.name} />,
  selected: id === selected,
  onPress: () => open(id),
});
