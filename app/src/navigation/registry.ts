import type {Role} from '@hrms/core';
import {lazy, type ComponentType} from 'react';
import {hasAccess} from 'store/session/hooks';
import * as features from './features';
import type {ScreenName, ScreenTable} from './routes';

const table: ScreenTable = Object.assign({}, ...Object.values(features));

export const allScreens = Object.entries(table).map(([name, screen]) => {
  const load = screen.load as () => Promise<{default: ComponentType<object>}>;
  return {
    name: name as ScreenName,
    path: screen.path,
    access: screen.access ?? 'signed_in',
    load,
    component: lazy(load),
  };
});

/** The screens that a role may open; with no role, those before the sign-in. */
export const screensFor = (role: Role | undefined) =>
  allScreens.filter(({access}) => {
    if (access === 'public') return true;
    if (access === 'signed_out') return !role;
    return role !== undefined && hasAccess(role, access);
  });
