import type {Role} from '@hrms/core';
import {delay} from 'es-toolkit';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import {keepAppOnDevice} from 'services/page';
import {screensFor} from './registry';

const PRELOAD_AFTER_MS = 300;

type Screen = ReturnType<typeof screensFor>[number];

const loadAll = (screens: Screen[]) =>
  Promise.all(screens.map(({load}) => load().catch(console.warn)));

/** Once the open screen has its code, a browser fetches the others, so that they open offline. */
export function usePreload(role: Role | undefined, open: string | undefined) {
  const preload = useEffectEvent(async () => {
    const screens = [...screensFor(role), ...screensFor(undefined)];
    await loadAll(screens.filter(({name}) => name === open));
    await delay(PRELOAD_AFTER_MS);
    await loadAll(screens);
    keepAppOnDevice();
  });
  useEffect(() => {
    if (Platform.OS === 'web' && role) void preload();
  }, [role]);
}
