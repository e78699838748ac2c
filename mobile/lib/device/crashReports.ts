import Constants from 'expo-constants';

// The library throws on import unless its native module is linked, which takes the Firebase config files.
// Importing it also installs its handler for uncaught errors.
const firebase: typeof import('@react-native-firebase/crashlytics') | null = Constants.expoConfig?.extra
  ?.crashReports
  ? require('@react-native-firebase/crashlytics')
  : null;
const crashlytics = firebase?.getCrashlytics();

export const crashReports = {
  /** Logs an error that did not crash the app. */
  record(error: unknown): void {
    if (crashlytics)
      firebase?.recordError(crashlytics, error instanceof Error ? error : new Error(String(error)));
  },
};
