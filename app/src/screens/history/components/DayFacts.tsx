import type {AttendanceDay} from '@hrms/core';
import {Card} from 'components/Card';
import {Column, Row} from 'components/Flex';
import {Notice} from 'components/Notice';
import {Section} from 'components/Section';
import {StatusChip} from 'components/StatusChip';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import {useTranslation} from 'react-i18next';
import {requestTones} from 'screens/approvals/components/RequestChip';
import {DayChips} from './chips';
import {Hours} from './Hours';
import {Timeline} from './Timeline';

function whyEmpty({employed, tracked}: AttendanceDay) {
  if (!employed) return 'notEmployed';
  return tracked ? 'noPunches' : 'notTracked';
}

export function DayFacts({day}: {day: AttendanceDay}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {approval, note} = day;
  return (
    <>
      <Card gap={3}>
        <Column>
          <Text bold variant="large" color="accent">
            {format.longDate(day.date)}
          </Text>
          {note ? (
            <Text color="muted">
              {day.leaveDays === 0.5
                ? t('attendance.day.halfLeave', {name: note})
                : note}
            </Text>
          ) : null}
        </Column>
        <Column>
          <Text variant="caption" color="muted">
            {t('attendance.day.worked')}
          </Text>
          <Hours minutes={day.workedMin} />
        </Column>
        {(day.status || day.punches.length > 0) && (
          <Row wrap gap={2}>
            <DayChips day={day} />
            {approval && (
              <StatusChip
                tone={requestTones[approval]}
                label={t(`attendance.day.approval.${approval}`)}
              />
            )}
          </Row>
        )}
        {day.comment ? (
          <Notice
            tone="neutral"
            title={t('attendance.day.comment')}
            message={day.comment}
          />
        ) : null}
      </Card>
      <Section title={t('attendance.day.punches')}>
        <Card>
          {day.punches.length > 0 ? (
            <Timeline day={day} />
          ) : (
            <Text color="muted">{t(`attendance.day.${whyEmpty(day)}`)}</Text>
          )}
        </Card>
      </Section>
    </>
  );
}
