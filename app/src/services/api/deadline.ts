import {isoInstant} from '@hrms/core';
import {freshServerTime, hearServerTime, startStopwatch} from '../serverTime';
import {ApiError} from './errors';
import {TIMEOUT_MS} from './http';

/** What is left of the app's wait after the deadline, for the commit and the reply. */
const MARGIN_MS = 5000;

/**
 * Sends a call that the server must carry out before the app gives up on it, or
 * never (P6). The deadline is fixed here, so a refresh of the token can't extend it.
 */
export async function sendInTime<Reply>(
  send: (notAfter: string | undefined, leftMs: number) => Promise<Reply>,
) {
  const stopwatch = startStopwatch();
  const leftMs = () => TIMEOUT_MS - MARGIN_MS - stopwatch().elapsedMs;
  const attempt = () => {
    const now = freshServerTime();
    const left = leftMs();
    return send(now === undefined ? undefined : isoInstant(now + left), left);
  };
  try {
    return await attempt();
  } catch (error) {
    const late = error instanceof ApiError && error.code === 'too_late';
    if (!late || leftMs() <= 0) throw error;
    // Refused with time to spare, so the server's clock is not where the app had it.
    hearServerTime(String(error.body.now));
    return attempt();
  }
}
