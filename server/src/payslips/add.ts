import {type RouteRequest, periodOf} from '@hrms/core';
import {claimFile, detachFile} from '../files';
import {notify} from '../notifications';
import {lockForChange} from '../platform/access';
import type {WriteContext} from '../platform/context';
import {newId} from '../platform/ids';
import {Refusal} from '../platform/refusal';
import {refuseStale, staleRecord} from '../platform/versions';
import {describePayslip} from './read';

/** One payslip a month. A replacement keeps the id, and the old file goes. */
export async function addPayslip(
  context: WriteContext,
  {
    employeeId,
    fileId,
    replace,
    replacesId,
    version,
    ...month
  }: RouteRequest<'addPayslip'>['body'],
) {
  const {db, now} = context;
  const period = periodOf(month);
  const {name} = await lockForChange(context, 'payslip.manage', {employeeId});
  const old = await db
    .from('payslips')
    .selectAll()
    .where('employeeId', '=', employeeId)
    .where('period', '=', period)
    .executeTakeFirst();
  // The same call again, from a client whose reply was lost.
  if (old?.fileId === fileId) return describePayslip(old);

  const {mime} = await claimFile(context, fileId, 'fileId');
  if (mime !== 'application/pdf')
    throw new Refusal(415, 'payslip_not_pdf', {field: 'fileId'});
  if (old) {
    const current = describePayslip(old);
    if (!replace)
      throw new Refusal(409, 'payslip_exists', {
        params: {name},
        extra: {current},
      });
    if (replacesId && replacesId !== old.id) throw staleRecord(current);
    refuseStale(current, version);
    await db.delete('payslips').where('id', '=', old.id).execute();
    await detachFile(db, old.fileId);
  }

  const payslip = {
    id: old?.id ?? newId(),
    employeeId,
    period,
    fileId,
    uploadedAt: now,
    version: (old?.version ?? 0) + 1,
  };
  await db.insert('payslips', [payslip]);
  await notify(context, [
    {
      employeeId,
      kind: 'payslip_uploaded',
      refId: payslip.id,
      date: `${period}-01`,
    },
  ]);
  return describePayslip(payslip);
}
