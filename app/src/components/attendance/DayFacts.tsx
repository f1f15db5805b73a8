import type {AttendanceDay} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from 'lib/useFormat';
import {Card} from '../Card';
import {Column, Row} from '../Flex';
import {Notice} from '../Notice';
import {requestTones} from '../requests/RequestChip';
import {CardSection} from '../Section';
import {StatusChip} from '../StatusChip';
import {Caption, Text} from '../Text';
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
          <Caption>{t('attendance.day.worked')}</Caption>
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
      <CardSection title={t('attendance.day.punches')}>
        {day.punches.length > 0 ? (
          <Timeline day={day} />
        ) : (
          <Text color="muted">{t(`attendance.day.${whyEmpty(day)}`)}</Text>
        )}
      </CardSection>
    </>
  );
}
