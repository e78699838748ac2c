import { whenIdle } from '@/lib/device/idle';
import { lazyScreen } from '../../navigation/lazyScreen';

export const FilterSheet = lazyScreen(() => import('@/features/items/list/FilterSheet'));
export const ItemActions = lazyScreen(() => import('@/features/items/actions/ItemActions'));

/** Returns the function that cancels it. A sheet that fails to load here tries again when it is opened. */
export const preloadSheets = (): (() => void) =>
  whenIdle(() => void Promise.allSettled([FilterSheet.preload(), ItemActions.preload()]));
