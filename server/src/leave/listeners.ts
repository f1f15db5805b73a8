import type {Listeners} from '../platform/events';
import {hasRows} from '../platform/paging';
import {effectsOfLeaving, endLeaveAfter} from './leaver';
import {recountLeave} from './recount';

export const leaveListeners: Listeners = {
  'employment.ended': (scope, {person, lastDay}) =>
    endLeaveAfter(scope, person, lastDay),
  'workDays.changed': recountLeave,
  'leaving.effects?': (scope, {person, lastDay}) =>
    effectsOfLeaving(scope, person, lastDay),
  // The request's whole span, since they are away on its weekends too.
  'person.away?': ({db}, {employeeId, date}) =>
    hasRows(
      db
        .from('leaveRequests')
        .where('employeeId', '=', employeeId)
        .where('status', '=', 'approved')
        .where('startDate', '<=', date)
        .where('endDate', '>=', date),
    ),
  'person.hasRecords?': ({db}, {employeeId}) =>
    hasRows(db.from('leaveRequests').where('employeeId', '=', employeeId)),
};
