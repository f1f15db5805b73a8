import {FIX_LIMITS, noFix, readInTime, toReading} from './locationReading';
import type {LocationReading, NoFixReason} from './types';

async function reasonFor(
  error: GeolocationPositionError,
): Promise<NoFixReason> {
  if (error.code !== error.PERMISSION_DENIED) {
    return error.code === error.TIMEOUT ? 'timeout' : 'off';
  }
  // A question that was only closed will be asked again.
  const {state} = await navigator.permissions.query({name: 'geolocation'});
  return state === 'denied' ? 'blocked' : 'denied';
}

export const readLocation = (): Promise<LocationReading> =>
  readInTime(
    () =>
      new Promise((resolve) => {
        navigator.geolocation.getCurrentPosition(
          (position) => resolve(toReading(position)),
          (error) => resolve(reasonFor(error).then(noFix)),
          {
            enableHighAccuracy: true,
            ...FIX_LIMITS,
          },
        );
      }),
  );
