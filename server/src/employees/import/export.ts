import {
  IMPORT_FIELDS,
  type ImportField,
  type Language,
  type RouteRequest,
  message,
} from '@hrms/core';
import {compact, difference, uniq} from 'es-toolkit';
import type {Call, Context} from '../../platform/context';
import type {Db} from '../../platform/database/scope';
import {ofOneMoment} from '../../platform/one-moment';
import {organisationClock} from '../../platform/organisations';
import {type Cell, sheetDownload} from '../../platform/sheets';
import {type ShownRow, scheduleOf} from '../records/record';
import {findEmployees} from '../search/search';
import {EXPORTED_WORDS} from './columns/words';
import {workDaysText} from './values/schedule';

type Query<Name extends 'exportEmployees' | 'downloadImportTemplate'> =
  RouteRequest<Name>['query'];

const PAGE = 1000;

/** An export says the same under `name` and `status`. */
const IMPORT_ONLY = [
  'firstName',
  'middleName',
  'lastName',
  'inactive',
] as const;
const COLUMNS = difference(IMPORT_FIELDS, IMPORT_ONLY);

const headerIn = (language: Language) =>
  COLUMNS.map((field) => message(language, `column_${field}`));

function cellsOf(record: ShownRow, manager: Cell, language: Language) {
  const words = EXPORTED_WORDS[language];
  const schedule = scheduleOf(record);
  const written: Partial<Record<ImportField, Cell>> = {
    role: words[record.role],
    manager,
    joinDate: {date: record.joinDate},
    status: words[record.status],
    lastDay: record.lastDay && {date: record.lastDay},
    workDays: schedule && workDaysText(schedule.workDays, language),
    shiftStart: schedule?.shiftStart,
    shiftEnd: schedule?.shiftEnd,
  };
  const stored: typeof written = record;
  return COLUMNS.map((field) => written[field] ?? stored[field]);
}

/** A manager is written by email, which no two people share. */
async function managerEmails(db: Db, records: ShownRow[]) {
  const ids = uniq(compact(records.map(({managerId}) => managerId)));
  if (ids.length === 0) return new Map<string, string>();
  const managers = await db
    .from('employees')
    .select(['id', 'email'])
    .where('id', 'in', ids)
    .execute();
  return new Map(managers.map(({id, email}) => [id, email]));
}

/** The people that the list shows for a filter, in its order (I7). */
async function employeeSheet(
  context: Context,
  {format, ...filters}: Query<'exportEmployees'>,
) {
  const {db, org, now, language} = context;
  const read = (cursor?: string) =>
    findEmployees(context, {...filters, limit: PAGE, cursor});
  // Read before the download starts, so that a refused filter is still told as one.
  const first = await read();

  async function* batches() {
    for (let page = first; ; page = await read(page.nextCursor)) {
      const emails = await managerEmails(db, page.rows);
      yield page.rows.map((record) =>
        cellsOf(record, emails.get(record.managerId ?? ''), language),
      );
      if (!page.nextCursor) return;
    }
  }

  const {today} = organisationClock(org, now);
  return sheetDownload({
    name: `${message(language, 'sheet_employees')}-${today}`,
    format,
    header: headerIn(language),
    rows: batches(),
  });
}

export const exportEmployees = (call: Call, query: Query<'exportEmployees'>) =>
  ofOneMoment(call, (context) => employeeSheet(context, query));

export const downloadTemplate = (
  {language}: Context,
  {format}: Query<'downloadImportTemplate'>,
) =>
  sheetDownload({
    name: message(language, 'sheet_template'),
    format,
    header: headerIn(language),
    rows: [],
  });
