import { lazyScreen } from '../../navigation/lazyScreen';
import type { Screens } from '../../navigation/routes';

export type MoneyTabParams = undefined;

export type MoneyRoutes = {
  ExpenseForm: { expenseId?: string } | undefined;
};

export const moneyTab = lazyScreen(() => import('./MoneyScreen'));

export const moneyScreens: Screens<MoneyRoutes> = {};
