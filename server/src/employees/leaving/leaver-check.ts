import {MINUTE_MS, endOfWorkDate} from '@hrms/core';
import {clearDue, dueBy, isDue} from '../../organisation';
import type {SettleDue} from '../../platform/authenticate';
import {now} from '../../platform/clock';
import type {WriteScope} from '../../platform/context';
import {Tx} from '../../platform/database/scope';
import {fromJson} from '../../platform/database/tables/columns';
import {emit} from '../../platform/events';
import {readOrganisation} from '../../platform/organisations';
import {
  PERSON_COLUMNS,
  type Person,
  calendarOf,
  toPerson,
} from '../../platform/people';
import {announce, lockRecord} from '../records/store';
import {endEmployment} from './deactivate';

// A punch-out asks for a new look at once; this catches an approved correction.
const LOOK_AGAIN_MS = MINUTE_MS;

/** Deactivates one leaver, or gives the instant at which to look again. */
async function settle(scope: WriteScope, person: Person, lastDay: string) {
  const endsAt = endOfWorkDate(calendarOf(scope.org, person), lastDay);
  if (endsAt > scope.now) return endsAt;

  // Read again, since an earlier leaver may have been this one's manager.
  const record = await lockRecord(scope, person.id);
  const [open] = await emit('person.openIn?', scope, person);
  if (open && open.closableUntil > scope.now)
    return Math.min(open.closableUntil, scope.now + LOOK_AGAIN_MS);

  const chosen = record.handover ? fromJson(record.handover) : {};
  await endEmployment(scope, record, lastDay, chosen.reassignTo);
  announce(scope.db, record);
  return Infinity;
}

const settleLeavers: SettleDue = (services, orgId) =>
  services.database.write(async (transaction) => {
    const db = new Tx(transaction, orgId);
    await db.lockOrganisation();
    // Another call or node may have come first.
    if (!(await isDue(db, now()))) return;

    const org = await readOrganisation(db);
    const scope = {services, now: now(), db, org, me: null};
    const leavers = await db
      .from('employees')
      .select(PERSON_COLUMNS)
      .where('handover', 'is not', null)
      .orderBy('lastDay')
      .execute();
    let next = Infinity;
    for (const row of leavers) {
      if (row.lastDay === null) continue;
      next = Math.min(next, await settle(scope, toPerson(row), row.lastDay));
    }
    await clearDue(db);
    if (next < Infinity) await dueBy(db, next);
  });

// Otherwise each call would hold a connection while it waits for the same lock.
const underWay = new Map<string, ReturnType<SettleDue>>();

/** Deactivates the organisation's leavers whose last day has ended. */
export const settleDue: SettleDue = (services, orgId) => {
  const run =
    underWay.get(orgId) ??
    settleLeavers(services, orgId).finally(() => underWay.delete(orgId));
  underWay.set(orgId, run);
  return run;
};
