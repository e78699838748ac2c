import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from '../main/account/routes';
import type { ConnectedRoutes, ScheduleTabParams } from '../main/connected/routes';
import type { ImportRoutes } from '../main/imports/routes';
import type { ItemRoutes, ItemsTabParams } from '../main/items/routes';
import type { MoneyRoutes, MoneyTabParams } from '../main/money/routes';
import type { SaleRoutes, SalesTabParams } from '../main/sales/routes';
import type { TagRoutes } from '../main/tags/routes';
import type { MallRoutes, MallTabParams } from '../mall/routes';
import type { LazyScreen } from './lazyScreen';

export type TabRoutes = {
  Sales: SalesTabParams;
  Items: ItemsTabParams;
  Money: MoneyTabParams;
  Schedule: ScheduleTabParams;
  Mall: MallTabParams;
};

export type AreaRoutes = AccountRoutes &
  ConnectedRoutes &
  ImportRoutes &
  ItemRoutes &
  MallRoutes &
  MoneyRoutes &
  SaleRoutes &
  TagRoutes;

export type RootRoutes = AreaRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;

/** An area's screens, by route name. */
export type Screens<Routes> = { [Name in keyof Routes & keyof RootRoutes]: LazyScreen<ScreenProps<Name>> };

declare global {
  // React Navigation reads this to type `useNavigation()`, so features need no import from here.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
