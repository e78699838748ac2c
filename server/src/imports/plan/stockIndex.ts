import type { Booth, Item } from '@booth/core/records';
import { foldText } from '@booth/core/search';
import { foldSku } from '@booth/core/sku';
import { isInStock } from '@booth/core/stock';
import { oneLine } from '../cells/text';
import type { Line } from '../rows/line';
import { groupedBy } from './groups';

export const titleKey = (title: string): string => oneLine(foldText(title));

/** A spreadsheet turns 007 into 7. */
const unpadded = (sku: string) => foldSku(sku).replace(/^0+(?=\d+$)/, '');

const only = <Value>(values: readonly Value[]) => (values.length === 1 ? values[0] : undefined);

export interface StockMatch {
  item: Item;
  by: 'sku' | 'title';
}

/** The items of a vendor's independent booths, as they were before the import. */
export class StockIndex {
  private readonly own: Item[];
  private readonly bySku: Map<string, Item[]>;
  private readonly byTitle = new Map<string, Item | undefined>();

  constructor(
    private readonly boothId: string,
    booths: readonly Booth[],
    items: readonly Item[],
  ) {
    const independent = new Set(booths.filter((booth) => !booth.mallId).map((booth) => booth.id));
    const own = items.filter((item) => independent.has(item.boothId));
    this.own = own;
    this.bySku = groupedBy(own, (item) => unpadded(item.sku));
    for (const [title, titled] of groupedBy(own, (item) => titleKey(item.title))) {
      const nearest = this.nearest(titled);
      this.byTitle.set(title, only(nearest) ?? only(nearest.filter(isInStock)));
    }
  }

  /** What a statement's line sold: by SKU, then by a title that fits exactly one item, this booth first. */
  match({ sku, title }: Line): StockMatch | undefined {
    const bySku = sku && only(this.withSku(sku));
    if (bySku) return { item: bySku, by: 'sku' };
    const byTitle = this.byTitle.get(titleKey(title));
    return byTitle && { item: byTitle, by: 'title' };
  }

  /** The item that each row of stock repeats, one for one: in this booth, or imported here and since moved. */
  repeatsIn(lines: readonly Line[], importedHere?: ReadonlySet<string>): Map<Line, Item> {
    const repeats = new Map<Line, Item>();
    const unclaimed = new Set(
      this.own.filter(({ id, boothId }) => boothId === this.boothId || importedHere?.has(id)),
    );
    const claim = (line: Line, item: Item | undefined) =>
      item && unclaimed.delete(item) && repeats.set(line, item);
    if (unclaimed.size === 0) return repeats;

    // A row whose SKU an earlier row has was given a new one, so only its title can find it.
    const rowsBySku = groupedBy(lines, ({ sku }) => foldSku(sku ?? ''));
    const withoutOwnSku = lines.filter((line) => {
      const { sku, title } = line;
      if (!sku || rowsBySku.get(foldSku(sku))?.[0] !== line) return true;
      const isSame = (item: Item) =>
        unclaimed.has(item) &&
        (foldSku(item.sku) === foldSku(sku) || titleKey(item.title) === titleKey(title));
      claim(line, this.withSku(sku).find(isSame));
      return false;
    });

    // Look-alikes pair up by price first, so that a sheet with one more "Postcard" adds the right one.
    for (const comparesPrice of [true, false]) {
      const keyOf = (title: string, cents?: number) => `${comparesPrice && cents}/${titleKey(title)}`;
      const free = groupedBy(unclaimed, (item) => keyOf(item.title, item.priceCents));
      for (const line of withoutOwnSku) {
        if (!repeats.has(line)) claim(line, free.get(keyOf(line.title, line.item?.priceCents))?.pop());
      }
    }
    return repeats;
  }

  private withSku(sku: string): readonly Item[] {
    const alike = this.bySku.get(unpadded(sku)) ?? [];
    const exact = alike.filter((item) => foldSku(item.sku) === foldSku(sku));
    return this.nearest(exact.length > 0 ? exact : alike);
  }

  private nearest(items: readonly Item[]): readonly Item[] {
    const here = items.filter((item) => item.boothId === this.boothId);
    return here.length > 0 ? here : items;
  }
}
