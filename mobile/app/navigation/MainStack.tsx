import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType } from 'react';
import { BoothAsker } from '@/features/booths/BoothAsker';
import { useAppStore } from '@/hooks/useStore';
import { whenIdle } from '@/lib/device/idle';
import { inIdleTurns } from '@/lib/idleTurns';
import type { AppStore } from '@/lib/store/store';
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

/** The schemas, and the books' indexes of SKUs and sales, are built at first use. That would be the first save. */
async function warmUpSaving(store: AppStore) {
  const { parseCommand } = await import('@booth/core/schemas/parseCommand');
  for (const type of ['item.create', 'item.update', 'sale.create']) parseCommand({ type });
  const { books } = store.getState().sync;
  inIdleTurns([() => books.itemWithSku('', ''), () => books.salesOf('')]);
}

/** One at a time and most used first, so that no tap waits for code and the loading never blocks one. */
function warmUp(store: AppStore): () => void {
  const loaders = [
    () => warmUpSaving(store),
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
  const store = useAppStore();
  useEffect(() => warmUp(store), [store]);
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
