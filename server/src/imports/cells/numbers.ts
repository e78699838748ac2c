/** Numbers as sheets spell them. Which mark is the decimal one is decided for a whole column. */

export type DecimalMark = '.' | ',';

const currency =
  /(?:US|CA?|AU?|NZ|MX)?\$|[£€₹]|(?<![a-z])(?:USD|CAD|AUD|NZD|MXN|GBP|EUR|CHF|SEK|NOK|DKK|ZAR|INR|kr\.?|Rs\.?|R)(?![a-z])/gi;
const scientific = /^-?\d(?:\.\d+)?e[+-]\d\d?$/i;
const longestNumber = 40;

/** The digits and marks of a number, without its currency and sign. */
function bare(text: string): { digits: string; isNegative: boolean } | null {
  if (text.length > longestNumber) return null;
  if (/^\d+(?:\.\d+)?$/.test(text)) return { digits: text, isNegative: false };
  const signed = (scientific.test(text) ? String(Number(text)) : text.normalize('NFKC'))
    .replace(/\s*(?:each|ea\.?|\/ea|firm|obo)$/i, '')
    .replace(currency, '')
    .replace(/(?<=\d)[.,][-–]$/, '')
    .replace(/(?<=\d)[\s'’](?=\d{3}(?!\d))/g, '')
    .trim();
  const match = /^(?:\(\s*([\d.,]+)\s*\)|[-−–]\s*([\d.,]+)|([\d.,]+)[-−]|\+?\s*([\d.,]+))$/.exec(signed);
  const digits = match?.slice(1).join('');
  return digits && /\d/.test(digits) ? { digits, isNegative: match?.[4] === undefined } : null;
}

export const looksLikeNumber = (text: string): boolean => bare(text) !== null;

const spellings: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

export interface MarkEvidence {
  '.': number;
  ',': number;
  /** A cell such as 1.250, which reads either way. */
  doubtful?: string;
}

/** Counts the cells that can be read with only one of the marks. */
export function markEvidence(texts: Iterable<string>): MarkEvidence {
  const evidence: MarkEvidence = { '.': 0, ',': 0 };
  for (const text of texts) {
    const digits = bare(text)?.digits ?? '';
    const [fitsPoint, fitsComma] = [spellings['.'].test(digits), spellings[','].test(digits)];
    if (fitsPoint !== fitsComma) evidence[fitsPoint ? '.' : ',']++;
    else if (fitsPoint && /[.,]/.test(digits)) evidence.doubtful ??= text;
  }
  return evidence;
}

export const markShownBy = (evidence: MarkEvidence): DecimalMark | undefined =>
  evidence['.'] + evidence[','] === 0 ? undefined : evidence[','] > evidence['.'] ? ',' : '.';

export interface Hundredths {
  value: number;
  /** It had more than two decimals, and not just a binary fraction's noise. */
  isRounded: boolean;
}

/** A signed number in hundredths, so cents for an amount. Null if it is no number in this style. */
export function readHundredths(text: string, mark: DecimalMark): Hundredths | null {
  const number = bare(text);
  const match = number && spellings[mark].exec(number.digits);
  if (!number || !match) return null;
  const [, whole = '', fraction = ''] = match;
  const rest = fraction.slice(2);
  const size = Number(whole.replace(/\D/g, '') + fraction.slice(0, 2).padEnd(2, '0')) + Number(rest >= '5');
  if (!Number.isSafeInteger(size)) return null;
  return { value: number.isNegative && size > 0 ? -size : size, isRounded: !/^(?:0*$|0000|9999)/.test(rest) };
}
