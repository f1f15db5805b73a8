import {REACH, type Role} from '@hrms/core';
import {type Expression, sql} from 'kysely';
import {CORRECTION, decidableDays} from '../attendance';
import {LEAVE} from '../leave';
import {unreadNotices} from '../notifications';
import type {Context} from '../platform/context';
import {prepare} from '../platform/database/prepare';
import {decidableRequests, pendingRequests} from '../requests';

/** A badge stops here, so that Home costs the same in any workforce. */
const BADGE_LIMIT = 100;

const ANY_ROW = sql.lit(1).as('one');
const NONE = sql.lit(0);

const countUpTo = (
  limit: number,
  query: {select(any: typeof ANY_ROW): Expression<unknown>},
) =>
  sql<number>`(select count(*) from (select 1 from ${query.select(ANY_ROW)} as found limit ${sql.lit(limit)}) as few)`;

const countsFor = (role: Role) =>
  prepare((db, {id, now}: {id: string; now: number}) => {
    const me = {id, role};
    const badge = (query: Parameters<typeof countUpTo>[1]) =>
      REACH[role] === 'nobody' ? NONE : countUpTo(BADGE_LIMIT, query);
    // The order leads the planner to the index that has the fewest rows to pass.
    const by = (column: string) =>
      sql.ref(REACH[role] === 'everyone' ? column : 'employeeId');
    const exists = (query: Parameters<typeof countUpTo>[1]) =>
      role === 'admin' ? countUpTo(1, query) : NONE;
    const colleagues = db.from('employees').where('id', '!=', id);
    return db.from('organisations').select([
      pendingRequests(db, LEAVE)
        .select(sql<number>`count(*)`.as('count'))
        .where('employeeId', '=', id)
        .$asScalar()
        .as('ownLeave'),
      countUpTo(BADGE_LIMIT, unreadNotices({db, me})).as('unread'),
      badge(decidableDays(db, me, now).orderBy(by('startedAt'))).as(
        'attendance',
      ),
      badge(decidableRequests(db, CORRECTION, me).orderBy(by('serial'))).as(
        'corrections',
      ),
      badge(decidableRequests(db, LEAVE, me).orderBy(by('serial'))).as('leave'),
      exists(colleagues).as('colleagues'),
      exists(
        colleagues
          .where('role', '=', 'admin')
          .where('status', '=', 'active')
          .where('acceptedAt', 'is not', null),
      ).as('otherAdmins'),
    ]);
  });

const SELECT_COUNTS = {
  employee: countsFor('employee'),
  manager: countsFor('manager'),
  admin: countsFor('admin'),
};

/** All of Home's counts, in one statement. */
export const readCounts = ({db, me, now}: Context) =>
  SELECT_COUNTS[me.role](db, {id: me.id, now});
