import {MEGABYTE, utcDate, yearOf} from '@hrms/core';
import type {WriteContext} from '../platform/context';
import {Refusal} from '../platform/refusal';

const MEGABYTES_A_YEAR = 250;

/** An admin's upload may become a payslip, which is free, so it counts once it is attached (F3). */
export const countsWhenUploaded = ({me}: WriteContext) => me.role !== 'admin';

/** Counts a file against what the caller may upload in a calendar year (F3). */
export async function chargeQuota(
  {db, me, now}: WriteContext,
  sizeBytes: number,
  field: string,
) {
  const year = yearOf(utcDate(now));
  const {bytes} = await db.store.kysely
    .insertInto('uploadTotals')
    .values({orgId: db.orgId, ownerId: me.id, year, bytes: sizeBytes})
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'ownerId', 'year']).doUpdateSet((row) => ({
        bytes: row('uploadTotals.bytes', '+', sizeBytes),
      })),
    )
    .returning('bytes')
    .executeTakeFirstOrThrow();
  if (bytes > MEGABYTES_A_YEAR * MEGABYTE) {
    throw new Refusal(413, 'upload_quota', {
      field,
      params: {megabytes: MEGABYTES_A_YEAR},
    });
  }
}
