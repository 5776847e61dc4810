import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20_270_110 });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
