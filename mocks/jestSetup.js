import {Platform} from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Paper reads the version to decide which shadow styles it can animate.
Platform.constants.reactNativeVersion.minor = 86;

// A simulated light's address must never reach a real socket.
global.fetch = url => {
  throw new Error(`The global fetch is disabled in tests: url=${url}`);
};
