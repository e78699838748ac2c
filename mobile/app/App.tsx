import Ionicons from '@expo/vector-icons/Ionicons';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from '@/components/ConfirmProvider';
import { ToastProvider } from '@/components/Toast';
import { darkTheme, lightTheme } from '@/constants/colors';
import { DrawnStoreContext } from '@/hooks/useStore';
import { ThemeContext } from '@/hooks/useTheme';
import { loadFonts } from '@/lib/device/fonts';
import { whenIdle } from '@/lib/device/idle';
import { keepAppForOffline } from '@/lib/device/offlineCopy';
import { createPhoneStore } from '@/lib/store/phoneStore';
import { SessionGate } from './navigation/SessionGate';

const fontFiles = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};

export function App() {
  const [store] = useState(createPhoneStore);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [fontsReady, setFontsReady] = useState(false);

  // The books open in the system's font if ours cannot be had.
  useEffect(() => void Promise.allSettled([loadFonts(fontFiles)]).then(() => setFontsReady(true)), []);
  useEffect(() => whenIdle(keepAppForOffline), []);

  return (
    <Provider store={store}>
      <Provider store={store} context={DrawnStoreContext}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeContext value={theme}>
            <ToastProvider>
              <ConfirmProvider>
                <SessionGate fontsReady={fontsReady} />
              </ConfirmProvider>
            </ToastProvider>
          </ThemeContext>
        </SafeAreaProvider>
      </Provider>
    </Provider>
  );
}
