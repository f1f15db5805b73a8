import {MINUTE_MS} from '@hrms/core';
import {useFormat} from 'lib/useFormat';
import {useEffect, useReducer} from 'react';

/** The server's clock. The caller is drawn again as each minute begins. */
export function useNow() {
  const {now} = useFormat();
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  const drawn = now();
  useEffect(() => {
    const timer = setTimeout(tick, MINUTE_MS - (drawn % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [drawn, ticks]);
  return drawn;
}
