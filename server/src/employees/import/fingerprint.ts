import {createHash} from 'node:crypto';
import {inParts} from './pace';
import type {Plan} from './plan/plan';

async function digestOf<Item>(items: Item[], gist: (item: Item) => unknown) {
  const hash = createHash('sha256');
  await inParts(items, async (part) =>
    hash.update(JSON.stringify(part.map(gist))),
  );
  return hash.digest('hex').slice(0, 24);
}

/**
 * Stands for the rows left out, the people added and the values replaced. It omits what
 * changes by chance or with unrelated work: new ids, the next free codes, managers' names.
 */
export async function fingerprintOf({added, revised, failed}: Plan) {
  const newRows = new Map<string | null, number>(
    added.map(({record, row}) => [record.id, row]),
  );
  const manager = (id: string | null) => newRows.get(id) ?? id;
  return [
    await digestOf(failed, ({row}) => row),
    await digestOf(added, ({record, getsFreeCode}) =>
      Object.values({
        ...record,
        id: undefined,
        code: getsFreeCode || record.code,
        managerId: manager(record.managerId ?? null),
        managerName: undefined,
      }),
    ),
    await digestOf(revised, ({before, edit, turn, changes}) => [
      before.id,
      turn,
      changes.map((change) =>
        change.field === 'managerId'
          ? [before.managerId, manager(edit.managerId)]
          : change,
      ),
    ]),
  ].join('-');
}

export const leavesOutSameRows = (one: string, other: string) =>
  one.split('-')[0] === other.split('-')[0];
