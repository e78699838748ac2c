import { openSettings as openAppSettings } from 'expo-linking';

/** Opens this app's page in the system's Settings. Null where there is no such page. */
export const openSettings: (() => void) | null = () => void openAppSettings();
