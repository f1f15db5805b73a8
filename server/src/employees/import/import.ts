import {
  type ImportReport,
  type ReadingOptions,
  type RouteRequest,
  message,
  yearOf,
} from '@hrms/core';
import {chunk} from 'es-toolkit';
import {
  type Call,
  type Context,
  type WriteContext,
  write,
} from '../../platform/context';
import type {Upload} from '../../platform/http/handlers';
import {organisationClock} from '../../platform/organisations';
import {Refusal} from '../../platform/refusal';
import {sheetDownload} from '../../platform/sheets';
import {applyPlan} from './apply';
import {leavesOutSameRows} from './fingerprint';
import {planImport} from './plan/plan';
import {readUpload} from './read/upload';
import {type Snapshot, stampOf, takeSnapshot} from './records';
import {errorsOf, reportOn} from './report';
import type {Sheet} from './sheet';

type ImportQuery = RouteRequest<'importEmployees'>['query'];

type ErrorsQuery = RouteRequest<'downloadImportErrors'>['query'];

const ROWS_PER_BATCH = 1000;

/** The file is read on another thread, and the records meanwhile on this one. */
async function readBoth(
  {db, org, now, language}: Call,
  file: Upload,
  options: ReadingOptions & {keepCells: boolean},
) {
  const thisYear = yearOf(organisationClock(org, now).today);
  const request = {...options, bytes: file.data, language, thisYear};
  const refused = new AbortController();
  return Promise.all([
    readUpload(request),
    takeSnapshot(db, refused.signal),
  ]).finally(() => refused.abort());
}

async function check(context: Context, sheet: Sheet, {records}: Snapshot) {
  const plan = await planImport(context, sheet.rows, records);
  return {plan, report: await reportOn(plan, sheet.layout)};
}

/** With nothing left to do it is a repeat, as after a lost reply, and that succeeds. */
function isAsPreviewed(report: ImportReport, previewed: string) {
  return report.created + report.updated === 0
    ? leavesOutSameRows(report.fingerprint, previewed)
    : report.fingerprint === previewed;
}

function refuseUnasked(
  report: ImportReport,
  {previewed, skipErrors}: ImportQuery,
) {
  if (previewed !== undefined && !isAsPreviewed(report, previewed))
    throw new Refusal(409, 'import_changed', {extra: report});
  if (!skipErrors && report.failed > 0) {
    const params = {failed: report.failed};
    throw new Refusal(422, 'import_has_errors', {params, extra: report});
  }
}

/** Checked before the lock is taken, and under it again if a record changed (I1). */
async function commit(
  call: Call,
  sheet: Sheet,
  seen: Snapshot,
  query: ImportQuery,
) {
  const early = await check(call, sheet, seen);
  // A preview is compared only under the lock: its first try may be half in `seen`.
  if (query.previewed === undefined) refuseUnasked(early.report, query);
  async function store(context: WriteContext): Promise<ImportReport> {
    await context.db.lockOrganisation();
    const stillTrue = seen.stamp === (await stampOf(context.db));
    const {plan, report} = stillTrue
      ? early
      : await check(context, sheet, await takeSnapshot(context.db));
    refuseUnasked(report, query);
    await applyPlan(context, plan, query);
    const mailed = query.invite && context.services.mailEnabled;
    return {...report, committed: true, invited: mailed ? report.invitable : 0};
  }
  return write(call, store, {size: 'huge'});
}

export async function importEmployees(
  call: Call,
  file: Upload,
  query: ImportQuery,
) {
  const [sheet, seen] = await readBoth(call, file, {
    ...query,
    keepCells: false,
  });
  return query.commit
    ? commit(call, sheet, seen, query)
    : (await check(call, sheet, seen)).report;
}

/** The rows with errors as they were written, to correct and import again (I1). */
export async function downloadErrors(
  call: Call,
  file: Upload,
  query: ErrorsQuery,
) {
  const [{layout, rows}, {records}] = await readBoth(call, file, {
    ...query,
    keepCells: true,
  });
  const {language} = call;
  const {failed} = await planImport(call, rows, records);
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
}
