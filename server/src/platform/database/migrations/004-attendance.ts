import type {Store} from '../store';
import {createTable, requestColumns} from './define';

const UNDECIDED = 'decision is null';

export async function createAttendance(store: Store) {
  await createTable(store, 'days', {
    columns: {
      orgId: 'text',
      employeeId: 'text',
      date: 'text',
      startedAt: 'int',
      endsAt: 'int',
      closesAt: 'int',
      incompleteAt: 'int?',
      decision: 'text?',
      decidedBy: 'text?',
      comment: 'text?',
      punches: 'text',
    },
    key: ['orgId', 'employeeId', 'date'],
    clustered: true,
    // Both hold only what waits for a decision: one for admins, one for managers.
    // Without `decision` among their columns, SQLite would read the rows instead.
    indexes: {
      queue: {
        on: [
          'orgId',
          'startedAt',
          'employeeId',
          'date',
          'closesAt',
          'decision',
        ],
        where: UNDECIDED,
      },
      undecided: {
        on: ['orgId', 'employeeId', 'decision', 'closesAt', 'startedAt'],
        where: UNDECIDED,
      },
    },
  });
  await createTable(store, 'corrections', {
    columns: {
      ...requestColumns,
      date: 'text',
      type: 'text',
      time: 'text',
      nextDay: 'int',
      at: 'int',
    },
    key: ['orgId', 'id'],
    indexes: {
      person: {on: ['orgId', 'employeeId', 'id']},
      personStatus: {on: ['orgId', 'employeeId', 'status', 'id']},
      status: {on: ['orgId', 'status', 'id', 'employeeId']},
      pending: {
        on: ['orgId', 'employeeId', 'date', 'type'],
        unique: true,
        where: "status = 'pending'",
      },
    },
  });
}
