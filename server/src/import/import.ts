import {
  type ImportReport,
  type ReadingOptions,
  type RouteRequest,
  message,
  yearOf,
} from '@hrms/core';
import {chunk} from 'es-toolkit';
import {lockWorkforce} from '../employees/store';
import {
  type Call,
  type Context,
  type WriteContext,
  write,
} from '../platform/context';
import type {Upload} from '../platform/http/handlers';
import {organisationClock} from '../platform/organisations';
import {Refusal} from '../platform/refusal';
import {sheetDownload} from '../platform/sheets';
import {applyPlan} from './apply';
import {planImport} from './plan/plan';
import {readUpload} from './read/upload';
import {stampOf} from './records';
import {errorsOf, reportOn} from './report';
import type {Sheet} from './sheet';

type ImportQuery = RouteRequest<'importEmployees'>['query'];

type ErrorsQuery = RouteRequest<'downloadImportErrors'>['query'];

const IMPORTS_AT_ONCE = 4;
const ROWS_PER_BATCH = 1000;

let running = 0;

/** Each import holds its rows and the whole workforce in memory until it ends. */
async function withSheet<Value>(
  {org, now, language}: Call,
  file: Upload,
  options: ReadingOptions & {keepCells: boolean},
  job: (sheet: Sheet) => Promise<Value>,
) {
  if (running >= IMPORTS_AT_ONCE) throw new Refusal(429, 'sheets_busy');
  running++;
  try {
    const thisYear = yearOf(organisationClock(org, now).today);
    const request = {...options, bytes: file.data, language, thisYear};
    return await job(await readUpload(request));
  } finally {
    running--;
  }
}

async function check(context: Context, sheet: Sheet, query: ImportQuery) {
  const plan = await planImport(context, sheet.rows);
  const report = reportOn(plan, sheet.layout);
  if (query.commit && !query.skipErrors && report.failed > 0) {
    const params = {failed: report.failed};
    throw new Refusal(422, 'import_has_errors', {params, extra: report});
  }
  return {plan, report};
}

/** I1: checked before the lock is taken, and under it again if a record changed. */
async function commit(call: Call, sheet: Sheet, query: ImportQuery) {
  const stamp = await stampOf(call.db);
  const early = await check(call, sheet, query);
  async function store(context: WriteContext): Promise<ImportReport> {
    await lockWorkforce(context);
    const stillTrue = stamp === (await stampOf(context.db));
    const {plan, report} = stillTrue
      ? early
      : await check(context, sheet, query);
    await applyPlan(context, plan, query);
    const mailed = query.invite && context.services.mailEnabled;
    return {...report, committed: true, invited: mailed ? report.invitable : 0};
  }
  return write(call, store, {alone: true});
}

export const importEmployees = (call: Call, file: Upload, query: ImportQuery) =>
  withSheet(call, file, {...query, keepCells: false}, async (sheet) =>
    query.commit
      ? commit(call, sheet, query)
      : (await check(call, sheet, query)).report,
  );

/** I1: the rows with errors as they were written, to correct and import again. */
export const downloadErrors = (call: Call, file: Upload, query: ErrorsQuery) =>
  withSheet(call, file, {...query, keepCells: true}, async ({layout, rows}) => {
    const {language} = call;
    const {failed} = await planImport(call, rows);
    const written = new Map(rows.map(({row, cells = []}) => [row, cells]));
    function* batches() {
      for (const part of chunk(failed, ROWS_PER_BATCH)) {
        yield part.map((draft) => [
          ...(written.get(draft.row) ?? []),
          draft.row,
          errorsOf(layout, draft)
            .map(({column, message}) =>
              column ? `${column}: ${message}` : message,
            )
            .join(' '),
        ]);
      }
    }
    return sheetDownload({
      name: message(language, 'sheet_errors'),
      format: query.format,
      header: [
        ...layout.columns.map(({header}) => header),
        message(language, 'column_source_row'),
        message(language, 'column_problem'),
      ],
      rows: batches(),
    });
  });
