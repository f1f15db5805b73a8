import {useMemo} from 'react';
import {useAppSelector} from 'store/hooks';
import {useLanguage, useTimeZone} from 'store/session/hooks';
import {createFormat} from './format';

/** Dates, times and numbers in the chosen language and the organisation's zone. */
export function useFormat() {
  const language = useLanguage();
  const timeZone = useTimeZone();
  const clockOffsetMs = useAppSelector(({session}) => session.clockOffsetMs);
  return useMemo(
    () => createFormat({language, timeZone, clockOffsetMs}),
    [language, timeZone, clockOffsetMs],
  );
}
