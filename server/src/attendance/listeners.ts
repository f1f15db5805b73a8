import {closableDay} from '@hrms/core';
import type {Listeners} from '../platform/events';
import {countRows, hasRows} from '../platform/paging';
import {decidableRequests} from '../requests';
import {decidableDays} from './approvals/pending';
import {CORRECTION} from './corrections/read';
import {readSituation} from './days/day-store';

export const attendanceListeners: Listeners = {
  async 'leaving.effects?'({db, now}, {person}) {
    const manager = {id: person.id, role: 'manager'} as const;
    const days = await countRows(decidableDays(db, manager, now));
    const corrections = decidableRequests(db, CORRECTION, manager);
    return {pendingItems: days + (await countRows(corrections))};
  },
  async 'person.openIn?'(scope, person) {
    const day = closableDay(await readSituation(scope, person));
    return day && {date: day.date, closableUntil: day.closesAt};
  },
  // Someone who never signed in has days only by way of a correction.
  'person.hasRecords?': ({db}, {employeeId}) =>
    hasRows(db.from('corrections').where('employeeId', '=', employeeId)),
};
