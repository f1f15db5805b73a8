import type {AttendanceDay} from '@hrms/core';
import {useMemo} from 'react';
import {useAppSelector} from 'store/hooks';
import {useLanguage, useTimeZone} from 'store/session/hooks';
import {createFormat} from './format';

/** Dates, times and numbers in the chosen language and the organisation's zone. */
export function useFormat(day?: Pick<AttendanceDay, 'timeZone'>) {
  const language = useLanguage();
  const current = useTimeZone();
  // A day keeps the clocks that it was worked on (P13).
  const timeZone = day?.timeZone ?? current;
  const clockOffsetMs = useAppSelector(({session}) => session.clockOffsetMs);
  return useMemo(
    () => createFormat({language, timeZone, clockOffsetMs}),
    [language, timeZone, clockOffsetMs],
  );
}
