import {type Actor, may} from '../access';
import {type EmployeeAction, employeeAction} from '../contract/employee-record';
import type {Member} from './workforce';

/** What an actor is offered on a record: what they may do, and its state allows. */
export function recordActions(
  actor: Actor,
  record: Member,
  deletable: boolean,
) {
  const {role, status, lastDay} = record;
  const manages = may(actor, 'employee.manage', record);
  const offered: Record<EmployeeAction, boolean> = {
    edit: manages,
    invite: manages && status === 'invited',
    // An admin uses "Forgot password" (E7).
    resetAccess: manages && status === 'active' && role !== 'admin',
    deactivate: manages && status !== 'inactive',
    reactivate: manages && lastDay !== null,
    delete: manages && deletable,
    history: manages,
    request: may(actor, 'request.make', record),
    payslips: may(actor, 'payslip.read', record),
    managePayslips: may(actor, 'payslip.manage', record),
  };
  return employeeAction.options.filter((action) => offered[action]);
}
