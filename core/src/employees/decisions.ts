import {
  MAX_MANAGERS_ABOVE,
  type Member,
  type Objection,
  type Workforce,
  isLastingAdmin,
  managersAbove,
} from './workforce';

/** Why someone can't have reports at all (E4). */
export function checkManaging(
  manager: Member | undefined,
  field: string,
): Objection | undefined {
  if (!manager) return {code: 'manager_unknown', field};
  const params = {name: manager.name};
  if (manager.status === 'inactive')
    return {code: 'manager_deactivated', field, params};
  if (manager.role === 'employee')
    return {code: 'manager_lacks_role', field, params};
  return undefined;
}

/** Why a person can't report to their `managerId` (E4). */
export function checkManager(
  workforce: Pick<Workforce, 'find'>,
  person: Pick<Member, 'id' | 'name' | 'managerId'>,
): Objection | undefined {
  const field = 'managerId';
  if (person.managerId === null) return undefined;
  if (person.managerId === person.id) return {code: 'own_manager', field};
  const chain = managersAbove(workforce, person);
  if (chain.some(({managerId}) => managerId === person.id)) {
    const params = {name: person.name, manager: chain[0]?.name ?? ''};
    return {code: 'manager_loop', field, params};
  }
  if (chain.length > MAX_MANAGERS_ABOVE) {
    return {code: 'chain_too_long', field, params: {limit: MAX_MANAGERS_ABOVE}};
  }
  return checkManaging(chain[0], field);
}

/** Why a change would leave the organisation without a lasting admin (E5). */
export function checkLosingAdmin(
  workforce: Workforce,
  before: Member,
  after: Member,
): Objection | undefined {
  const lost = isLastingAdmin(before) && !isLastingAdmin(after);
  if (!lost || workforce.hasLastingAdminBesides(before.id)) return undefined;
  return {
    code: 'last_admin',
    params: {name: before.name},
    ...(after.role !== 'admin' && {field: 'role'}),
  };
}

/** Changing their email or resetting their access would let one admin take over another's account (E7). */
const isOtherActiveAdmin = (person: Member, actorId: string) =>
  person.role === 'admin' &&
  person.status === 'active' &&
  person.id !== actorId;

/** Whom a change of email is mailed to, besides voiding the open codes (E7). */
export function mailOnEmailChange(before: Member, after: Member) {
  if (before.email === after.email || after.status === 'inactive')
    return undefined;
  return after.status === 'active' ? 'old_address' : 'new_invite';
}

/** Why someone can't be sent an invite (E7). */
export function checkInvite({name, status}: Member): Objection | undefined {
  if (status === 'invited') return undefined;
  const code = status === 'active' ? 'already_active' : 'record_deactivated';
  return {code, params: {name}};
}

/** Why someone's access can't be reset (E7). */
export function checkAccessReset(
  workforce: Workforce,
  person: Member,
  actorId: string,
): Objection | undefined {
  const params = {name: person.name};
  if (person.status === 'inactive') return {code: 'record_deactivated', params};
  if (person.status === 'invited') return {code: 'not_yet_active', params};
  if (isOtherActiveAdmin(person, actorId))
    return {code: 'admin_access_protected', params};
  return checkLosingAdmin(workforce, person, {...person, status: 'invited'});
}

// Both histories are read on every call that the person makes.
const MAX_SCHEDULE_CHANGES = 2000;
const MAX_REHIRES = 1000;

/** Why a person's or an organisation's hours can't be changed once more. */
export function checkNewHours(
  name: string,
  changes: unknown[],
): Objection | undefined {
  const limit = MAX_SCHEDULE_CHANGES;
  if (changes.length < limit) return undefined;
  return {code: 'too_many_schedules', params: {name, limit}};
}

/** Why someone can't start one more period of employment. */
export function checkNewPeriod(
  name: string,
  pastPeriods: unknown[],
): Objection | undefined {
  const limit = MAX_REHIRES;
  if (pastPeriods.length < limit) return undefined;
  return {code: 'too_many_rehires', params: {name, limit}};
}

export function checkDates(
  {joinDate, lastDay}: Pick<Member, 'joinDate' | 'lastDay'>,
  field: 'joinDate' | 'lastDay',
): Objection | undefined {
  if (lastDay === null || lastDay >= joinDate) return undefined;
  return {code: 'leaves_before_joining', field, params: {joinDate, lastDay}};
}

/**
 * Why an edit can't be made, in the form or by import (E4, E5, E7). The workforce may
 * show the others as they are, or as they will be once a whole file is applied.
 */
export function checkEdit(
  workforce: Workforce,
  {before, after, actorId}: {before: Member; after: Member; actorId: string},
): Objection | undefined {
  const params = {name: before.name};
  if (before.email !== after.email && isOtherActiveAdmin(before, actorId))
    return {code: 'admin_email_protected', field: 'email', params};
  const demoted = after.role === 'employee' && before.role !== 'employee';
  // A leaver's reports are handed over as they go.
  const stays = after.status !== 'inactive';
  return (
    checkLosingAdmin(workforce, before, after) ??
    (demoted && stays && workforce.hasReports(after.id)
      ? {code: 'has_reports', field: 'role', params}
      : undefined) ??
    (before.managerId === after.managerId
      ? undefined
      : checkManager(workforce, after)) ??
    (before.joinDate === after.joinDate
      ? undefined
      : checkDates(after, 'joinDate'))
  );
}
