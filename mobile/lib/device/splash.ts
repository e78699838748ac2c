import * as SplashScreen from 'expo-splash-screen';

export const holdSplash = (): void => void SplashScreen.preventAutoHideAsync();
export const hideSplash = (): void => SplashScreen.hide();
