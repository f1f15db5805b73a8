import {createContext, useContext, type ReactNode} from 'react';
// The package's index would bring its agenda and timeline along.
import Calendar from 'react-native-calendars/src/calendar';
import {MONDAY_FIRST} from 'lib/format';
import {useFormat} from 'lib/useFormat';
import {Row} from './Flex';
import {Text} from './Text';

// The library reads its theme once, so the caller supplies the ground.
const BARE = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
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
      {MONDAY_FIRST.map((day) => (
        <Text
          grow
          key={day}
          variant="caption"
          color="muted"
          align="center"
          maxFontSizeMultiplier={1.3}>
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
export function MonthGrid({month, renderDay}: Props) {
  return (
    <RenderDayContext value={renderDay}>
      <Calendar
        key={month}
        hideExtraDays
        firstDay={MONDAY_FIRST[0]}
        current={`${month}-15`}
        theme={BARE}
        customHeader={Weekdays}
        dayComponent={Day}
      />
    </RenderDayContext>
  );
}
