export {balancesOf, leaveTypesOf} from './balances';
export {holidaysOf} from './holidays';
export {
  approvedLeave,
  dayRows,
  leaveDatesIn,
  pendingLeaveDays,
} from './queries';
export {LEAVE} from './read';
