// Stand-ins for the native parts of the libraries that draw the screens.
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('./device');
require('./network');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./Modal'));
