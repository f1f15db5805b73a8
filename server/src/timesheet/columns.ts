import {
  type DateFacts,
  type JudgedDate,
  type Language,
  type MessageKey,
  type MonthSums,
  dayStatus,
  localDate,
  localTime,
  message,
} from '@hrms/core';
import type {Cell} from '../platform/sheets';

export interface Column<Row> {
  header: string;
  cell(row: Row): Cell;
}

interface OfPerson {
  person: {code: string; name: string; department: string | null};
}

export interface MonthLine extends OfPerson {
  sums: MonthSums;
  openRequests: number;
}

export interface DayLine extends OfPerson {
  judged: JudgedDate;
  day: DateFacts['day'];
  timeZone: string;
}

const columnsIn =
  <Row>(language: Language) =>
  (key: MessageKey, cell: Column<Row>['cell'], name = ''): Column<Row> => ({
    header: message(language, key, {name}),
    cell,
  });

function personColumns(language: Language) {
  const column = columnsIn<OfPerson>(language);
  return [
    column('timesheet_code', ({person}) => person.code),
    column('timesheet_person', ({person}) => person.name),
    column('timesheet_department', ({person}) => person.department),
  ];
}

/** One line for each person, with what payroll needs of their month (P15). */
export function monthColumns(
  language: Language,
  leaveTypes: {id: string; name: string}[],
): Column<MonthLine>[] {
  const column = columnsIn<MonthLine>(language);
  return [
    ...personColumns(language),
    ...[...dayStatus.options, 'untracked' as const].map((status) =>
      column(`timesheet_${status}`, ({sums}) => sums.days[status]),
    ),
    ...(['approved', 'pending', 'rejected'] as const).map((approval) =>
      column(`timesheet_${approval}_min`, ({sums}) => sums.minutes[approval]),
    ),
    ...(['weekend', 'holiday'] as const).map((status) =>
      column(`timesheet_${status}_min`, ({sums}) => sums.offDayMinutes[status]),
    ),
    ...leaveTypes.map(({id, name}) =>
      column(
        'timesheet_leave_type',
        ({sums}) => sums.leaveByType.get(id) ?? 0,
        name,
      ),
    ),
    column('timesheet_missing_punches', ({sums}) => sums.missingPunches),
    column('timesheet_open_requests', ({openRequests}) => openRequests),
  ];
}

// With its date, because a night's "out" lies on the next one.
const onLocalClock = (at: number | null | undefined, timeZone: string) =>
  at == null ? null : `${localDate(at, timeZone)} ${localTime(at, timeZone)}`;

export function dayColumns(language: Language): Column<DayLine>[] {
  const column = columnsIn<DayLine>(language);
  return [
    ...personColumns(language),
    column('timesheet_date', ({judged}) => judged.date),
    column('timesheet_status', ({judged: {status, employed, tracked}}) =>
      employed && !tracked ? (status ?? 'not_tracked') : status,
    ),
    column('timesheet_first_in', ({day, timeZone}) =>
      onLocalClock(day?.tally.firstIn, timeZone),
    ),
    column('timesheet_last_out', ({day, timeZone}) =>
      onLocalClock(day?.tally.lastOut, timeZone),
    ),
    column('timesheet_worked_min', ({judged}) => judged.workedMin),
    column('timesheet_approval', ({judged}) => judged.approval),
    column('timesheet_flags', ({judged}) => judged.flags.join(' ')),
    column('timesheet_note', ({judged}) => judged.note),
    column('timesheet_leave', ({judged}) => judged.leaveDays),
    column('timesheet_comment', ({day}) => day?.verdict.comment ?? null),
  ];
}
