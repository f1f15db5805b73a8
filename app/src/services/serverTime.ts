import {HOUR_MS} from '@hrms/core';

/** A device's clock drifts by well under a second in this time. */
const FRESH_MS = HOUR_MS;
const AGREEMENT_MS = 1000;

/**
 * Times a span on both of the device's clocks. The one that tells the date can be
 * set, and the steady one can stand still while the device sleeps.
 */
export function startStopwatch() {
  const start = {date: Date.now(), steady: performance.now()};
  return () => {
    const byDate = Date.now() - start.date;
    const steady = performance.now() - start.steady;
    return {
      elapsedMs: Math.max(byDate, steady),
      reliable: Math.abs(byDate - steady) < AGREEMENT_MS,
    };
  };
}

let heard: {at: number; since: ReturnType<typeof startStopwatch>} | undefined;

/** Takes the server's time from a reply that has just come. */
export function hearServerTime(instant: string) {
  heard = {at: Date.parse(instant), since: startStopwatch()};
}

/** The server's time, less its reply's time on the way, or nothing where it can't be vouched for (P6). */
export function freshServerTime() {
  if (!heard) return undefined;
  const {elapsedMs, reliable} = heard.since();
  return reliable && elapsedMs < FRESH_MS ? heard.at + elapsedMs : undefined;
}
