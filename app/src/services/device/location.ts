import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {FIX_LIMITS, noFix, readInTime, toReading} from './locationReading';
import type {LocationReading, NoFixReason} from './types';

type Permission = 'granted' | NoFixReason;

const APPROXIMATE = 'android.permission.ACCESS_COARSE_LOCATION';
const PRECISE = 'android.permission.ACCESS_FINE_LOCATION';

async function askAndroid(): Promise<Permission> {
  // Someone who chose "approximate" is not asked for more at every punch.
  if (await PermissionsAndroid.check(APPROXIMATE)) {
    return 'granted';
  }
  // From Android 12, a request for the precise location alone is ignored.
  const answers = Object.values(
    await PermissionsAndroid.requestMultiple([PRECISE, APPROXIMATE]),
  );
  if (answers.includes('granted')) {
    return 'granted';
  }
  return answers.includes('never_ask_again') ? 'blocked' : 'denied';
}

async function askIos(): Promise<Permission> {
  const answer = await Geolocation.requestAuthorization('whenInUse');
  if (answer === 'granted') {
    return 'granted';
  }
  // iOS asks only once, so every refusal stands until the settings change.
  return answer === 'disabled' ? 'off' : 'blocked';
}

function reasonFor(code: PositionError): NoFixReason {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return 'denied';
    case PositionError.SETTINGS_NOT_SATISFIED:
      return 'off';
    case PositionError.POSITION_UNAVAILABLE:
      // iOS told of its switch when it was asked; here it means "no signal".
      return Platform.OS === 'android' ? 'off' : 'timeout';
    default:
      return 'timeout';
  }
}

const locate = () =>
  new Promise<LocationReading>((resolve) => {
    Geolocation.getCurrentPosition(
      (position) => resolve(toReading(position)),
      ({code}) => resolve(noFix(reasonFor(code))),
      {
        // iOS holds its one answer back until it meets the accuracy asked for,
        // which indoors can outlast the wait. Android sends its first fix.
        accuracy: {android: 'high', ios: 'hundredMeters'},
        ...FIX_LIMITS,
        // Carry on with GPS alone if Google's "location accuracy" is declined.
        forceRequestLocation: true,
      },
    );
  });

/** Asks for permission and reads the position once. It never rejects. */
export const readLocation = (): Promise<LocationReading> =>
  readInTime(async () => {
    const permission = await (Platform.OS === 'ios' ? askIos() : askAndroid());
    return permission === 'granted' ? locate() : noFix(permission);
  });
