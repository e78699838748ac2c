import type { DayRange } from '@booth/core/calendar';
import type { SalesFigure } from '@/features/sales/list/salesFigure';
import { lazyScreen } from '../../navigation/lazyScreen';
import type { Screens } from '../../navigation/routes';

export type SalesTabParams = undefined;

export type SaleRoutes = {
  SaleForm: { saleId?: string; isLinking?: boolean; itemId?: string; boothId?: string } | undefined;
  SaleDetail: { saleId: string };
  Statement: { boothId: string };
  SalesBehind: { title: string; figure: SalesFigure; range: DayRange; boothIds: string[] };
  Celebration: { saleIds: string[] };
};

export const saleScreens: Screens<SaleRoutes> = {
  SaleForm: lazyScreen(() => import('./SaleFormScreen')),
  SaleDetail: lazyScreen(() => import('./SaleDetailScreen')),
  Statement: lazyScreen(() => import('./StatementScreen')),
  SalesBehind: lazyScreen(() => import('./SalesBehindScreen')),
  Celebration: lazyScreen(() => import('./CelebrationScreen')),
};
