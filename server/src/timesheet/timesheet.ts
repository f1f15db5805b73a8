import {
  type RouteRequest,
  calendarAt,
  datesBetween,
  hoursOn,
  isEmployedOn,
  judgeDate,
  message,
  monthRange,
  sumMonth,
} from '@hrms/core';
import {countBy} from 'es-toolkit';
import {
  datedRowsOf,
  factFinder,
  inBatches,
  overseenStaff,
  readDaysAmong,
  readLeaveAmong,
  readOpenRequests,
} from '../attendance';
import {leaveTypesOf} from '../leave';
import type {Call, Context} from '../platform/context';
import {ofOneMoment} from '../platform/one-moment';
import {calendarOf, toEmployment} from '../platform/people';
import {sheetDownload} from '../platform/sheets';
import {
  type Column,
  type DayLine,
  type MonthLine,
  dayColumns,
  monthColumns,
} from './columns';

const PEOPLE_PER_BATCH = 50;

/**
 * Each person's dates of employment in the month. Punches outside them, as after
 * a last day that was set in hindsight, are hours all the same, and are kept.
 */
async function* monthsOfPeople(context: Context, month: string) {
  const {db, org, now} = context;
  const range = monthRange(month);
  const dates = datesBetween(range.from, range.to);
  const factsOn = await factFinder(context);
  const everyone = overseenStaff(context);
  for await (const people of inBatches(everyone, PEOPLE_PER_BATCH)) {
    const rows = datedRowsOf(db, people, range);
    const daysOf = await readDaysAmong(db, rows);
    const leaveOf = await readLeaveAmong(db, rows);
    const months = people.map((person) => {
      const view = calendarAt(calendarOf(org, toEmployment(person)), now);
      const [days, leave] = [daysOf(person.id), leaveOf(person.id)];
      const facts = dates
        .map((date) => factsOn(date, days, leave))
        .filter(
          ({date, day}) => day ?? isEmployedOn(view.calendar.person, date),
        );
      return {person, view, facts};
    });
    yield {rows, months: months.filter(({facts}) => facts.length > 0)};
  }
}

async function* monthLines(context: Context, month: string) {
  for await (const {rows, months} of monthsOfPeople(context, month)) {
    const {corrections, leave} = await readOpenRequests(context.db, rows);
    const open = countBy([...corrections, ...leave], (row) => row.employeeId);
    yield months.map(({person, view, facts}): MonthLine => ({
      person,
      sums: sumMonth(view, facts),
      openRequests: open[person.id] ?? 0,
    }));
  }
}

async function* dayLines(context: Context, month: string) {
  for await (const {months} of monthsOfPeople(context, month)) {
    yield months.flatMap(({person, view, facts}) =>
      facts.map((onDate): DayLine => ({
        person,
        judged: judgeDate(view, onDate),
        day: onDate.day,
        timeZone: hoursOn(view.calendar, onDate.date).timeZone,
      })),
    );
  }
}

function tableOf<Line>(
  columns: Column<Line>[],
  batches: AsyncIterable<Line[]>,
) {
  async function* rows() {
    for await (const lines of batches) {
      yield lines.map((line) => columns.map((column) => column.cell(line)));
    }
  }
  return {header: columns.map(({header}) => header), rows: rows()};
}

type Query = RouteRequest<'exportTimesheet'>['query'];

async function timesheetOf(context: Context, {month, format, detail}: Query) {
  const {language} = context;
  if (detail) {
    return sheetDownload({
      name: `${message(language, 'timesheet_detail_name')}-${month}`,
      // A large workforce has more days than a worksheet has rows.
      format: 'csv',
      ...tableOf(dayColumns(language), dayLines(context, month)),
    });
  }
  const columns = monthColumns(language, await leaveTypesOf(context));
  return sheetDownload({
    name: `${message(language, 'timesheet_name')}-${month}`,
    format,
    ...tableOf(columns, monthLines(context, month)),
  });
}

export const exportTimesheet = (call: Call, query: Query) =>
  ofOneMoment(call, (context) => timesheetOf(context, query));
