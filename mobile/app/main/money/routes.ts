import type { DayRange, Month } from '@booth/core/calendar';
import type { Period } from '@booth/core/reports/periods';
import { lazyScreen } from '../../navigation/lazyScreen';
import type { Screens } from '../../navigation/routes';

export type MoneyTabParams = undefined;

export type MoneyRoutes = {
  Expenses: { period: Period };
  ExpenseForm: { expenseId?: string; month?: Month } | undefined;
  MissingCosts: { range: DayRange; boothIds: string[] };
  WhatSells: undefined;
  YearSummary: undefined;
};

export const moneyTab = lazyScreen(() => import('./MoneyScreen'));

export const moneyScreens: Screens<MoneyRoutes> = {
  Expenses: lazyScreen(() => import('./ExpensesScreen')),
  ExpenseForm: lazyScreen(() => import('./ExpenseFormScreen')),
  MissingCosts: lazyScreen(() => import('./MissingCostsScreen')),
  WhatSells: lazyScreen(() => import('./WhatSellsScreen')),
  YearSummary: lazyScreen(() => import('./YearSummaryScreen')),
};
