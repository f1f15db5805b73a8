import {useFormat} from 'lib/useFormat';
import {createContext, useContext, type ReactNode} from 'react';
import Calendar from 'react-native-calendars/src/calendar';
import {Column, Row} from './Flex';
import {Text} from './Text';

const WEEK = [1, 2, 3, 4, 5, 6, 0];

const BARE = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 1,
};

type RenderDay = (date: string) => ReactNode;

// The library redraws a day only when its own props change, which a context gets past.
const RenderDayContext = createContext<RenderDay>(() => null);

function Day({date}: {date?: {dateString: string}}) {
  const renderDay = useContext(RenderDayContext);
  return date && renderDay(date.dateString);
}

function Weekdays() {
  const format = useFormat();
  return (
    <Row aria-hidden paddingY={1}>
      {WEEK.map((day) => (
        <Text
          grow
          key={day}
          variant="caption"
          color="muted"
          align="center"
          numberOfLines={1}>
          {format.shortWeekday(day)}
        </Text>
      ))}
    </Row>
  );
}

interface Props {
  /** `YYYY-MM` */
  month: string;
  renderDay: RenderDay;
}

/** A month's grid from Monday to Sunday. The caller draws each day, and steps the month. */
export function MonthCalendar({month, renderDay}: Props) {
  return (
    <RenderDayContext value={renderDay}>
      <Column>
        <Calendar
          key={month}
          hideExtraDays
          firstDay={1}
          initialDate={`${month}-01`}
          theme={BARE}
          customHeader={Weekdays}
          dayComponent={Day}
        />
      </Column>
    </RenderDayContext>
  );
}
