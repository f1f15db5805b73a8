import type {AttendanceDay} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from 'lib/useFormat';
import {Divider} from '../Divider';
import {Column, Row} from '../Flex';
import {CardSection} from '../Section';
import {Caption} from '../Text';
import {DayChips} from './chips';
import {Hours} from './Hours';
import {Timeline} from './Timeline';

interface Props {
  before: AttendanceDay;
  after: AttendanceDay;
}

/** A day without a correction and with it (C4). */
export function DayChange({before, after}: Props) {
  const {t} = useTranslation();
  const day = useFormat().day(after.date);
  return (
    <CardSection title={t('corrections.effect', {day})}>
      <Row gap={3} align="flex-start">
        <Version title={t('corrections.before')} day={before} />
        <Version title={t('corrections.after')} day={after} />
      </Row>
      <Divider />
      <Timeline day={after} />
    </CardSection>
  );
}

function Version({title, day}: {title: string; day: AttendanceDay}) {
  return (
    <Column grow gap={1} role="group" aria-label={title}>
      <Caption>{title}</Caption>
      <Row wrap gap={1}>
        <DayChips day={day} />
      </Row>
      <Hours stacked minutes={day.workedMin} />
    </Column>
  );
}
