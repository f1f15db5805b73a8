import {
  addDays,
  datesBetween,
  FULL_DAY_MIN,
  weekdayOf,
  type AttendanceDay,
} from '@hrms/core';
import {sum} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {Column, Row} from 'components/Flex';
import {CardSection} from 'components/Section';
import {Stepper} from 'components/Stepper';
import {Text} from 'components/Text';
import {useFormat} from 'lib/useFormat';
import {useDays} from 'store/attendance';
import {color, radius, size, space} from 'theme/tokens';

interface Props {
  employeeId?: string;
  month: string;
  days: AttendanceDay[];
  /** A date of the week to show first. */
  start: string;
}

const mondayOf = (date: string) => addDays(date, -((weekdayOf(date) + 6) % 7));

/** 8:30 */
const onClock = (minutes: number) =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

export function WeekChart({employeeId, month, days, start}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const [monday, setMonday] = useState(mondayOf(start));
  const sunday = addDays(monday, 6);
  const dates = datesBetween(monday, sunday);
  // The first and last week reach into the neighbouring months.
  const beyond = dates.find((date) => !date.startsWith(month))?.slice(0, 7);
  const neighbour = useDays(
    beyond ? {query: {month: beyond, employeeId}} : null,
  );
  const known = [...days, ...(neighbour.data?.items ?? [])];
  const minutesOn = (date: string) =>
    known.find((day) => day.date === date)?.workedMin ?? 0;
  const top = Math.max(FULL_DAY_MIN, ...dates.map(minutesOn));
  const whole = !beyond || neighbour.data;

  return (
    <CardSection flush title={t('attendance.history.week')}>
      <Column paddingY={1}>
        <Stepper
          unit="week"
          value={monday}
          min={`${month}-01`}
          max={mondayOf(days.at(-1)?.date ?? start)}
          step={(by) => addDays(monday, 7 * by)}
          onChange={setMonday}
          above={format.dateRange(monday, sunday)}
          label={whole ? format.minutes(sum(dates.map(minutesOn))) : '…'}
        />
      </Column>
      <Row padding={3} align="flex-end">
        {dates.map((date) => (
          <Bar key={date} date={date} minutes={minutesOn(date)} top={top} />
        ))}
      </Row>
    </CardSection>
  );
}

function Bar({
  date,
  minutes,
  top,
}: {
  date: string;
  minutes: number;
  top: number;
}) {
  const format = useFormat();
  return (
    <Column
      grow
      accessible
      gap={1}
      align="center"
      role="img"
      aria-label={`${format.day(date)}: ${format.minutes(minutes)}`}>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {minutes > 0 ? onClock(minutes) : ' '}
      </Text>
      <Track>
        <Fill $share={minutes / top} />
      </Track>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
        {format.shortWeekday(weekdayOf(date))}
      </Text>
    </Column>
  );
}

const Track = styled(View)`
  width: ${space(5)};
  height: ${size('tile')};
  justify-content: flex-end;
  overflow: hidden;
  border-radius: ${radius('control')};
  background-color: ${color('page')};
`;

const Fill = styled(View)<{$share: number}>`
  height: ${({$share}) => Math.round($share * 100)}%;
  background-color: ${color('action')};
`;
