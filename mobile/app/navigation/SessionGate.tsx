import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { useActiveTab } from '@/lib/device/activeTab';
import { browserHistory } from '@/lib/device/history';
import { hideSplash } from '@/lib/device/splash';
import { resumeSession } from '@/lib/store/session';
import { lazyScreen } from './lazyScreen';
import { MainStack } from './MainStack';

const SignInStack = lazyScreen(() => import('../auth/SignInStack'));
const EarlierBooksScreen = lazyScreen(() => import('../auth/EarlierBooksScreen'));
const CannotOpenScreen = lazyScreen(() => import('../auth/CannotOpenScreen'));

/** Opens the account on this device, and shows whatever its state calls for. */
export function SessionGate({ fontsReady }: { fontsReady: boolean }) {
  const tab = useActiveTab();
  const session = useAppSelector((state) => state.session);
  const dispatch = useAppDispatch();
  const isOpening = !fontsReady || session.phase === 'opening';

  useEffect(() => {
    if (tab.state === 'active') void dispatch(resumeSession());
  }, [tab.state, dispatch]);

  useEffect(() => {
    if (!isOpening) hideSplash();
  }, [isOpening]);

  if (tab.state === 'elsewhere') {
    const action = { label: 'Use it here', onPress: tab.takeOver };
    return (
      <CannotOpenScreen
        title="Open in another tab"
        message="Your books can be open in one tab at a time."
        action={action}
      />
    );
  }
  if (tab.state === 'insecure') {
    return (
      <CannotOpenScreen
        title="This address is not secure"
        message="Open the app at an https:// address, or at localhost."
      />
    );
  }
  if (isOpening) return null;
  if (session.phase === 'cannotOpen')
    return <CannotOpenScreen title="Your books did not open" message={session.message} />;
  if (session.phase === 'offeringReupload') return <EarlierBooksScreen />;
  return (
    <Navigation key={session.phase}>
      {session.phase === 'signedIn' ? <MainStack /> : <SignInStack />}
    </Navigation>
  );
}

function Navigation({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      linking={browserHistory}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
