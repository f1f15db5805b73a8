import {
  hasAccess,
  may,
  routes,
  type Action,
  type RouteInput,
  type RouteName,
} from '@hrms/core';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {currentLanguage} from 'lib/i18n';
import {defineRead, defineWrite} from '../api/define';
import {useAppDispatch, useAppSelector} from '../hooks';
import {sessionSlice, signOutAsked} from './slice';

/** The menu's badges and Home share one request. */
export const useHome = defineRead('getHome', ['Home'], {shareForSeconds: 3});
export const useOrganisation = defineRead('getOrganisation', ['Organisation']);

/** Until the server has said otherwise, mail is taken to work. */
export const useMailEnabled = () => useOrganisation().data?.mailEnabled ?? true;

/** Reads the person's own record anew, which also brings `useMe` up to date. */
export const useMyRecord = defineRead('getMe', ['Me']);

export const useAccount = () => useAppSelector(({session}) => session.account);

/** The signed-in person, with no request. Only for screens behind the sign-in. */
export function useMe() {
  // A screen draws once more on its way out after a sign-out.
  const current = useAccount()?.me;
  const last = useRef(current);
  last.current = current ?? last.current;
  if (!last.current) throw new Error('useMe needs a signed-in person');
  return last.current;
}

/** Whether the signed-in person's role may call a route. */
export const useMayCall = (name: RouteName) =>
  hasAccess(useMe().role, routes[name].access);

/** Core's policy, for a screen with no record whose `actions` it could draw. With no id, for oneself. */
export function useMay(action: Action, employeeId?: string) {
  const me = useMe();
  return may(me, action, {id: employeeId || me.id, managerId: null});
}

/** For `useMay`: someone who is neither the signed-in person nor their report. */
export const ANYONE = 'anyone';

export const useTimeZone = () =>
  useAppSelector(({session}) => session.account?.timeZone ?? 'UTC');

export function useLanguage() {
  useTranslation();
  return currentLanguage();
}

const useWriteMe = defineWrite('updateMe', ['Me', 'Home', 'Employees']);

/** Changes phone, address or language. The app follows a new language by itself. */
export function useUpdateMe() {
  const dispatch = useAppDispatch();
  const write = useWriteMe();
  return async (body: RouteInput<'updateMe'>['body']) => {
    const me = await write({body});
    dispatch(sessionSlice.actions.meChanged(me));
    return me;
  };
}

export function useSignOut() {
  const dispatch = useAppDispatch();
  return () => dispatch(signOutAsked());
}
