import type {Tx} from '../platform/database/scope';

/** Makes sure that the organisation's leavers are looked at by this instant. */
export const dueBy = (db: Tx, instant: number) =>
  db
    .update('organisations')
    .set({dueAt: instant})
    .where(({or, eb}) =>
      or([eb('dueAt', 'is', null), eb('dueAt', '>', instant)]),
    )
    .execute();
