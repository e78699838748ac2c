import { lazyScreen } from '../../navigation/lazyScreen';
import type { Screens } from '../../navigation/routes';

export type ImportRoutes = {
  Import: { kind?: 'items' | 'sales' } | undefined;
  Export: undefined;
};

export const importScreens: Screens<ImportRoutes> = {
  Import: lazyScreen(() => import('./ImportScreen')),
  Export: lazyScreen(() => import('./ExportScreen')),
};
