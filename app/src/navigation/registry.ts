import {hasAccess, type Role} from '@hrms/core';
import * as features from './features';
import {lazyScreen} from './lazyScreen';
import type {ScreenName, ScreenTable} from './routes';

const table: ScreenTable = Object.assign({}, ...Object.values(features));

export const allScreens = Object.entries(table).map(([name, screen]) => ({
  name: name as ScreenName,
  path: screen.path,
  access: screen.access ?? 'signed_in',
  ...lazyScreen(screen.load as Parameters<typeof lazyScreen>[0]),
}));

/** The screens that a role may open; with no role, those before the sign-in. */
export const screensFor = (role: Role | undefined) =>
  allScreens.filter(({access}) => {
    if (access === 'public') return true;
    if (access === 'signed_out') return !role;
    return role !== undefined && hasAccess(role, access);
  });
