import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType } from 'react';
import { BoothAsker } from '@/features/booths/BoothAsker';
import { whenIdle } from '@/lib/device/idle';
import { accountScreens } from '../main/account/routes';
import { MallNewsGate } from '../main/connected/MallNewsGate';
import { connectedScreens, scheduleTab } from '../main/connected/routes';
import { importScreens } from '../main/imports/routes';
import { itemScreens } from '../main/items/routes';
import { moneyScreens } from '../main/money/routes';
import { saleScreens } from '../main/sales/routes';
import { tagScreens } from '../main/tags/routes';
import { mallScreens } from '../mall/routes';
import { CrashGuard } from './CrashGuard';
import { HeldWhileCovered } from './HeldWhileCovered';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const screens = {
  ...itemScreens,
  ...saleScreens,
  ...accountScreens,
  ...moneyScreens,
  ...tagScreens,
  ...importScreens,
  ...connectedScreens,
  ...mallScreens,
};

/** A module runs only when first used, so loading the schemas is not enough to spare the first save. */
async function warmUpSaving() {
  const { parseCommand } = await import('@booth/core/schemas/parseCommand');
  parseCommand({ type: 'item.update' });
}

/** One at a time and most used first, so that no tap waits for code and the loading never blocks one. */
function warmUp(): () => void {
  const loaders = [
    warmUpSaving,
    scheduleTab.preload,
    ...Object.values(screens).map((screen) => screen.preload),
  ];
  function loadNext() {
    // A screen that fails to load here tries again when it is opened.
    void loaders.shift()?.().then(loadNext, loadNext);
  }
  const cancel = whenIdle(loadNext);
  return () => {
    cancel();
    loaders.length = 0;
  };
}

export function MainStack() {
  useEffect(warmUp, []);
  return (
    <BoothAsker>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation }) => (
          <HeldWhileCovered>
            <CrashGuard onBack={navigation.goBack}>{children}</CrashGuard>
          </HeldWhileCovered>
        )}
      >
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          layout={({ children }) => <CrashGuard>{children}</CrashGuard>}
        />
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen as unknown as ComponentType} />
        ))}
      </Stack.Navigator>
      <MallNewsGate />
    </BoothAsker>
  );
}
