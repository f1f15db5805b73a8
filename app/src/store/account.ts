import type {RouteRequest} from '@hrms/core';
import {request} from 'services/api/client';
import {ApiError} from 'services/api/errors';
import {defineRead, defineWrite} from './api/define';
import {useAppDispatch} from './hooks';
import {signedIn, type Arrival} from './session/slice';

/** Whether sign-up is open, and whether mail can be sent. */
export const useServerInfo = defineRead('getServer', ['Organisation']);

export const useChangePassword = defineWrite('changePassword', []);
export const readMe = () => request('getMe', {});

/** Takes the reply of any route that signs someone in. */
export function useEnter() {
  const dispatch = useAppDispatch();
  return (arrival: Arrival) => void dispatch(signedIn(arrival));
}

/** Finds out whether a request that got no answer has set this password. */
export const signInIfFits = (
  body: RouteRequest<'login'>['body'],
  origin?: string,
) =>
  request('login', {body}, {origin}).catch((error: unknown) => {
    const refused =
      error instanceof ApiError && [401, 403].includes(error.status);
    if (refused) return undefined;
    throw error;
  });
