export {decidableDays} from './approvals/pending';
export {readOpenRequests} from './approvals/unresolved';
export {CORRECTION} from './corrections/read';
export {dayId, stemOf} from './days/day-id';
export {toWorkDay} from './days/day-row';
export {
  type DatesOfPerson,
  NEWEST_DAY_START,
  datesAround,
  daysIn,
} from './days/day-store';
export {factFinder} from './days/facts';
export {type PastDay, storePastDays} from './days/past-days';
export {
  datedRowsOf,
  inBatches,
  overseenStaff,
  readDaysAmong,
  readLeaveAmong,
} from './days/workforce';
