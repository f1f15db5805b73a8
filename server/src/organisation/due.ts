import type {Db, Tx} from '../platform/database/scope';
import {hasRows} from '../platform/paging';

/** Makes sure that the organisation's leavers are looked at by this instant. */
export const dueBy = (db: Tx, instant: number) =>
  db
    .update('organisations')
    .set({dueAt: instant})
    .where(({or, eb}) =>
      or([eb('dueAt', 'is', null), eb('dueAt', '>', instant)]),
    )
    .execute();

export const isDue = (db: Db, now: number) =>
  hasRows(db.from('organisations').where('dueAt', '<=', now));

export const clearDue = (db: Tx) =>
  db.update('organisations').set({dueAt: null}).execute();
