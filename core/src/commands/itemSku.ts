import { skuLookup } from '../ledger/ledger';
import type { Item } from '../records';
import { generatedSku } from '../sku';
import type { Run } from './run';

function holderOf(run: Run, item: Item, sku: string): Item | undefined {
  return run.ledger.rowsAt('items', skuLookup(item.boothId, sku)).find(({ id }) => id !== item.id);
}

function freeSku(run: Run, item: Item): string {
  for (let attempt = 0; ; attempt++) {
    const sku = generatedSku(item.id, attempt);
    if (!holderOf(run, item, sku)) return sku;
  }
}

/** The item under a SKU that no other item in its booth has. A blank SKU asks for a generated one. */
export function withUniqueSku(run: Run, item: Item): Item {
  const { mode } = run.context;
  if (item.sku === '' && mode === 'typed') return { ...item, sku: freeSku(run, item) };

  const wanted = item.sku || generatedSku(item.id, 0);
  // Replay skips the look-up, which would index every item before the first row could show.
  const holder = mode === 'replay' ? undefined : holderOf(run, item, wanted);
  if (!holder) return item.sku ? item : { ...item, sku: wanted };

  if (mode === 'typed')
    run.refuse('duplicate_sku', `“${holder.title}” already has SKU ${holder.sku}.`, 'sku');
  return { ...item, sku: freeSku(run, item), replacedSku: wanted, taggedPriceCents: null };
}
