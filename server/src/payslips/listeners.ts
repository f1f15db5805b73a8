import type {Listeners} from '../platform/events';
import {hasRows} from '../platform/paging';

export const payslipListeners: Listeners = {
  'person.hasRecords?': ({db}, {employeeId}) =>
    hasRows(db.from('payslips').where('employeeId', '=', employeeId)),
};
