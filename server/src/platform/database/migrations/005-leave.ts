import type {Store} from '../store';
import {createTable, requestColumns} from './define';

export async function createLeave(store: Store) {
  await createTable(store, 'holidays', {
    columns: {
      orgId: 'text',
      id: 'text',
      date: 'text',
      name: 'text',
      optional: 'int',
    },
    key: ['orgId', 'id'],
    indexes: {date: {on: ['orgId', 'date'], unique: true}},
  });
  await createTable(store, 'leaveTypes', {
    columns: {
      orgId: 'text',
      id: 'text',
      name: 'text',
      yearlyQuota: 'real',
      allowHalfDay: 'int',
      requiresAttachment: 'int',
      archived: 'int',
    },
    key: ['orgId', 'id'],
  });
  await createTable(store, 'leaveRequests', {
    columns: {
      ...requestColumns,
      leaveTypeId: 'text',
      startDate: 'text',
      endDate: 'text',
      halfDay: 'int',
      days: 'real',
      attachmentFileId: 'text?',
    },
    key: ['orgId', 'id'],
    indexes: {
      person: {on: ['orgId', 'employeeId', 'id']},
      status: {on: ['orgId', 'status', 'id']},
    },
  });
  await createTable(store, 'leaveDays', {
    columns: {
      orgId: 'text',
      employeeId: 'text',
      date: 'text',
      requestId: 'text',
      leaveTypeId: 'text',
      amount: 'real',
      approved: 'int',
    },
    key: ['orgId', 'employeeId', 'date'],
    clustered: true,
    indexes: {date: {on: ['orgId', 'date']}},
  });
}
