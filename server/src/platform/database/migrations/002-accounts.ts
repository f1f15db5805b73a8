import type {Store} from '../store';
import {createTable} from './define';

const byPerson = {on: ['orgId', 'employeeId']};
const byExpiry = {on: ['expiresAt']};

export async function createAccounts(store: Store) {
  await createTable(store, 'tokens', {
    columns: {
      hash: 'text',
      orgId: 'text',
      kind: 'text',
      employeeId: 'text',
      signInId: 'text',
      salt: 'text?',
      usedAt: 'int?',
      expiresAt: 'int',
    },
    key: ['hash'],
    clustered: true,
    indexes: {person: byPerson, expiry: byExpiry},
  });
  await createTable(store, 'codes', {
    columns: {
      hash: 'text',
      orgId: 'text',
      kind: 'text',
      employeeId: 'text',
      expiresAt: 'int',
    },
    key: ['hash'],
    clustered: true,
    indexes: {person: byPerson},
  });
  await createTable(store, 'mails', {
    columns: {
      orgId: 'text',
      employeeId: 'text',
      id: 'text',
      kind: 'text',
      recipient: 'text',
      attempts: 'int',
      dueAt: 'int',
      expiresAt: 'int',
    },
    key: ['orgId', 'employeeId', 'id'],
    clustered: true,
    indexes: {due: {on: ['dueAt']}},
  });
  await createTable(store, 'devices', {
    columns: {
      orgId: 'text',
      employeeId: 'text',
      signInId: 'text',
      token: 'text',
    },
    key: ['orgId', 'employeeId', 'signInId'],
  });
  await createTable(store, 'attempts', {
    columns: {key: 'text', count: 'int', expiresAt: 'int'},
    key: ['key'],
    clustered: true,
  });
}
