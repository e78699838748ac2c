import type { crashReports as nativeCrashReports } from './crashReports';

/** Crashlytics has no web version, so reports are dropped. */
export const crashReports: typeof nativeCrashReports = { record() {} };
