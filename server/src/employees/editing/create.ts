import {
  type Language,
  type RouteRequest,
  type Schedule,
  checkManager,
  employeeFields,
  withChange,
} from '@hrms/core';
import * as z from 'zod';
import type {WriteContext, WriteScope} from '../../platform/context';
import {toJson} from '../../platform/database/tables/columns';
import {InvalidInput} from '../../platform/http/errors';
import {refuse} from '../../platform/objection';
import {organisationClock} from '../../platform/organisations';
import {found} from '../../platform/refusal';
import {inviteColumns, mailInvites} from '../invites/issue';
import {loadChains} from '../records/hierarchy';
import {type Happening, changesBetween, logHistory} from '../records/history';
import type {RecordRow} from '../records/record';
import {newEmployeeRow} from '../records/row';
import {claim, claimFreeCode} from '../records/unique';

export type Edit = RouteRequest<'saveEmployee'>['body'];

const requiredFields = z
  .object(employeeFields)
  .pick({name: true, email: true, role: true, joinDate: true});

export type NewRecord = Omit<Edit, 'version'> &
  z.infer<typeof requiredFields> & {
    id: string;
    code: string;
    language: Language;
    /** For the history. */
    managerName: string | null;
    /** For someone who has already left (`active` is false). */
    lastDay?: string | null;
  };

const firstSchedules = ({org, now}: WriteScope, schedule?: Schedule | null) =>
  schedule
    ? withChange([], schedule, {now, ...organisationClock(org, now)})
    : [];

function rowFor(scope: WriteScope, given: NewRecord, invite: boolean) {
  const left = given.active === false;
  return newEmployeeRow(
    {
      id: given.id,
      name: given.name,
      email: given.email,
      code: given.code,
      role: given.role,
      joinDate: given.joinDate,
      language: given.language,
      managerId: given.managerId ?? null,
      department: given.department ?? null,
      jobTitle: given.jobTitle ?? null,
      phone: given.phone ?? null,
      address: given.address ?? null,
      schedules: toJson(firstSchedules(scope, given.schedule)),
      status: left ? 'inactive' : 'invited',
      lastDay: left
        ? (given.lastDay ?? organisationClock(scope.org, scope.now).today)
        : null,
      ...(invite &&
        !left &&
        scope.services.mailEnabled &&
        inviteColumns(scope)),
    },
    scope.now,
  );
}

/**
 * Stores new records that have passed the checks, with their history and, if
 * asked, their invites. Give it a few hundred at a time, so that reads go on.
 */
export async function insertEmployees(
  scope: WriteScope,
  records: NewRecord[],
  {invite}: {invite: boolean},
): Promise<RecordRow[]> {
  const {db} = scope;
  const stored = records.map((given) => rowFor(scope, given, invite));
  await db.insert('employees', stored);
  const rows = stored.map((row, index) =>
    Object.assign(row, {
      orgId: db.orgId,
      managerName: records[index]?.managerName ?? null,
    }),
  );
  const invited = rows.filter(({inviteState}) => inviteState === 'queued');

  await logHistory(scope, [
    ...rows.map((row): Happening => ({
      employeeId: row.id,
      action: 'created',
      changes: changesBetween({}, row),
    })),
    ...invited.map(({id}): Happening => ({employeeId: id, action: 'invited'})),
  ]);
  await mailInvites(scope, invited);
  return rows;
}

/** Adds and invites one person. The caller holds the organisation's shared lock. */
export async function createEmployee(
  context: WriteContext,
  id: string,
  edit: Edit,
) {
  const {db, me} = context;
  const required = requiredFields.safeParse(edit);
  if (!required.success) throw new InvalidInput(required.error);
  const given = {
    ...edit,
    ...required.data,
    id,
    managerId: edit.managerId ?? null,
  };

  await claim(db, id, 'email', given.email);
  if (given.code) await claim(db, id, 'code', given.code);
  const above = await loadChains(db, given.managerId);
  refuse(checkManager(above, given));

  const record = {
    ...given,
    code: given.code ?? (await claimFreeCode(db)),
    language: given.language ?? me.language,
    managerName: above.find(given.managerId ?? '')?.name ?? null,
  };
  const [row] = await insertEmployees(context, [record], {invite: true});
  db.publish('admins', 'employee_changed', id);
  return found(row);
}
