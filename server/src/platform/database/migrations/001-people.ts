import type {Store} from '../store';
import {createTable} from './define';

export async function createPeople(store: Store) {
  await createTable(store, 'organisations', {
    columns: {
      orgId: 'text',
      name: 'text',
      hours: 'text',
      offices: 'text',
      version: 'int',
      dueAt: 'int?',
      createdAt: 'int',
    },
    key: ['orgId'],
    indexes: {due: {on: ['dueAt'], where: '"dueAt" is not null'}},
  });
  await createTable(store, 'employees', {
    columns: {
      orgId: 'text',
      id: 'text',
      name: 'text',
      email: 'text',
      code: 'text',
      codeKey: 'text',
      codePattern: 'text?',
      codeNumber: 'int?',
      sortKey: 'text',
      searchText: 'text',
      role: 'text',
      status: 'text',
      managerId: 'text?',
      department: 'text?',
      jobTitle: 'text?',
      phone: 'text?',
      address: 'text?',
      language: 'text',
      joinDate: 'text',
      lastDay: 'text?',
      handover: 'text?',
      pastPeriods: 'text',
      schedules: 'text',
      acceptedAt: 'int?',
      correctedAt: 'int?',
      passwordHash: 'text?',
      inviteState: 'text',
      inviteError: 'text?',
      inviteExpiresAt: 'int?',
      version: 'int',
      createdAt: 'int',
      entry: 'int?',
    },
    key: ['orgId', 'id'],
    // The search index refers to rows by number, and VACUUM may change a rowid.
    rowNumber: 'entry',
    indexes: {
      // Email first, because sign-in comes before the organisation is known.
      email: {on: ['email', 'orgId'], unique: true},
      code: {on: ['orgId', 'codeKey'], unique: true},
      pattern: {on: ['orgId', 'codePattern', 'codeNumber']},
      leaving: {on: ['orgId', 'lastDay'], where: 'handover is not null'},
      name: {on: ['orgId', 'sortKey', 'id']},
      manager: {on: ['orgId', 'managerId', 'sortKey', 'id']},
      // Without `status`, SQLite would look for the active admins among everyone.
      role: {on: ['orgId', 'role', 'sortKey', 'id', 'status']},
    },
  });
  await createTable(store, 'history', {
    columns: {
      orgId: 'text',
      employeeId: 'text',
      id: 'text',
      at: 'int',
      actorId: 'text?',
      action: 'text',
      changes: 'text',
    },
    key: ['orgId', 'employeeId', 'id'],
    clustered: true,
  });
  await createTable(store, 'notifications', {
    columns: {
      orgId: 'text',
      employeeId: 'text',
      id: 'text',
      kind: 'text',
      refId: 'text',
      actorName: 'text',
      date: 'text',
      read: 'int',
      createdAt: 'int',
    },
    key: ['orgId', 'employeeId', 'id'],
    clustered: true,
    indexes: {unread: {on: ['orgId', 'employeeId'], where: 'read = 0'}},
  });
}
