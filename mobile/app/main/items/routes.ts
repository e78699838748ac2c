import type { ItemFilter } from '@booth/core/inventory/filter';
import type { SkippedItem } from '@booth/core/inventory/plan';
import type { ItemsChanged } from '@/features/items/actions/useRunPlan';
import { lazyScreen } from '../../navigation/lazyScreen';
import type { Screens } from '../../navigation/routes';

/** A filter takes the place of whatever the list was showing. */
export type ItemsTabParams = { filter?: Partial<ItemFilter> } | undefined;

export type ItemRoutes = {
  ItemDetail: { itemId: string };
  ItemForm: { itemId?: string; boothId?: string; copyOf?: string } | undefined;
  Markdown: { itemIds: string[] };
  ItemsNotChanged: { skipped: SkippedItem[]; done?: ItemsChanged };
  ScanTag: undefined;
  PhotoViewer: { urls: string[]; first: string; title: string };
};

export const itemsTab = lazyScreen(() => import('./ItemsScreen'));

export const itemScreens: Screens<ItemRoutes> = {
  ItemDetail: lazyScreen(() => import('./ItemDetailScreen')),
  ItemForm: lazyScreen(() => import('./ItemFormScreen')),
  Markdown: lazyScreen(() => import('./MarkdownScreen')),
  ItemsNotChanged: lazyScreen(() => import('./ItemsNotChangedScreen')),
  ScanTag: lazyScreen(() => import('./ScanTagScreen')),
  PhotoViewer: lazyScreen(() => import('./PhotoViewerScreen')),
};
