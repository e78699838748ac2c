/** Search ignores case, accents, apostrophes and word order. */
import type { Item } from './records';

const lettersWithoutAccentForms: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

export function foldText(text: string): string {
  const lower = text.toLowerCase();
  // Most titles need nothing more, and normalising is the slow step on a phone.
  if (!/[^ -&(-_a-~]/.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f'`‘’ʼ´]/g, '')
    .replace(/[øłđßæœ]/g, (letter) => lettersWithoutAccentForms[letter] ?? letter)
    .replace(/[“”]/g, '"');
}

export const searchWords = (query: string): string[] => foldText(query).split(/\s+/).filter(Boolean);

export function hasEveryWord(foldedText: string, words: readonly string[]): boolean {
  for (const word of words) if (!foldedText.includes(word)) return false;
  return true;
}

// Rows never change in place, so an item's folded text holds for as long as the row does.
const foldedItems = new WeakMap<Item, string>();

/** The folded title, SKU and tags. */
export function searchTextOf(item: Item): string {
  let text = foldedItems.get(item);
  if (text === undefined) {
    text = foldText(`${item.title} ${item.sku} ${item.tags.join(' ')}`);
    foldedItems.set(item, text);
  }
  return text;
}

export function searchItems(items: readonly Item[], query: string): readonly Item[] {
  const words = searchWords(query);
  return words.length === 0 ? items : items.filter((item) => hasEveryWord(searchTextOf(item), words));
}

/** Returns a `searchItems` that remembers its last answer, so that typing on looks only through what matched so far. */
export function itemSearcher(): typeof searchItems {
  let last: { items: readonly Item[]; words: string[]; found: readonly Item[] } | undefined;
  return (items, query) => {
    const words = searchWords(query);
    const isNarrower = last?.items === items && hasEveryWord(words.join(' '), last.words);
    const candidates = last && isNarrower ? last.found : items;
    const found = searchItems(candidates, query);
    // The same list, when a key rules nothing out, leaves the screen nothing to draw.
    last = { items, words, found: found.length === candidates.length ? candidates : found };
    return last.found;
  };
}
