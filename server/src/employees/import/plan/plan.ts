import {
  IMPORT_LIMITS,
  type Member,
  type RowOutcome,
  freeCodes,
} from '@hrms/core';
import {once, sumBy} from 'es-toolkit';
import type {Context} from '../../../platform/context';
import {organisationClock} from '../../../platform/organisations';
import {Refusal} from '../../../platform/refusal';
import type {Edit, NewRecord} from '../../editing/create';
import {withFields} from '../../editing/edit';
import {changesBetween} from '../../records/history';
import type {RecordRow} from '../../records/record';
import {pacedEach} from '../pace';
import type {SheetRow} from '../sheet';
import {type Draft, failIn, passes} from './draft';
import {settleEmployment} from './employment';
import {findManagers} from './managers';
import {matchRows} from './match';
import {type Members, settleOrganisation} from './organisation';

export interface Addition {
  row: number;
  record: NewRecord;
  /** The row gives no code. */
  getsFreeCode: boolean;
  turn: Draft['turn'];
}

export interface Revision {
  row: number | null;
  before: RecordRow;
  /** Its fields, and apart from them the `turn` in its employment. */
  edit: Edit & Member;
  turn: Draft['turn'];
  /** The record with those fields, and whether any of them differs. */
  after: RecordRow;
  edited: boolean;
  changes: RowOutcome['changes'];
}

/** What an import would do. The rows with errors have no part in the rest. */
export interface Plan {
  added: Addition[];
  revised: Revision[];
  unchanged: Revision[];
  failed: Draft[];
  members: Members;
}

const editOf = (member: Member, draft: Draft | undefined) => ({
  id: member.id,
  name: member.name,
  email: member.email,
  role: member.role,
  status: member.status,
  managerId: member.managerId,
  joinDate: member.joinDate,
  lastDay: member.lastDay,
  code: draft?.values.code,
  department: draft?.values.department,
  jobTitle: draft?.values.jobTitle,
  phone: draft?.values.phone,
  address: draft?.values.address,
  language: draft?.values.language,
  schedule: draft?.schedule,
});

function revise(
  context: Context,
  before: RecordRow,
  {edit, managerName}: {edit: Revision['edit']; managerName: string | null},
  draft: Draft | undefined,
): Revision {
  const after = withFields(context, before, edit);
  after.managerName = managerName;
  const changes = changesBetween(before, after);
  const edited = changes.length > 0;
  if (edit.lastDay !== before.lastDay)
    changes.push({field: 'lastDay', from: before.lastDay, to: edit.lastDay});
  if (edit.status !== before.status) {
    const active = edit.status !== 'inactive';
    changes.push({field: 'active', from: `${!active}`, to: `${active}`});
  }
  const {row = null, turn} = draft ?? {};
  return {row, before, edit, turn, after, edited, changes};
}

type Records = Map<string, RecordRow>;

async function checkRows(context: Context, rows: SheetRow[], records: Records) {
  const {me, org, now, language} = context;
  const clock = organisationClock(org, now);
  const fail = failIn(language);
  const all = await matchRows(rows, records, fail);
  await findManagers(all, records, fail);
  const drafts = new Map<string, Draft>();
  await pacedEach(all, (draft) => {
    if (draft.clashes) return;
    settleEmployment(draft, clock, fail);
    drafts.set(draft.id, draft);
  });
  const planning = {records, drafts, fail, today: clock.today, actorId: me.id};
  const members = await settleOrganisation(planning);
  return {all, drafts, members};
}

/** These are stored one at a time, while every other write waits. */
function checkWeight({added, revised}: Plan) {
  const limit = IMPORT_LIMITS.turns;
  const turns =
    sumBy(added, ({turn}) => +(turn === 'notice')) +
    sumBy(revised, ({turn, before, edit}) => {
      const demoted = edit.role === 'employee' && before.role !== 'employee';
      return +(turn !== undefined || demoted);
    });
  if (turns > limit)
    throw new Refusal(413, 'import_too_many_turns', {params: {limit}});
}

/** Checks a sheet against the records, and writes nothing (I1). */
export async function planImport(
  context: Context,
  rows: SheetRow[],
  records: Records,
) {
  const {all, drafts, members} = await checkRows(context, rows, records);
  const failed = all.filter((draft) => !passes(draft));
  const plan: Plan = {added: [], revised: [], unchanged: [], failed, members};
  // A row that is left out may come back corrected, so its code is not given away (E2).
  const codes = once(() =>
    freeCodes([
      ...[...records.values()].map(({code}) => code),
      ...rows.flatMap(({values}) => values.code ?? []),
    ]),
  );

  function include(member: Member | undefined, draft?: Draft) {
    const before = member && records.get(member.id);
    if (!member || member === before) return;
    const edit = editOf(member, draft);
    const managerName = members.get(member.managerId ?? '')?.name ?? null;
    if (before) {
      const revision = revise(context, before, {edit, managerName}, draft);
      if (revision.changes.length > 0) plan.revised.push(revision);
      else if (draft) plan.unchanged.push(revision);
    } else if (draft) {
      const getsFreeCode = edit.code === undefined;
      const record = Object.assign(edit, {
        managerName,
        code: edit.code ?? codes()(),
        language: edit.language ?? context.me.language,
        active: edit.status !== 'inactive',
      });
      plan.added.push({row: draft.row, record, getsFreeCode, turn: draft.turn});
    }
  }

  await pacedEach(drafts.values(), (draft) => {
    if (passes(draft)) include(members.get(draft.id), draft);
  });
  await pacedEach(records.keys(), (id) => {
    const draft = drafts.get(id);
    if (!draft || !passes(draft)) include(members.get(id));
  });
  checkWeight(plan);
  return plan;
}
