import { lazyScreen } from '../../navigation/lazyScreen';
import type { Screens } from '../../navigation/routes';

export type ItemsTabParams = undefined;

export type ItemRoutes = {
  ItemDetail: { itemId: string };
  ItemForm: { itemId?: string; boothId?: string; copyOf?: string } | undefined;
};

export const itemsTab = lazyScreen(() => import('./ItemsScreen'));

export const itemScreens: Screens<ItemRoutes> = {};
