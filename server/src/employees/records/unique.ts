import {codeAfter, codeKeyOf, usualPattern} from '@hrms/core';
import {prepare} from '../../platform/database/prepare';
import type {Db, Tx} from '../../platform/database/scope';
import {Refusal} from '../../platform/refusal';

// Enough records to outvote a few odd codes, however large the organisation is.
const PATTERN_SAMPLE = 15;

const holderOf = (column: 'email' | 'codeKey') =>
  prepare((db, {key}: {key: string}) =>
    db
      .from('employees')
      .select(['id', 'name', 'code', 'status'])
      .where(column, '=', key),
  );
const selectHolder = {email: holderOf('email'), code: holderOf('codeKey')};

/** Holds an email or code for a record, or refuses and names its holder (E1). */
export async function claim(
  db: Tx,
  employeeId: string,
  field: 'email' | 'code',
  value: string,
) {
  const key = field === 'code' ? codeKeyOf(value) : value;
  await db.lockValue(`${field}:${key}`);
  const [holder] = await selectHolder[field](db, {key});
  if (!holder || holder.id === employeeId) return;
  const by = holder.status === 'inactive' ? '_by_leaver' : '';
  throw new Refusal(409, `${field}_taken${by}`, {
    field,
    params: holder,
    extra: {holder},
  });
}

const selectSomeCodes = prepare((db) =>
  db
    .from('employees')
    .select('code')
    .orderBy('id', 'desc')
    .limit(PATTERN_SAMPLE),
);

const selectHighest = prepare((db, {pattern}: {pattern: string}) =>
  db
    .from('employees')
    .select('code')
    .where('codePattern', '=', pattern)
    .orderBy('codeNumber', 'desc')
    .limit(1),
);

/** The first code after the highest of the usual pattern that `isMine` (E2). */
export async function nextFreeCode(
  db: Db,
  isMine: (key: string) => Promise<boolean> | boolean = () => true,
) {
  const sample = await selectSomeCodes(db, {});
  // With no numbered code in the sample, the default pattern goes on.
  const pattern = usualPattern(sample.map(({code}) => code)) ?? 'e#';
  const [highest] = await selectHighest(db, {pattern});
  for (let code = codeAfter(highest?.code); ; code = codeAfter(code)) {
    const key = codeKeyOf(code);
    if (!(await isMine(key))) continue;
    if ((await selectHolder.code(db, {key})).length === 0) return code;
  }
}

/** Adds that run side by side step over each other's codes, and do not wait. */
export const claimFreeCode = (db: Tx) =>
  nextFreeCode(db, (key) => db.tryLockValue(`code:${key}`));
