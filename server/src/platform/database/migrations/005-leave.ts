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
      pastQuotas: 'text?',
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
      personStatus: {on: ['orgId', 'employeeId', 'status', 'id']},
      status: {on: ['orgId', 'status', 'id', 'employeeId']},
      // Partial, or SQLite would also take it for one person's dates.
      dates: {
        on: ['orgId', 'endDate', 'startDate'],
        where: `status in ('pending', 'approved')`,
      },
      type: {on: ['orgId', 'leaveTypeId']},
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
  await createTable(store, 'files', {
    columns: {
      orgId: 'text',
      id: 'text',
      ownerId: 'text',
      mime: 'text',
      sizeBytes: 'int',
      uses: 'int',
      createdAt: 'int',
      // Last, so that SQLite reads the other columns without passing over it.
      data: 'blob',
    },
    key: ['orgId', 'id'],
    indexes: {unused: {on: ['orgId', 'ownerId'], where: 'uses = 0'}},
  });
  await createTable(store, 'payslips', {
    columns: {
      orgId: 'text',
      id: 'text',
      employeeId: 'text',
      period: 'text',
      fileId: 'text',
      uploadedAt: 'int',
    },
    key: ['orgId', 'id'],
    indexes: {month: {on: ['orgId', 'employeeId', 'period'], unique: true}},
  });
}
