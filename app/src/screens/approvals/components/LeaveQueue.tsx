import {Avatar} from 'components/Avatar';
import {ListRow} from 'components/ListRow';
import {useDaysText} from 'components/requests/useDaysText';
import {dotted} from 'lib/dotted';
import {useFormat} from 'lib/useFormat';
import {usePendingLeave} from 'store/leave';
import {Queue, type QueueProps} from './Queue';

export function LeaveQueue({managerId, selected, open}: QueueProps) {
  const format = useFormat();
  const daysText = useDaysText();
  return (
    <Queue
      list={usePendingLeave({query: {managerId}})}
      renderItem={({id, employee, leaveTypeName, days, startDate, endDate}) => (
        <ListRow
          chevron
          title={employee.name}
          subtitle={dotted(leaveTypeName, daysText(days))}
          date={format.dateRange(startDate, endDate)}
          leading={<Avatar name={employee.name} />}
          selected={id === selected}
          onPress={() => open(id)}
        />
      )}
    />
  );
}
