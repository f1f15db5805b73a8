import type {LocationReading, NoFixReason} from './types';
import {within} from './within';

/** A punch waits this long for a fix, questions to the user included (P8). */
const FIX_TIMEOUT_MS = 8000;

/** A fix that is older than this may be from the way to work. */
export const FIX_LIMITS = {timeout: FIX_TIMEOUT_MS, maximumAge: 10_000};

type Position = {
  coords: {latitude: number; longitude: number; accuracy: number};
  mocked?: boolean;
};

export const noFix = (reason: NoFixReason): LocationReading => ({
  fix: null,
  reason,
});

export function toReading({coords, mocked = false}: Position): LocationReading {
  const {latitude: lat, longitude: lng, accuracy: accuracyM} = coords;
  // iOS marks coordinates as invalid with a negative accuracy.
  return accuracyM >= 0
    ? {fix: {lat, lng, accuracyM, mocked}, reason: null}
    : noFix('timeout');
}

/** The platforms' own timeouts stand still while a dialog is open; this does not. */
export function readInTime(
  read: () => Promise<LocationReading>,
): Promise<LocationReading> {
  return within(FIX_TIMEOUT_MS, read()).catch(() => noFix('timeout'));
}
