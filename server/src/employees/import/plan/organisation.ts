import {
  type Member,
  type Workforce,
  checkEdit,
  checkManager,
  checkManaging,
  managersAbove,
  workforceOf,
} from '@hrms/core';
import {groupBy} from 'es-toolkit';
import {Refusal} from '../../../platform/refusal';
import type {RecordRow} from '../../records/record';
import {pacedEach} from '../pace';
import {type Draft, type Fail, passes} from './draft';
import {joinDateOf} from './employment';

/** Leaving a row out can undo another, but real files settle in two or three. */
const MAX_ROUNDS = 20;

interface Planning {
  records: Map<string, RecordRow>;
  /** The row that stands for each person in the file, with or without errors. */
  drafts: Map<string, Draft>;
  today: string;
  actorId: string;
  fail: Fail;
}

/** Everyone as they would be. Someone who is not touched is their own record. */
export type Members = Map<string, Member>;

function memberOf(draft: Draft, today: string): Member {
  const {id, values, before, turn} = draft;
  const stays = turn === 'rehire' ? undefined : before;
  const leaves = turn === 'leave' || turn === 'notice';
  return {
    id,
    name: values.name ?? before?.name ?? '',
    email: values.email ?? before?.email ?? '',
    role: values.role ?? before?.role ?? 'employee',
    status: turn === 'leave' ? 'inactive' : (stays?.status ?? 'invited'),
    managerId: before?.managerId ?? null,
    joinDate: joinDateOf(draft, today),
    lastDay: leaves ? (values.lastDay ?? today) : (stays?.lastDay ?? null),
  };
}

/** A file may still show a leaver above the reports that they hand over (E9). */
function isFormerManager({before}: Draft, manager: Member, theirs?: Draft) {
  if (!before || !theirs || manager.status !== 'inactive') return false;
  return theirs.before?.status === 'inactive';
}

/** Gives a row its manager, who becomes one unless the file says otherwise (I5). */
function assignManager({drafts}: Planning, members: Members, draft: Draft) {
  const member = members.get(draft.id);
  let manager = members.get(draft.managerId ?? '');
  if (!member || !manager || manager.id === member.managerId) return;
  const theirs = drafts.get(manager.id);
  if (isFormerManager(draft, manager, theirs)) return;

  const promoted =
    manager.role === 'employee' &&
    manager.status !== 'inactive' &&
    !theirs?.values.role;
  if (promoted)
    members.set(manager.id, (manager = {...manager, role: 'manager'}));
  // Old lists name managers who have since left; for a leaver that is no error.
  if (member.status === 'inactive' && checkManaging(manager, '')) return;
  members.set(member.id, {...member, managerId: manager.id});
}

async function project(planning: Planning, passing: Draft[]) {
  const members: Members = new Map(planning.records);
  await pacedEach(passing, (draft) =>
    members.set(draft.id, memberOf(draft, planning.today)),
  );
  await pacedEach(passing, (draft) => assignManager(planning, members, draft));
  return members;
}

function objectToRow(workforce: Workforce, draft: Draft, actorId: string) {
  const after = workforce.find(draft.id);
  if (!after) return undefined;
  return draft.before
    ? checkEdit(workforce, {before: draft.before, after, actorId})
    : checkManager(workforce, after);
}

/** A row can't stay if its manager is a new person whose own row is left out. */
async function failDependants({drafts, fail}: Planning) {
  const all = [...drafts.values()];
  const reports = groupBy(all.filter(passes), ({managerId}) => managerId ?? '');
  const missing = all.filter((draft) => !draft.before && !passes(draft));
  await pacedEach(missing, ({id, row}) =>
    pacedEach(reports[id] ?? [], (report) => {
      const params = {row};
      fail(report, {code: 'row_manager_failed', field: 'managerId', params});
      if (!report.before) missing.push(report);
    }),
  );
}

/** The reports of those who stop managing go to the next manager up (E9). */
async function handOver({drafts}: Planning, members: Members) {
  const workforce = {find: (id: string) => members.get(id)};
  const canManage = (member?: Member) => !checkManaging(member, '');
  await pacedEach(members.values(), (member) => {
    const {id, managerId} = member;
    if (!managerId || !drafts.has(managerId)) return;
    if (canManage(members.get(managerId))) return;
    const successor = managersAbove(workforce, member).find(canManage);
    members.set(id, {...member, managerId: successor?.id ?? null});
  });
}

/**
 * Checks managers, admins and emails on the organisation as the whole file would leave
 * it. A row that fails is taken out, and the rest is checked again without it, so what
 * remains can always be applied alone (E4, E5, E7).
 */
export async function settleOrganisation(planning: Planning) {
  const {drafts, actorId, fail} = planning;
  for (let round = 0; round < MAX_ROUNDS; round++) {
    await failDependants(planning);
    const passing = [...drafts.values()].filter(passes);
    const members = await project(planning, passing);
    const workforce = workforceOf(members.values());
    await pacedEach(passing, (draft) => {
      const objection = objectToRow(workforce, draft, actorId);
      if (objection) fail(draft, objection);
    });
    if (!passing.every(passes)) continue;
    await handOver(planning, members);
    return members;
  }
  throw new Refusal(422, 'import_tangled');
}
