import {dayStatus, type AttendanceDay, type DayStatus} from '@hrms/core';
import {mdiFlagOutline} from '@mdi/js';
import {sumBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {Hours} from 'components/attendance/Hours';
import {statusLooks} from 'components/attendance/looks';
import {Row} from 'components/Flex';
import {CardSection} from 'components/Section';
import {StatusChip} from 'components/StatusChip';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';

/** Half a day of leave counts a half (P9). */
const countOf = (days: AttendanceDay[], status: DayStatus) =>
  sumBy(
    days.filter((day) => day.status === status),
    (day) => (status === 'leave' ? day.leaveDays : 1),
  );

/** The month's totals, which are also the calendar's legend. */
export function MonthTotals({days}: {days: AttendanceDay[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const flagged = days.filter(({flags, status}) =>
    flags.some((flag) => flag !== status),
  );
  return (
    <CardSection gap={3} title={t('attendance.history.totals')}>
      <Row wrap gap={2}>
        {dayStatus.options.map((status) => (
          <StatusChip
            key={status}
            {...statusLooks[status]}
            label={`${t(`attendance.status.${status}`)} ${format.number(countOf(days, status))}`}
          />
        ))}
        {flagged.length > 0 && (
          <StatusChip
            icon={mdiFlagOutline}
            label={`${t('attendance.history.flagged')} ${flagged.length}`}
          />
        )}
      </Row>
      <Row wrap gap={2} justify="space-between" align="baseline">
        <Text color="muted">{t('attendance.day.worked')}</Text>
        <Hours minutes={sumBy(days, ({workedMin}) => workedMin)} />
      </Row>
    </CardSection>
  );
}
