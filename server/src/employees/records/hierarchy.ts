import {MAX_MANAGERS_ABOVE, type Member, type Workforce} from '@hrms/core';
import {prepare} from '../../platform/database/prepare';
import type {Db} from '../../platform/database/scope';

const selectMember = prepare((db, {id}: {id: string}) =>
  db
    .from('employees')
    .select(['id', 'name', 'email', 'code', 'role', 'status', 'managerId'])
    .select(['joinDate', 'lastDay'])
    .where('id', '=', id),
);

/** The reports that a manager has now, which leaves out their leavers. */
export const currentReports = (db: Db, managerId: string) =>
  db
    .from('employees')
    .where('managerId', '=', managerId)
    .where('status', '!=', 'inactive');

const selectReport = prepare((db, {id}: {id: string}) =>
  currentReports(db, id).select('id').limit(1),
);

const selectLastingAdmins = prepare((db) =>
  db
    .from('employees')
    .select('id')
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .where('lastDay', 'is', null)
    .limit(2),
);

type Start = string | null | undefined;

/** A view of these people and of every manager above them. */
export async function loadChains(db: Db, ...starts: Start[]) {
  const members = new Map<string, Member & {code: string}>();
  for (let id of starts) {
    for (let depth = 0; depth <= MAX_MANAGERS_ABOVE + 1; depth++) {
      if (!id || members.has(id)) break;
      const [member] = await selectMember(db, {id});
      if (member) members.set(id, member);
      id = member?.managerId;
    }
  }
  return {find: (id: string) => members.get(id)};
}

/** All that the rules ask about a change to one person, which names `others`. */
export async function loadWorkforce(
  db: Db,
  person: Member,
  ...others: Start[]
): Promise<Workforce> {
  const reports = await selectReport(db, {id: person.id});
  const admins = await selectLastingAdmins(db, {});
  return {
    ...(await loadChains(db, person.managerId, ...others)),
    hasReports: () => reports.length > 0,
    hasLastingAdminBesides: (id) => admins.some((admin) => admin.id !== id),
  };
}
