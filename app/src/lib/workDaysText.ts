import type {useFormat} from './useFormat';

/** "Mon, Tue, Sun": Monday first, where the list has 0 for Sunday. */
export const workDaysText = (
  days: number[],
  format: ReturnType<typeof useFormat>,
) =>
  [1, 2, 3, 4, 5, 6, 0]
    .filter((day) => days.includes(day))
    .map(format.shortWeekday)
    .join(', ');
