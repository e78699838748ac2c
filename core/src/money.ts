/** Amounts are whole cents from the moment they are typed; no float ever holds money. */
import { limits } from './limits';

export const currencySymbols = {
  USD: '$',
  CAD: '$',
  AUD: '$',
  NZD: '$',
  MXN: '$',
  GBP: '£',
  EUR: '€',
  CHF: 'CHF\u00a0',
  SEK: 'kr\u00a0',
  NOK: 'kr\u00a0',
  DKK: 'kr\u00a0',
  ZAR: 'R',
  INR: '₹',
} as const;

export type Currency = keyof typeof currencySymbols;
export const currencies = Object.keys(currencySymbols) as [Currency, ...Currency[]];

export const groupThousands = (whole: number | string): string =>
  String(whole).replace(/\B(?=(\d{3})+\b)/g, ',');

/** "1200.50", as it goes in a field or a spreadsheet cell. */
export function plainAmount(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "$1,200.50" or "−$3.00" */
export function formatMoney(cents: number, currency: Currency): string {
  return `${cents < 0 ? '−' : ''}${currencySymbols[currency]}${groupThousands(plainAmount(Math.abs(cents)))}`;
}

export const amountProblems = {
  negative: 'An amount cannot be negative.',
  tooLarge: `The largest amount is ${groupThousands(plainAmount(limits.amountCents))}.`,
  unreadable: 'Enter an amount such as 25 or 19.99.',
} as const;

/** `cents` is null for a blank field. */
export type TypedAmount = { ok: true; cents: number | null } | { ok: false; message: string };

const amountSpellings = [
  /^(\d*)(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  // A lone "12.345" is more likely a slip than twelve thousand, so dotted thousands need their decimal comma.
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/,
];

/** Reads an amount as people type it: "25", ".5", "$12.5", "12,50" or "1,200.50". */
export function parseAmount(typed: string): TypedAmount {
  if (typed.trim() === '') return { ok: true, cents: null };
  const text = typed
    .replace(/^\s*[$£€₹]|[$£€₹]\s*$/g, '')
    .replace(/\s(?=\d{3}\b)/g, '')
    .trim();
  if (/^[-−]/.test(text)) return { ok: false, message: amountProblems.negative };

  const match = amountSpellings.map((spelling) => spelling.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) return { ok: false, message: amountProblems.unreadable };

  const [, whole = '', fraction = ''] = match;
  const cents = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return cents > limits.amountCents ? { ok: false, message: amountProblems.tooLarge } : { ok: true, cents };
}

/** Rounds half up. Percentages have at most three decimals, which keeps the product a safe integer. */
export function percentOf(cents: number, percent: number): number {
  return Math.floor((cents * Math.round(percent * 1000) + 50_000) / 100_000);
}

/** Each percentage rounds on its own, as mall statements do. */
export function boothFee(
  priceCents: number,
  booth: { commissionPct: number; cardFeePct: number },
  paidByCard: boolean,
): number {
  const cardFee = paidByCard ? percentOf(priceCents, booth.cardFeePct) : 0;
  return Math.min(priceCents, percentOf(priceCents, booth.commissionPct) + cardFee);
}

/**
 * Shares a total in proportion to the weights, exact to the cent. Leftover cents go to the largest
 * remainders, earliest first. At least one weight must be above zero.
 */
export function splitCents(totalCents: number, weights: readonly number[]): number[] {
  // A total times a weight can pass 2^53.
  const allWeight = BigInt(weights.reduce((sum, weight) => sum + weight, 0));
  const shares = weights.map((weight, index) => {
    const product = BigInt(totalCents) * BigInt(weight);
    return { index, cents: Number(product / allWeight), remainder: Number(product % allWeight) };
  });
  const leftover = shares.reduce((left, share) => left - share.cents, totalCents);
  const neediest = [...shares].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const share of neediest.slice(0, leftover)) share.cents += 1;
  return shares.map((share) => share.cents);
}
