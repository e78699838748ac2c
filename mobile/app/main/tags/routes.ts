import { lazyScreen } from '../../navigation/lazyScreen';
import type { Screens } from '../../navigation/routes';

export type TagRoutes = {
  QuickAdd: undefined;
  PrintTags: { itemIds: string[] };
};

export const tagScreens: Screens<TagRoutes> = { PrintTags: lazyScreen(() => import('./PrintTagsScreen')) };
