import type {Home, Punch, PunchType, Today} from '@hrms/core';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {asApiError, type ApiError} from 'services/api/errors';
import {newId} from 'services/device/id';
import {readLocation} from 'services/device/location';
import type {NoFixReason} from 'services/device/types';
import {defineWrite} from './api/define';
import type {Query} from './api/query';
import {useAppDispatch} from './hooks';
import {refreshSlice} from './refresh/slice';

const {punchSent, wentStale} = refreshSlice.actions;

// Not Home: the reply carries today's state, so that a punch is one request.
const useSendPunch = defineWrite('punch', ['Days']);

export type PunchOutcome =
  | {punch: Punch & {today: Today}; noFix: NoFixReason | null}
  /** `before` is what Home showed when the attempt was made. */
  | {error: ApiError; type: PunchType; before: Today};

type HomeQuery = Query<Home> & {replace(home: Home): void};

/** P6: another try at the same punch has the same id, so it can't count twice. */
function useRequestId() {
  const last = useRef({intent: '', id: ''});
  return (type: PunchType, {date, state, since}: Today) => {
    const intent = [type, date, state, since].join();
    if (last.current.intent !== intent) last.current = {intent, id: newId()};
    return last.current.id;
  };
}

/** A read of Home that set out before the punch must not undo it on screen. */
function newestToday(home: Home | undefined, outcome?: PunchOutcome) {
  const punch = outcome && 'punch' in outcome ? outcome.punch : undefined;
  return home && punch && punch.at > home.now ? punch.today : home?.today;
}

/** Reads the location, then punches: one at a time, and never queued. */
export function usePunch(home: HomeQuery) {
  const dispatch = useAppDispatch();
  const send = useSendPunch();
  const requestIdFor = useRequestId();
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

  async function record(type: PunchType, before: Today) {
    setProgress({type, step: 'locating'});
    const {fix, reason} = await readLocation();
    setProgress({type, step: 'sending'});
    dispatch(punchSent(Date.now()));
    const requestId = requestIdFor(type, before);
    const punch = await send({body: {type, ...fix, requestId}});
    setOutcome({punch, noFix: reason});

    const {data, fetching, error, replace} = latest.current;
    if (data) replace({...data, today: punch.today});
    // Unless Home is behind, or a date has ended, the reply has said it all.
    if (fetching || error || before.canStartNewDay) {
      dispatch(wentStale(['Home']));
    }
  }

  async function punch(type: PunchType) {
    if (running.current || !today) return;
    running.current = true;
    setOutcome(undefined);
    try {
      await record(type, today);
    } catch (thrown) {
      setOutcome({error: asApiError(thrown), type, before: today});
      // It may have arrived all the same, or another device was quicker.
      dispatch(wentStale(['Home']));
    } finally {
      running.current = false;
      setProgress(undefined);
    }
  }

  return {today, progress, outcome, punch};
}

export type Punching = ReturnType<typeof usePunch>;
