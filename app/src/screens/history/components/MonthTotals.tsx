import {dayStatus, type RouteReply} from '@hrms/core';
import {mdiFlagOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Hours} from 'components/attendance/Hours';
import {statusLooks} from 'components/attendance/looks';
import {Row} from 'components/Flex';
import {CardSection} from 'components/Section';
import {StatusChip} from 'components/StatusChip';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';

/** The month's totals, which are also the calendar's legend. */
export function MonthTotals({totals}: Pick<RouteReply<'listDays'>, 'totals'>) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <CardSection gap={3} title={t('attendance.history.totals')}>
      <Row wrap gap={2}>
        {dayStatus.options.map((status) => (
          <StatusChip
            key={status}
            {...statusLooks[status]}
            label={`${t(`attendance.status.${status}`)} ${format.number(totals.days[status])}`}
          />
        ))}
        {totals.flaggedDays > 0 && (
          <StatusChip
            icon={mdiFlagOutline}
            label={`${t('attendance.history.flagged')} ${totals.flaggedDays}`}
          />
        )}
      </Row>
      <Row wrap gap={2} justify="space-between" align="baseline">
        <Text color="muted">{t('attendance.day.worked')}</Text>
        <Hours minutes={totals.workedMin} />
      </Row>
    </CardSection>
  );
}
