import type {Listeners} from '../platform/events';
import {endSignIns} from './sign-ins';

export const accountListeners: Listeners = {
  // The tokens stay, useless, so that the app's next call is told "deactivated".
  'employment.ended': ({db}, {person}) =>
    db.delete('devices').where('employeeId', '=', person.id).execute(),
  'access.withdrawn': ({db}, {employeeId}) => endSignIns(db, employeeId),
};
