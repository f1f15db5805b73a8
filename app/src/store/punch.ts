import {
  isAhead,
  type Home,
  type Punch,
  type PunchType,
  type Today,
} from '@hrms/core';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {request} from 'services/api/client';
import {sendInTime} from 'services/api/deadline';
import {asApiError, type ApiError} from 'services/api/errors';
import {newId} from 'services/device/id';
import {readLocation} from 'services/device/location';
import type {NoFixReason} from 'services/device/types';
import type {Query} from './api/query';
import {useAppDispatch} from './hooks';
import {refreshSlice} from './refresh/slice';
import {useMe} from './session/hooks';

const {punchFailed, punchSent, wentStale} = refreshSlice.actions;

/** How long the app asks what became of a punch that got no reply. */
const ASKING_MS = 3000;

export type PunchOutcome =
  | {punch: Punch & {today: Today}; noFix: NoFixReason | null}
  | {
      error: ApiError;
      type: PunchType;
      /** What Home showed when the attempt was made. */
      before: Today;
      /** The server could not be asked whether the punch had arrived. */
      unconfirmed: boolean;
    };

type HomeQuery = Query<Home> & {replace(home: Home): void};

/** Another try at a punch that failed has the same id, so it can't count twice (P6). */
function useRequestId() {
  const last = useRef<{intent: string; id: string}>(undefined);
  return {
    of(type: PunchType, {date, state, since}: Today) {
      const intent = [type, date, state, since].join();
      if (last.current?.intent !== intent) last.current = {intent, id: newId()};
      return last.current.id;
    },
    retire: () => (last.current = undefined),
  };
}

/** A read of Home that set out before the punch must not undo it on screen. */
function newestToday(home: Home | undefined, outcome?: PunchOutcome) {
  if (!home || !outcome || !('punch' in outcome)) return home?.today;
  const {at, today} = outcome.punch;
  // A much earlier read is not older: the server's clock has been set back (P23).
  const newer = at > home.now && !isAhead(Date.parse(at), Date.parse(home.now));
  return newer ? today : home.today;
}

/** Reads the location, then punches: one at a time, and never queued. */
export function usePunch(home: HomeQuery) {
  const dispatch = useAppDispatch();
  // Finding the location can outlast the sign-in (A10).
  const signedInAs = useMe().id;
  const requestId = useRequestId();
  const running = useRef(false);
  const [progress, setProgress] = useState<{
    type: PunchType;
    step: 'locating' | 'sending';
  }>();
  const [outcome, setOutcome] = useState<PunchOutcome>();
  const latest = useRef(home);
  latest.current = home;
  const today = newestToday(home.data, outcome);
  // The outcome is old news to someone who comes back from another screen.
  useFocusEffect(useCallback(() => () => setOutcome(undefined), []));
  const readAt = home.data?.now;
  // Any later read of Home shows whether a failed punch had arrived.
  useEffect(() => {
    setOutcome((last) =>
      last && 'error' in last ? {...last, unconfirmed: false} : last,
    );
  }, [readAt]);

  async function record(type: PunchType, before: Today) {
    setProgress({type, step: 'locating'});
    const {fix, reason} = await readLocation();
    setProgress({type, step: 'sending'});
    dispatch(punchSent(Date.now()));
    const body = {type, ...fix, requestId: requestId.of(type, before)};
    const punch = await sendInTime((notAfter, busyForMs) =>
      request('punch', {body: {...body, notAfter}}, {signedInAs, busyForMs}),
    );
    requestId.retire();
    setOutcome({punch, noFix: reason});

    const {data, fetching, error, replace} = latest.current;
    if (data) replace({...data, today: punch.today});
    // Unless Home is behind, or a date has ended, the reply has said it all.
    const behind = fetching || error || before.canStartNewDay;
    dispatch(wentStale(behind ? ['Days', 'Home'] : ['Days']));
  }

  /** Only the reply may have been lost, so Home is read before anything is said (P6). */
  const askWhatHappened = () =>
    request(
      'getHome',
      {},
      {signedInAs, timeoutMs: ASKING_MS, busyForMs: 0},
    ).then(
      (truth) => {
        latest.current.replace(truth);
        return true;
      },
      () => false,
    );

  async function punch(type: PunchType) {
    if (running.current || !today) return;
    running.current = true;
    setOutcome(undefined);
    try {
      await record(type, today);
    } catch (thrown) {
      dispatch(punchFailed());
      const error = asApiError(thrown);
      const unconfirmed = error.offline && !(await askWhatHappened());
      setOutcome({error, type, before: today, unconfirmed});
      // It may yet arrive, or another device was quicker.
      dispatch(wentStale(['Days', 'Home']));
    } finally {
      running.current = false;
      setProgress(undefined);
    }
  }

  return {today, progress, outcome, punch};
}

export type Punching = ReturnType<typeof usePunch>;
