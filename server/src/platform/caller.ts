import type {Access, Role} from '@hrms/core';
import {prepare} from './database/prepare';
import {type Db, Tx} from './database/scope';
import type {Result, Transaction} from './database/store';
import {PERSON_COLUMNS, type Person, toPerson} from './people';
import {Refusal} from './refusal';

/** Who a call was admitted as. */
interface Admitted {
  org: {id: string};
  me: Person;
  signInId: string;
  /** The least that they must still be. Left out, it is all that they were. */
  access?: Access | undefined;
}

export function requireRole(role: Role, access: Access) {
  const allowed = access === 'signed_in' || role === 'admin' || role === access;
  if (!allowed) throw new Refusal(403, 'forbidden');
}

const accessOf = (role: Role) => (role === 'employee' ? 'signed_in' : role);

const selectCaller = prepare(
  (db, {id, signInId}: {id: string; signInId: string}) =>
    db
      .from('employees')
      .select(PERSON_COLUMNS)
      .select(
        db
          .from('tokens')
          .select('signInId')
          .where('employeeId', '=', id)
          .where('signInId', '=', signInId)
          .limit(1)
          .as('signIn'),
      )
      .where('id', '=', id),
);

/** Gives the caller as they are at this moment, or refuses one who has lost their access (A12). */
export async function judgeCaller(
  db: Db,
  {me, signInId, access = accessOf(me.role)}: Omit<Admitted, 'org'>,
) {
  const [row] = await selectCaller(db, {id: me.id, signInId});
  if (row?.status === 'inactive') throw new Refusal(403, 'deactivated');
  if (!row?.signIn) throw new Refusal(401, 'not_signed_in');
  requireRole(row.role, access);
  return toPerson(row);
}

/**
 * A write on a caller's behalf (A12). On PostgreSQL they can lose their access after
 * it has begun, until it holds the organisation's lock or their own, so they are
 * judged again then. Taking either up front would break the order of locks.
 */
export class CallerTx extends Tx {
  readonly me: Person;
  private holdsOrganisation = false;
  private holdsCaller = false;

  constructor(
    transaction: Transaction,
    private readonly call: Admitted,
  ) {
    super(transaction, call.org.id);
    this.me = {...call.me};
  }

  async judge() {
    Object.assign(this.me, await judgeCaller(this, this.call));
  }

  private thenJudge(lock: Promise<Result> | undefined) {
    return lock?.then(async (held) => {
      await this.judge();
      return held;
    });
  }

  override lockOrganisation(mode?: 'shared') {
    const lock = super.lockOrganisation(mode);
    if (this.holdsOrganisation) return lock;
    this.holdsOrganisation = true;
    return this.thenJudge(lock);
  }

  override lockEmployee(employeeId: string) {
    if (employeeId !== this.me.id) return super.lockEmployee(employeeId);
    if (this.holdsCaller) return undefined;
    this.holdsCaller = true;
    const lock = super.lockEmployee(employeeId);
    return this.holdsOrganisation ? lock : this.thenJudge(lock);
  }

  /** Judges the caller before the job starts, under their own lock if it is wanted. */
  async open(lockCaller = false) {
    const judgedUnderLock = lockCaller && this.lockEmployee(this.me.id);
    await (judgedUnderLock || this.judge());
  }
}
