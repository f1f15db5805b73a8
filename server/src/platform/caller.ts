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

const selectCaller = prepare(
  (db, {id, signInId}: {id: string; signInId: string}) =>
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
      .where('id', '=', id),
);

/** Who a call was admitted as. With no `access`, they must still be all that they were. */
type Admitted = Pick<Call, 'me' | 'signInId' | 'access'>;

async function readCaller(
  db: Db,
  {me, signInId, access = accessOf(me.role)}: Admitted,
) {
  const [row] = await selectCaller(db, {id: me.id, signInId});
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
  private holdsOrganisation = false;
  private holdsCaller = false;

  constructor(
    transaction: Transaction,
    private readonly call: Call,
  ) {
    super(transaction, call.org.id);
    this.context = {...call, db: this, me: {...call.me}};
  }

  private async judge() {
    const {context} = this;
    const row = await readCaller(this, this.call);
    Object.assign(context.me, toPerson(row));
    // Not through the cache, which must hold only what is committed.
    if (row.orgVersion !== context.org.version)
      context.org = await readOrganisation(this);
  }

  private thenJudge(lock: Promise<Result> | undefined) {
    return lock?.then(async (held) => {
      await this.judge();
      return held;
    });
  }

  override lockOrganisation(mode?: 'shared') {
    if (this.holdsOrganisation)
      return mode ? undefined : super.lockOrganisation();
    this.holdsOrganisation = true;
    return this.thenJudge(super.lockOrganisation(mode));
  }

  override lockEmployee(employeeId: string) {
    if (employeeId !== this.call.me.id) return super.lockEmployee(employeeId);
    if (this.holdsCaller) return undefined;
    this.holdsCaller = true;
    const lock = super.lockEmployee(employeeId);
    return this.holdsOrganisation ? lock : this.thenJudge(lock);
  }

  /** Judges the caller before the job starts, under their own lock if it is wanted. */
  async open(lockCaller = false) {
    const judgedUnderLock = lockCaller && this.lockEmployee(this.call.me.id);
    await (judgedUnderLock || this.judge());
  }
}
