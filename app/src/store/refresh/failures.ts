import {NavigationRouteContext} from '@react-navigation/native';
import {useContext, useEffect, useId} from 'react';
import {shallowEqual} from 'react-redux';
import type {ApiError} from 'services/api/errors';
import {useAppDispatch, useAppSelector} from '../hooks';
import {refreshSlice, screenRevisited} from './slice';

const {readFailed, failureGone} = refreshSlice.actions;

/** The menu reads too, outside any screen. */
const useScreenKey = () => useContext(NavigationRouteContext)?.key;

/** Any other refusal is an answer, which trying again would not change. */
const isPassing = ({offline, status}: ApiError) =>
  offline || status === 429 || status >= 500;

/** Tells the screen that one of its reads has failed, and when its data on show was read. */
export function useReportFailure(error?: ApiError, readAt?: number) {
  const dispatch = useAppDispatch();
  const id = useId();
  const screen = useScreenKey();
  const failed = error !== undefined && isPassing(error);
  useEffect(() => {
    if (!failed || !screen) return;
    dispatch(readFailed({id, screen, readAt}));
    return () => void dispatch(failureGone(id));
  }, [dispatch, failed, id, screen, readAt]);
}

/** What has become of all the reads of this screen, however deep in it they are made. */
export function useScreenFailures() {
  const dispatch = useAppDispatch();
  const key = useScreenKey();
  const failures = useAppSelector(
    ({refresh}) => refresh.failures.filter(({screen}) => screen === key),
    shallowEqual,
  );
  const times = failures.flatMap(({readAt}) => readAt ?? []);
  return {
    /** When the oldest part on show was read. */
    outdatedSince: times.length > 0 ? Math.min(...times) : undefined,
    /** A part has nothing to show. */
    partMissing: times.length < failures.length,
    retry: () => dispatch(screenRevisited()),
  };
}
