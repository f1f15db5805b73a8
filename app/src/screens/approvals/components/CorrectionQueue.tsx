import {Avatar} from 'components/Avatar';
import {ListRow} from 'components/ListRow';
import {useFormat} from 'lib/useFormat';
import {useTranslation} from 'react-i18next';
import {usePendingCorrections} from 'store/corrections';
import {Queue, type QueueProps} from './Queue';

export function CorrectionQueue({managerId, selected, open}: QueueProps) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Queue
      list={usePendingCorrections({query: {managerId}})}
      renderItem={({id, employee, date, type, time, reason}) => (
        <ListRow
          chevron
          title={employee.name}
          subtitle={reason}
          date={`${format.day(date)} · ${t(`corrections.punchAt.${type}`, {time})}`}
          leading={<Avatar name={employee.name} />}
          selected={id === selected}
          onPress={() => open(id)}
        />
      )}
    />
  );
}
