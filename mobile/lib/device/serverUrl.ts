import Constants from 'expo-constants';

// In development, the server runs on the same computer as Metro.
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** With no trailing slash. */
export const serverUrl: string = (process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHost}:4000`).replace(
  /\/$/,
  '',
);
