import {useTranslation} from 'react-i18next';
import {useAppNavigation} from 'navigation/routes';
import {useCorrections} from 'store/corrections';
import {ListRow} from '../ListRow';
import {CardSection} from '../Section';

/** The requests that may yet change a day, which its owner and its approver should know of. */
export function DayCorrections({
  employeeId,
  date,
}: {
  employeeId?: string;
  date: string;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {items} = useCorrections({
    query: {employeeId, status: 'pending', limit: 200},
  });
  const pending = items.filter((request) => request.date === date);
  if (pending.length === 0) return null;
  return (
    <CardSection flush title={t('attendance.day.asked')}>
      {pending.map(({id, type, time, reason}) => (
        <ListRow
          chevron
          key={id}
          title={t(`corrections.punchAt.${type}`, {time})}
          subtitle={reason}
          onPress={() => navigation.navigate('Correction', {id})}
        />
      ))}
    </CardSection>
  );
}
