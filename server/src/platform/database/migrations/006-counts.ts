import type {Store} from '../store';
import {createIndexes} from './define';

/** Indexes from which whole-workforce counts are read without the rows. */
export async function createCountIndexes(store: Store) {
  await createIndexes(store, 'employees', {
    groups: {on: ['orgId', 'department', 'jobTitle', 'status', 'role']},
  });
  await store.execute({sql: 'drop index days_undecided'}, []);
  await createIndexes(store, 'days', {
    undecided: {
      on: [
        'orgId',
        'employeeId',
        'decision',
        'closesAt',
        'startedAt',
        'incompleteAt',
        'date',
      ],
      where: 'decision is null',
    },
    // No punch adds to this one.
    troubled: {
      on: ['orgId', 'employeeId', 'date', 'decision', 'incompleteAt'],
      where: `decision = 'rejected' or (decision = 'approved' and "incompleteAt" is not null)`,
    },
  });
  await createIndexes(store, 'leaveDays', {
    pending: {
      on: ['orgId', 'employeeId', 'date', 'requestId', 'approved'],
      where: 'approved = 0',
    },
  });
}
