import {type Access, type Role, hasAccess} from '@hrms/core';
import type {Call, WriteContext} from './context';
import {prepare} from './database/prepare';
import {type Db, Tx} from './database/scope';
import type {Result, Transaction} from './database/store';
import {readOrganisation} from './organisations';
import {PERSON_COLUMNS, toPerson} from './people';
import {Refusal} from './refusal';

export function requireRole(role: Role, access: Access) {
  if (!hasAccess(role, access)) throw new Refusal(403, 'forbidden');
}

const accessOf = (role: Role) => (role === 'employee' ? 'signed_in' : role);

const callerRow = (db: Db, {id, signInId}: {id: string; signInId: string}) =>
  db
    .from('employees')
    .select(PERSON_COLUMNS)
    .select([
      db
        .from('tokens')
        .select('signInId')
        .where('employeeId', '=', id)
        .where('signInId', '=', signInId)
        .limit(1)
        .as('signIn'),
      db.from('organisations').select('version').as('orgVersion'),
    ])
    .where('id', '=', id);

const selectCaller = prepare(callerRow);

/** The weakest of PostgreSQL's row locks, which `shutOut` waits for and a plain edit does not. */
const holdCaller: typeof selectCaller = prepare((db, ids) =>
  callerRow(db, ids).forKeyShare(),
);

/**
 * Waits for a person's punch that is under way, and holds later ones until this write
 * ends (A12). It locks their row, since an import can deactivate more people than
 * PostgreSQL has room for named locks.
 */
export async function shutOut(db: Tx, id: string) {
  if (db.store.dialect !== 'postgres') return;
  const row = db.from('employees').select('id').where('id', '=', id);
  await row.forUpdate().execute();
}

/** Who a call was admitted as. With no `access`, they must still be all that they were. */
type Admitted = Pick<Call, 'me' | 'signInId' | 'access'>;

async function readCaller(
  db: Db,
  {me, signInId, access = accessOf(me.role)}: Admitted,
  select = selectCaller,
) {
  const [row] = await select(db, {id: me.id, signInId});
  if (row?.status === 'inactive') throw new Refusal(403, 'deactivated');
  if (!row?.signIn) throw new Refusal(401, 'not_signed_in');
  requireRole(row.role, access);
  return row;
}

/** Gives the caller as they are at this moment, or refuses one who has lost their access (A12). */
export const judgeCaller = async (db: Db, call: Admitted) =>
  toPerson(await readCaller(db, call));

/**
 * A write on a caller's behalf (A12). On PostgreSQL they and the organisation can change
 * after it has begun, until it holds the organisation's lock or their own, so both are
 * read again then. Taking either lock up front would break the order of locks.
 */
export class CallerTx extends Tx {
  /** What the job gets. Its `me` and `org` are brought up to date in place. */
  readonly context: WriteContext;
  private organisationLock?: 'shared' | 'exclusive';
  private holdsCaller = false;

  constructor(
    transaction: Transaction,
    private readonly call: Call,
  ) {
    super(transaction, call.org.id);
    this.context = {...call, db: this, me: {...call.me}};
  }

  private async judge(select = selectCaller) {
    const {context} = this;
    const row = await readCaller(this, this.call, select);
    Object.assign(context.me, toPerson(row));
    // Not through the cache, which must hold only what is committed.
    if (row.orgVersion !== context.org.version)
      context.org = await readOrganisation(this);
  }

  private thenJudge(lock: Promise<Result> | undefined) {
    return lock?.then(async (held) => {
      await this.judge(this.organisationLock ? selectCaller : holdCaller);
      return held;
    });
  }

  override lockOrganisation(mode?: 'shared') {
    if (this.organisationLock === 'exclusive') return undefined;
    if (this.organisationLock && mode) return undefined;
    this.organisationLock = mode ?? 'exclusive';
    return this.thenJudge(super.lockOrganisation(mode));
  }

  override lockEmployee(employeeId: string) {
    if (employeeId !== this.call.me.id) return super.lockEmployee(employeeId);
    if (this.holdsCaller) return undefined;
    this.holdsCaller = true;
    return this.thenJudge(super.lockEmployee(employeeId));
  }

  /** Judges the caller before the job starts, under their own lock if it is wanted. */
  async open(lockCaller = false) {
    const judgedUnderLock = lockCaller && this.lockEmployee(this.call.me.id);
    await (judgedUnderLock || this.judge());
  }
}
