import {detachFile} from '../files';
import {retractNotices} from '../notifications';
import {lockForChange} from '../platform/access';
import type {WriteContext} from '../platform/context';
import {refuseStale} from '../platform/versions';
import {describePayslip, readPayslip} from './read';

/** Takes a payslip away with its file and its notice, as when it went to the wrong person (F3). */
export async function removePayslip(
  context: WriteContext,
  id: string,
  version: number | undefined,
) {
  const {db} = context;
  const {employeeId} = await readPayslip(db, id);
  await lockForChange(context, 'payslip.manage', {employeeId});
  const payslip = await readPayslip(db, id);
  refuseStale(describePayslip(payslip), version);
  await db.delete('payslips').where('id', '=', id).execute();
  await detachFile(db, payslip.fileId);
  await retractNotices(context, employeeId, id);
  db.publish(employeeId, 'payslips_changed', id);
}
