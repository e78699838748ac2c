import { lazyScreen } from '../../navigation/lazyScreen';
import type { Screens } from '../../navigation/routes';

export type TagRoutes = {
  QuickAdd: undefined;
  PrintTags: { itemIds: string[] };
};

export const tagScreens: Screens<TagRoutes> = {
  QuickAdd: lazyScreen(() => import('./QuickAddScreen')),
  PrintTags: lazyScreen(() => import('./PrintTagsScreen')),
};
