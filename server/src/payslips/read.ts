import {
  type Payslip,
  type RouteRequest,
  isoInstant,
  payslipFileName,
  yearOf,
} from '@hrms/core';
import type {Selectable} from 'kysely';
import {readFile} from '../files';
import {requireAccess} from '../platform/access';
import type {Context} from '../platform/context';
import type {Db} from '../platform/database/scope';
import type {PayslipRow} from '../platform/database/tables/files';
import {readPage} from '../platform/paging';
import {found} from '../platform/refusal';

export const describePayslip = (
  row: Omit<Selectable<PayslipRow>, 'orgId'>,
): Payslip => ({
  id: row.id,
  employeeId: row.employeeId,
  year: yearOf(row.period),
  month: Number(row.period.slice(5)),
  fileId: row.fileId,
  uploadedAt: isoInstant(row.uploadedAt),
  version: row.version,
});

export const readPayslip = async (db: Db, id: string) =>
  found(
    await db
      .from('payslips')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
  );

export async function listPayslips(
  context: Context,
  {employeeId, ...page}: RouteRequest<'listPayslips'>['query'],
) {
  const {id} = await requireAccess(context, 'payslip.read', {employeeId});
  const {rows, nextCursor} = await readPage(
    context.db.from('payslips').selectAll().where('employeeId', '=', id),
    page,
    {by: ['period'], keyOf: ({period}) => [period], direction: 'desc'},
  );
  return {items: rows.map(describePayslip), nextCursor};
}

export async function downloadPayslip(context: Context, id: string) {
  const {db, language} = context;
  const {employeeId, period, fileId} = await readPayslip(db, id);
  await requireAccess(context, 'payslip.read', {employeeId});
  return {
    ...(await readFile(db, fileId)),
    name: payslipFileName(language, period),
  };
}
