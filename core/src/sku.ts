/** No 0, 1, I, L, O or U: a tag or a pairing code is often read aloud or copied from paper. */
export const clearAlphabet = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const generatedLength = 6;

/**
 * A six-character SKU worked out from the item's id, so that a phone with no signal and the server
 * arrive at the same one. Each attempt gives another.
 */
export function generatedSku(itemId: string, attempt: number): string {
  let hash = 0x811c9dc5 ^ attempt;
  for (let index = 0; index < itemId.length; index++) {
    hash = Math.imul(hash ^ itemId.charCodeAt(index), 0x01000193);
  }
  let rest = hash >>> 0;
  let sku = '';
  while (sku.length < generatedLength) {
    sku += clearAlphabet.charAt(rest % clearAlphabet.length);
    rest = Math.floor(rest / clearAlphabet.length);
  }
  return sku;
}

/** SKUs are compared ignoring case. */
export const foldSku = (sku: string): string => sku.trim().toLowerCase();
