export {balancesOf, leaveTypesOf} from './balances';
export {holidaysOf} from './holidays';
export {approvedLeave, leaveDatesIn, pendingLeaveDays} from './queries';
export {LEAVE} from './read';
