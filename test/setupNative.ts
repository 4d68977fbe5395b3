import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { SAMPLE_NOW } from './sampleStudent';

// Each mock is the one that its library ships for Jest.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);

// The presets lack these native modules, which exist only on Android.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {}
});
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelManager: {},
  ExpoNotificationChannelGroupManager: {}
});

// The presets imitate Expo Go. A store build has no such module.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

beforeEach(() => {
  jest.useFakeTimers({ now: SAMPLE_NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
});
