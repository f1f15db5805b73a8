import {routes, type RouteSpec} from '@hrms/core';
import {storedValue} from 'services/storage';
import type {CacheEntry} from '../cache/slice';
import type {Account} from './slice';

/** What the device remembers of one person, as one value so that it is never mixed. */
export interface Memory {
  account: Account;
  cache: CacheEntry[];
}

export const memory = storedValue<Memory>('memory');

/** An update of the app may have changed what a route gives. */
function stillFits({name, reply}: CacheEntry) {
  const route: RouteSpec | undefined = routes[name];
  return (
    typeof route?.reply === 'object' && route.reply.safeParse(reply).success
  );
}

export async function recall(employeeId: string | undefined) {
  const found = await memory.read();
  // The app may have been closed halfway through a sign-out (A7).
  if (found && !employeeId) await memory.remove();
  if (!employeeId || found?.account.me.id !== employeeId) return null;
  return {account: found.account, cache: found.cache.filter(stillFits)};
}
