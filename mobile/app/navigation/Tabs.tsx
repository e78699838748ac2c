import { worksAtMall } from '@booth/core/mall/roles';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { headerHeight, sidebarBreakpoint } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import type { AppState } from '@/lib/store/store';
import { scheduleTab } from '../main/connected/routes';
import { itemsTab } from '../main/items/routes';
import { moneyTab } from '../main/money/routes';
import SalesScreen from '../main/sales/SalesScreen';
import { mallTab } from '../mall/routes';
import { CrashGuard } from './CrashGuard';
import { HeldWhileCovered } from './HeldWhileCovered';
import { lazyScreen } from './lazyScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TabHeader } from './TabHeader';

const Tab = createBottomTabNavigator<TabRoutes>();
const FirstSyncScreen = lazyScreen(() => import('../auth/FirstSyncScreen'));
const BoothSetupScreen = lazyScreen(() => import('../auth/BoothSetupScreen'));

const selectHasBooth = ({ sync }: AppState) => sync.books.list('booths').length > 0;

const selectWorksAtMall = ({ sync }: AppState) => sync.books.list('memberships').some(worksAtMall);

/** A phone that must pull everything again stays usable offline, with whatever it still has. */
const selectAwaitsBooks = (state: AppState) =>
  state.sync.syncedAt === null && !(selectHasBooth(state) && state.sync.link === 'offline');

/** The tabs, or whatever the account needs before it can have them. */
export function Tabs() {
  const awaitsBooks = useAppSelector(selectAwaitsBooks);
  const hasBooth = useAppSelector(selectHasBooth);
  const isMallStaff = useAppSelector(selectWorksAtMall);
  const place = useWindowDimensions().width >= sidebarBreakpoint ? 'left' : 'bottom';
  const [sawSetup, setSawSetup] = useState(false);

  if (awaitsBooks) return <FirstSyncScreen />;
  if (!hasBooth && !isMallStaff) {
    if (!sawSetup) setSawSetup(true);
    return <BoothSetupScreen />;
  }
  return (
    <Tab.Navigator
      initialRouteName={!hasBooth ? 'Mall' : sawSetup ? 'Items' : 'Sales'}
      backBehavior="initialRoute"
      tabBar={(props) => <TabBar {...props} place={place} />}
      screenOptions={{
        tabBarPosition: place,
        header: ({ route }) => (
          <HeldWhileCovered>
            <TabHeader title={route.name} />
          </HeldWhileCovered>
        ),
      }}
      screenLayout={({ children }) => <TabBody>{children}</TabBody>}
    >
      <Tab.Screen name="Sales" component={SalesScreen} />
      <Tab.Screen name="Items" component={itemsTab} />
      <Tab.Screen name="Money" component={moneyTab} />
      <Tab.Screen name="Schedule" component={scheduleTab} />
      {isMallStaff && <Tab.Screen name="Mall" component={mallTab} />}
    </Tab.Navigator>
  );
}

function TabBody({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  const isShown = useIsFocused();
  // A tab drawn ahead is drawn in the background, where a tap can interrupt it.
  const isDrawn = useDeferredValue(true, isShown) || isShown;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top + headerHeight} style={styles.body}>
      <HeldWhileCovered>{isDrawn && <CrashGuard>{children}</CrashGuard>}</HeldWhileCovered>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
