import { instantOn } from '@booth/core/localTime';
import type { Sale } from '@booth/core/records';
import type { CommandOf } from '@booth/core/schemas/commands';
import { changedFields } from '@/lib/forms/changedFields';
import type { SaleFigures } from './saleEntry';

export type PlacedSale = SaleFigures & Pick<Sale, 'id' | 'boothId'>;

export const recordSale = ({ soldOn, ...fields }: PlacedSale, now: Date): CommandOf<'sale.create'> => ({
  type: 'sale.create',
  ...fields,
  soldAt: instantOn(soldOn, now),
});

/** The time is sent only with a new day, so an edit made in another time zone never moves the sale. */
export function editSale(sale: Sale, edited: Omit<PlacedSale, 'id'>, now: Date): CommandOf<'sale.update'> {
  const { soldOn, ...changes } = changedFields(sale, edited);
  return { type: 'sale.update', id: sale.id, ...changes, ...(soldOn && { soldAt: instantOn(soldOn, now) }) };
}
