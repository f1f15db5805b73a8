import type {Home} from '@hrms/core';
import {mdiClockAlertOutline} from '@mdi/js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconAvatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {useFormat} from 'lib/useFormat';
import {useAppNavigation} from 'navigation/routes';

const SHOWN_AT_FIRST = 2;

/** Each forgotten punch leads to its correction, filled in (P14). */
export function IncompleteDays({days}: {days: Home['incompleteDays']}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [all, setAll] = useState(false);
  const shown = all ? days : days.slice(0, SHOWN_AT_FIRST);
  if (days.length === 0) return null;
  return (
    <Card flush>
      {shown.map(({date, missing}) => (
        <ListRow
          chevron
          key={date}
          leading={<IconAvatar icon={mdiClockAlertOutline} />}
          title={t(`home.missing.${missing}`, {day: format.day(date)})}
          date={t('attendance.requestCorrection')}
          onPress={() =>
            navigation.navigate('NewCorrection', {date, type: missing})
          }
        />
      ))}
      {shown.length < days.length && (
        <Button
          variant="link"
          label={t('home.showMore', {more: days.length - shown.length})}
          onPress={() => setAll(true)}
        />
      )}
    </Card>
  );
}
