import type {DetailProps} from '../requests/RequestDetail';
import {DayDetail} from './DayDetail';

/** A day is read through its owner's month, so a list that selects one names both. */
export const dayAddress = (employeeId: string, date: string) =>
  `${employeeId}_${date}`;

export function AddressedDay({id, onDecided}: DetailProps) {
  const [employeeId, date = ''] = id.split('_');
  return (
    <DayDetail employeeId={employeeId} date={date} onDecided={onDecided} />
  );
}
