/**
 * Finds a font for each letter of a title, opening font files only as letters call for them.
 * DejaVu covers Latin, Greek, Cyrillic, Arabic, Hebrew, Armenian, Georgian and most symbols. The Noto families
 * come in slices of a few hundred letters, so a Chinese title opens a few small files, not one of 10 MB.
 */
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { memoize } from '@booth/core/memoize';
import { create, type Font } from 'fontkit';

export type Weight = 'regular' | 'bold';

const MAIN_FONTS: Record<Weight, string> = {
  regular: 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf',
  bold: 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf',
};

/** In order of preference. Chinese and Japanese share letters, and each has some that the other lacks. */
const NOTO_FAMILIES = [
  { name: 'noto-emoji', writes: /[\p{Extended_Pictographic}\p{Regional_Indicator}\u20e3]/u },
  { name: 'noto-sans-thai', writes: /\p{scx=Thai}/u },
  { name: 'noto-sans-devanagari', writes: /\p{scx=Devanagari}/u },
  {
    name: 'noto-sans-jp',
    writes: /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{P}\p{S}\p{N}\uff00-\uffef]/u,
  },
  { name: 'noto-sans-sc', writes: /[\p{scx=Han}\p{scx=Bopomofo}]/u },
  { name: 'noto-sans-kr', writes: /[\p{scx=Hangul}\p{scx=Han}]/u },
];
const NOTO_WEIGHT = 450;

const DRAWN_AS_EMOJI = /[\p{Emoji_Presentation}\ufe0f]/u;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

interface Slice {
  file: string;
  ranges: { from: number; to: number }[];
}

const { resolve } = createRequire(import.meta.url);

function readSlices(family: string): Slice[] {
  const folder = `@fontsource-variable/${family}`;
  const index = JSON.parse(readFileSync(resolve(`${folder}/unicode.json`), 'utf8')) as Record<string, string>;
  return Object.entries(index).map(([slice, ranges]) => ({
    file: `${folder}/files/${family}-${slice.replace(/[[\]]/g, '')}-wght-normal.woff2`,
    ranges: ranges.split(',').map((range) => {
      const [from = 0, to = from] = range
        .replace('U+', '')
        .split('-')
        .map((hex) => parseInt(hex, 16));
      return { from, to };
    }),
  }));
}

function openFont(file: string): Font {
  const font = create(readFileSync(resolve(file))) as Font;
  return 'wght' in font.variationAxes ? font.getVariation({ wght: NOTO_WEIGHT }) : font;
}

/** One shelf serves one document, so the memory that fonts take is given back afterwards. */
export class FontShelf {
  private readonly open = memoize(openFont);
  private readonly slicesOf = memoize(readSlices);

  /** `letter` is one grapheme, with its accents. Undefined when no font can draw all of it. */
  fontFor(letter: string, weight: Weight): Font | undefined {
    const codePoints = Array.from(letter.replace(INVISIBLE, ''), (part) => part.codePointAt(0) ?? 0);
    for (const file of this.candidates(letter, codePoints, weight)) {
      const font = this.open(file);
      if (codePoints.every((codePoint) => font.hasGlyphForCodePoint(codePoint))) return font;
    }
    return undefined;
  }

  private *candidates(letter: string, codePoints: number[], weight: Weight): Generator<string> {
    if (!DRAWN_AS_EMOJI.test(letter)) yield MAIN_FONTS[weight];
    for (const family of NOTO_FAMILIES.filter(({ writes }) => writes.test(letter))) {
      for (const { file, ranges } of this.slicesOf(family.name)) {
        if (codePoints.every((point) => ranges.some(({ from, to }) => from <= point && point <= to)))
          yield file;
      }
    }
    yield MAIN_FONTS.regular;
  }
}
