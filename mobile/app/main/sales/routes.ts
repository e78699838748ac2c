import { lazyScreen } from '../../navigation/lazyScreen';
import type { Screens } from '../../navigation/routes';

export type SalesTabParams = undefined;

export type SaleRoutes = {
  SaleForm: { saleId?: string; itemId?: string; boothId?: string } | undefined;
  SaleDetail: { saleId: string };
  Celebration: { saleIds: string[] };
};

export const salesTab = lazyScreen(() => import('./SalesScreen'));

export const saleScreens: Screens<SaleRoutes> = {};
