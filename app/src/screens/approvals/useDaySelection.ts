import {needsOwnLook, type PendingDay} from '@hrms/core';
import {useState} from 'react';

/** A day that gains a punch or a flag is no longer the one that was ticked. */
const markOf = ({id, punches, flags}: PendingDay) =>
  [id, punches.length, ...flags].join();

/** Which of the listed days are ticked for bulk approval. */
export function useDaySelection(listed: PendingDay[]) {
  const [marks, setMarks] = useState<ReadonlySet<string>>(new Set());
  const has = (day: PendingDay) => marks.has(markOf(day));
  const plain = listed.filter((day) => !needsOwnLook(day));
  const days = listed.filter(has);
  return {
    days,
    has,
    all: plain.length > 0 && plain.every(has),
    /** The flagged days that are still to be ticked one by one (P12). */
    leftOut: listed.filter((day) => needsOwnLook(day) && !has(day)).length,
    set(day: PendingDay, ticked: boolean) {
      const others = days.filter(({id}) => id !== day.id);
      setMarks(new Set((ticked ? [...others, day] : others).map(markOf)));
    },
    selectAll: () => setMarks(new Set([...days, ...plain].map(markOf))),
    clear: () => setMarks(new Set()),
  };
}

export type DaySelection = ReturnType<typeof useDaySelection>;
