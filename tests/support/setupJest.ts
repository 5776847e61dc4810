import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20_270_110 });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// The published build has no worklet transform, which the source gets from Babel.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// jest-expo's stand-in for the native module lacks the Android function.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));
