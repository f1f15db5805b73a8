const {device, isAndroid} = require('./state');

const PRECISE = 'android.permission.ACCESS_FINE_LOCATION';
const APPROXIMATE = 'android.permission.ACCESS_COARSE_LOCATION';
const APPROXIMATE_ACCURACY_M = 2000;

const PositionError = {
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
  PLAY_SERVICE_NOT_AVAILABLE: 4,
  SETTINGS_NOT_SATISFIED: 5,
  INTERNAL_ERROR: -1,
};

const holds = (permission) =>
  device.location.permission === 'precise' ||
  (device.location.permission === 'approximate' && permission === APPROXIMATE);

async function askUser() {
  const {location} = device;
  location.questions += 1;
  if (location.answer === 'ignore') {
    await new Promise(() => {});
  } else if (location.answer !== 'deny') {
    location.permission = location.answer;
  } else if (!isAndroid()) {
    location.permission = 'blocked';
  }
}

const permissionsAndroid = {
  check: async (permission) => holds(permission),
  async requestMultiple(permissions) {
    const blocked = device.location.permission === 'blocked';
    // Android 12 ignores a request that leaves the approximate location out.
    if (!blocked && !holds(PRECISE) && permissions.includes(APPROXIMATE)) {
      await askUser();
    }
    const refusal = blocked ? 'never_ask_again' : 'denied';
    return Object.fromEntries(
      permissions.map((name) => [name, holds(name) ? 'granted' : refusal]),
    );
  },
};

async function requestAuthorization() {
  if (isAndroid()) {
    throw 'requestAuthorization is only for iOS';
  }
  if (!device.location.switchedOn) {
    return 'disabled';
  }
  if (device.location.permission === 'unasked') {
    await askUser();
  }
  return holds(APPROXIMATE) ? 'granted' : 'denied';
}

function failure() {
  if (!holds(APPROXIMATE)) {
    return PositionError.PERMISSION_DENIED;
  }
  return device.location.switchedOn
    ? device.location.errorCode
    : PositionError.POSITION_UNAVAILABLE;
}

function getCurrentPosition(succeed, fail) {
  const {position} = device.location;
  const code = failure();
  if (code !== null) {
    fail({code, message: 'No location'});
  } else if (position) {
    succeed({
      coords: {
        latitude: position.lat,
        longitude: position.lng,
        accuracy: holds(PRECISE) ? position.accuracyM : APPROXIMATE_ACCURACY_M,
      },
      timestamp: Date.now(),
      // The iOS half of the library does not report it.
      ...(isAndroid() && {mocked: position.mocked ?? false}),
    });
  }
}

exports.permissionsAndroid = permissionsAndroid;
exports.geolocationService = {
  __esModule: true,
  default: {getCurrentPosition, requestAuthorization},
  PositionError,
};
