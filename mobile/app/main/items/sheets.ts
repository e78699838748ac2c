import { inIdleTurns } from '@/lib/idleTurns';
import { lazyScreen } from '../../navigation/lazyScreen';

export const FilterSheet = lazyScreen(() => import('@/features/items/list/FilterSheet'));
export const ItemActions = lazyScreen(() => import('@/features/items/actions/ItemActions'));

export const preloadSheets = () => inIdleTurns([ItemActions.preload, FilterSheet.preload]);
