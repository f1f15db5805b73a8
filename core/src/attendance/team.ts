import {hoursOn} from '../calendar/work-calendar';
import {instantAt} from '../calendar/zones';
import type {TeamState} from '../contract/attendance-records';
import {type DateFacts, type CalendarAtInstant, judgeDate} from './status';

function shiftHasStarted({calendar, now}: CalendarAtInstant, date: string) {
  const {shiftStart, timeZone} = hoursOn(calendar, date);
  return instantAt(date, shiftStart, timeZone) <= now;
}

/** Where someone stands in Team today who has not punched on their date. */
export function stateWithoutPunches(
  view: CalendarAtInstant,
  facts: DateFacts,
): TeamState {
  const {status, tracked} = judgeDate(view, facts);
  if (status === 'leave') return 'on_leave';
  const expected = tracked && status === null;
  return expected && shiftHasStarted(view, facts.date)
    ? 'absent'
    : 'not_punched';
}
