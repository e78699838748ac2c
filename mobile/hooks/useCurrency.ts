import { formatMoney, type Currency } from '@booth/core/money';
import { useProfile } from './useBooks';

export const useCurrency = (): Currency => useProfile()?.currency ?? 'USD';

/** Writes cents in the account's currency. */
export function useMoneyFormat(): (cents: number) => string {
  const currency = useCurrency();
  return (cents) => formatMoney(cents, currency);
}
