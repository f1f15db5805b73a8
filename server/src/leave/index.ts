export {balancesOf, leaveTypesOf} from './balances';
export {holidaysOf} from './holidays';
export {
  approvedLeave,
  dayRows,
  leaveDatesIn,
  pendingLeave,
  pendingLeaveDays,
} from './queries';
