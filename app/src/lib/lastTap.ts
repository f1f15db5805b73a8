import {useLayoutEffect, useSyncExternalStore} from 'react';
import type {GestureResponderEvent} from 'react-native';

/** About the longest gap between the two halves of a double tap. */
const SHIELD_MS = 400;

interface Point {
  x: number;
  y: number;
}

let lastTap: Point | undefined;
let shielded: Point | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function shield(point: Point | undefined) {
  shielded = point;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Notes where a touch began, and leaves the touch to whatever is there. */
export function noteTap({nativeEvent}: GestureResponderEvent) {
  lastTap = {x: nativeEvent.pageX, y: nativeEvent.pageY};
  return false;
}

/** What is under the finger is about to change, so a second tap there must hit nothing. */
export function shieldLastTap() {
  if (!lastTap) return;
  clearTimeout(timer);
  shield(lastTap);
  timer = setTimeout(() => shield(undefined), SHIELD_MS);
}

/** For a sheet or a screen: shields the last tap as it opens and as it closes. */
export function useShieldOnOpenAndClose() {
  useLayoutEffect(() => {
    shieldLastTap();
    return shieldLastTap;
  }, []);
}

export const useShieldedPoint = () =>
  useSyncExternalStore(subscribe, () => shielded);
