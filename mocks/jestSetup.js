import mockNativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import {Platform} from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Paper reads the version to decide which shadow styles it can animate.
Platform.constants.reactNativeVersion.minor = 86;

// Paper's menu opens only after it has measured itself and its anchor.
mockNativeMethods.measureInWindow.mockImplementation(onMeasure =>
  onMeasure(0, 0, 48, 48),
);

// A simulated light's address must never reach a real socket.
global.fetch = url => {
  throw new Error(`The global fetch is disabled in tests: url=${url}`);
};
