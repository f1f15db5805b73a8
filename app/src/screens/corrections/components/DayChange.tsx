import type {AttendanceDay} from '@hrms/core';
import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {Column, Row} from 'components/Flex';
import {Text} from 'components/Text';
import {useTranslation} from 'react-i18next';
import {DayChips} from 'screens/history/components/chips';
import {Hours} from 'screens/history/components/Hours';
import {Timeline} from 'screens/history/components/Timeline';

interface Props {
  before: AttendanceDay;
  after: AttendanceDay;
}

/** C4: a day without a correction and with it. */
export function DayChange({before, after}: Props) {
  const {t} = useTranslation();
  return (
    <Card>
      <Row gap={3} align="flex-start">
        <Version title={t('corrections.before')} day={before} />
        <Version title={t('corrections.after')} day={after} />
      </Row>
      <Divider />
      <Timeline day={after} />
    </Card>
  );
}

function Version({title, day}: {title: string; day: AttendanceDay}) {
  return (
    <Column grow gap={1} role="group" aria-label={title}>
      <Text variant="caption" color="muted">
        {title}
      </Text>
      <Row wrap gap={1}>
        <DayChips day={day} />
      </Row>
      <Hours stacked minutes={day.workedMin} />
    </Column>
  );
}
