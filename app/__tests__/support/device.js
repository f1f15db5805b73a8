/**
 * Stand-ins for the native libraries behind `services/device`, written from
 * each library's source. Tests steer them through `device` (./device/state.js),
 * which is as new before each test.
 */
const {device, removeDisk, resetDevice} = require('./device/state');

jest.mock(
  'react-native-geolocation-service',
  () => require('./device/location').geolocationService,
);
jest.mock(
  'react-native/Libraries/PermissionsAndroid/PermissionsAndroid',
  () => ({
    __esModule: true,
    default: require('./device/location').permissionsAndroid,
  }),
);
jest.mock(
  '@react-native-documents/picker',
  () => require('./device/pickers').documentPicker,
);
jest.mock(
  'react-native-image-picker',
  () => require('./device/pickers').imagePicker,
);
jest.mock(
  'react-native-blob-util',
  () => require('./device/transfers').blobUtil,
);
jest.mock('react-native-share', () => require('./device/transfers').share);
jest.mock(
  '@react-native-community/netinfo',
  () => require('./device/network').netInfo,
);

global.FormData = require('./device/transfers').PhoneFormData;

beforeEach(resetDevice);
afterEach(removeDisk);

module.exports = {device};
