/** Everything native is replaced here. The app's own code, its libraries' JavaScript and the server are real. */
import 'react-native-gesture-handler/jestSetup';
import { afterAll, beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';
import { Paths } from './fileSystem';

// The preset stubs these, and the tests talk to a real server.
const node: typeof globalThis = runInThisContext('globalThis');
for (const name of ['fetch', 'FormData', 'AbortController'] as const) {
  Object.defineProperty(globalThis, name, { value: node[name], configurable: true, writable: true });
}
Object.assign(globalThis, { requestIdleCallback: () => 0, cancelIdleCallback() {} });

configure({ asyncUtilTimeout: 90_000 });
// The app syncs and loads screens by itself, outside any act(), as it does on a phone.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
afterAll(() => Object.values(Paths).forEach((folder) => folder.delete()));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('expo-image-manipulator', () => require('./imageManipulator'));
jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: Object.assign((props: object) => require('react').createElement('ExpoImage', props), {
    clearDiskCache: async () => true,
    clearMemoryCache: async () => true,
  }),
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: jest.fn(async (key: string) => keychain.get(key) ?? null),
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});
