import type {AttendanceDay} from '@hrms/core';
import {mdiFlagOutline} from '@mdi/js';
import {Card} from 'components/Card';
import {Column, Row} from 'components/Flex';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useFormat} from 'lib/useFormat';
import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
// The package's index would bring its agenda and timeline along.
import Calendar from 'react-native-calendars/src/calendar';
import styled from 'styled-components/native';
import type {Tone} from 'theme/theme';
import {color, radius, size, space} from 'theme/tokens';
import {statusLooks} from '../looks';

const WEEK = [1, 2, 3, 4, 5, 6, 0];

// The library reads its theme once, so the card supplies the ground.
const BARE = {calendarBackground: 'transparent', weekVerticalMargin: 0};

interface Props {
  month: string;
  days: AttendanceDay[];
  today: string;
  selected?: string;
  open: (date: string) => void;
}

/** The library hands a cell its date and little else. */
const Shown = createContext<Props | null>(null);

export function MonthCalendar(props: Props) {
  return (
    <Card flush>
      <Column paddingY={2}>
        <Shown value={props}>
          <Calendar
            hideExtraDays
            key={props.month}
            current={`${props.month}-15`}
            firstDay={WEEK[0]}
            theme={BARE}
            customHeader={Weekdays}
            dayComponent={DayCell}
          />
        </Shown>
      </Column>
    </Card>
  );
}

function Weekdays() {
  const format = useFormat();
  return (
    <Row aria-hidden paddingY={1}>
      {WEEK.map((weekday) => (
        <Text
          grow
          key={weekday}
          variant="caption"
          color="muted"
          align="center"
          maxFontSizeMultiplier={1.3}>
          {format.shortWeekday(weekday)}
        </Text>
      ))}
    </Row>
  );
}

function DayCell({date}: {date?: {dateString: string; day: number}}) {
  const {t} = useTranslation();
  const format = useFormat();
  const shown = useContext(Shown);
  const day = shown?.days.find((each) => each.date === date?.dateString);
  if (!shown || !day) return null;

  const {status, flags} = day;
  const look = status && statusLooks[status];
  const isToday = day.date === shown.today;
  const selected = day.date === shown.selected;
  const marks = flags.filter((flag) => flag !== status);
  const label = [
    format.day(day.date),
    isToday && t('attendance.history.today'),
    status && t(`attendance.status.${status}`),
    ...marks.map((flag) => t(`attendance.flag.${flag}`)),
  ];
  return (
    <Target
      aria-label={label.filter(Boolean).join(', ')}
      {...(selected && {'aria-current': true})}
      onPress={() => shown.open(day.date)}>
      <Face
        $tone={look?.tone}
        $ring={selected ? 'text' : isToday ? 'brand' : null}>
        <Text
          bold={isToday || selected}
          tone={look?.tone}
          maxFontSizeMultiplier={1.5}>
          {date?.day}
        </Text>
        <Row>
          {look && <Icon path={look.icon} size="tiny" tone={look.tone} />}
          {marks.length > 0 && (
            <Icon path={mdiFlagOutline} size="tiny" color="text" />
          )}
        </Row>
      </Face>
    </Target>
  );
}

const Target = styled(Touchable)`
  width: 100%;
  min-height: ${size('target')};
  padding: ${space(0.5)};
  border-radius: ${radius('card')};
`;

const Face = styled(Column)<{$tone?: Tone; $ring: 'text' | 'brand' | null}>`
  flex-grow: 1;
  align-items: center;
  padding-top: ${space(0.5)};
  border-width: 2px;
  border-radius: ${radius('card')};
  border-color: ${({$ring}) => ($ring ? color($ring) : 'transparent')};
  background-color: ${({theme, $tone}) => ($tone ? theme.tone[$tone].fill : 'transparent')};
`;
