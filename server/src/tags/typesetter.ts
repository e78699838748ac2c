import { memoize } from '@booth/core/memoize';
import { FontShelf, type Weight } from './fontShelf';
import { breakIntoLines, endWith, widthOf, type Letter } from './lineBreaks';
import { directionOf, visualRuns, type Direction } from './visualRuns';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

type Alignment = 'left' | 'center' | 'right';

export interface LineStyle {
  size: number;
  weight?: Weight;
  align?: Alignment;
}

const LINE_HEIGHT = 1.14;
/** From the middle of a line down to its baseline, as a share of the type size. */
const BASELINE_DROP = 0.33;
const SPARE_ROOM_BEFORE: Record<Alignment, number> = { left: 0, center: 0.5, right: 1 };
/** Direction marks and the like. Joiners stay, because emoji and Persian are spelt with them. */
const UNPRINTED = /(?![\u200c\u200d\u{e0020}-\u{e007f}])\p{Cf}/gu;

/** Draws a vendor's words inside a box, in any script. A letter that no font has is left out, never boxed. */
export class Typesetter {
  private readonly shelf = new FontShelf();
  private readonly segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });
  private readonly measured = {
    regular: memoize((text: string) => this.measure(text, 'regular')),
    bold: memoize((text: string) => this.measure(text, 'bold')),
  };
  private readonly graphemesOf = memoize((text: string) => {
    const tidy = text
      .normalize('NFC')
      .replace(UNPRINTED, '')
      .replace(/[\s\p{Cc}]+/gu, ' ');
    return Array.from(this.segmenter.segment(tidy.trim()), ({ segment }) => segment);
  });

  constructor(private readonly document: PDFKit.PDFDocument) {}

  canPrint(text: string): boolean {
    return this.graphemesOf(text).every((grapheme) => this.measured.regular(grapheme));
  }

  /** Draws all of `text` on one line, smaller if it must be, and returns the width taken. */
  line(text: string, box: Box, style: LineStyle): number {
    return this.draw(this.lettersOf(text, style.weight), directionOf(text), box, style);
  }

  /** Wraps `text` at the first of `sizes` that holds it. At the last size, what is left over becomes "…". */
  paragraph(text: string, box: Box, sizes: readonly number[], align?: Alignment): void {
    const letters = this.lettersOf(text);
    const direction = directionOf(text);
    const linesAt = (size: number) => Math.max(1, Math.floor(box.height / (size * LINE_HEIGHT)));
    const size =
      sizes.find((tried) => breakIntoLines(letters, box.width / tried).length <= linesAt(tried)) ??
      Math.min(...sizes);

    const wrapped = breakIntoLines(letters, box.width / size);
    const shown = wrapped.slice(0, linesAt(size));
    const height = size * LINE_HEIGHT;
    const top = box.y + (box.height - shown.length * height) / 2;
    const ellipsis = this.measured.regular('…');
    shown.forEach((line, index) => {
      const isCut = ellipsis && index === shown.length - 1 && wrapped.length > shown.length;
      const drawn = isCut ? endWith(ellipsis, line, box.width / size) : line;
      const style = { size, align: align ?? (direction === 'rtl' ? 'right' : 'left') };
      this.draw(drawn, direction, { ...box, y: top + index * height, height }, style);
    });
  }

  private lettersOf(text: string, weight: Weight = 'regular'): Letter[] {
    return this.graphemesOf(text).flatMap((grapheme) => this.measured[weight](grapheme) ?? []);
  }

  private measure(text: string, weight: Weight): Letter | undefined {
    const font = this.shelf.fontFor(text, weight);
    return font && { text, font, width: this.use(font, 1).widthOfString(text) };
  }

  private use(font: Letter['font'], size: number): PDFKit.PDFDocument {
    // pdfkit takes an opened fontkit font, which its published types do not say yet.
    return this.document.font(font as unknown as Buffer, size);
  }

  private draw(letters: Letter[], direction: Direction, box: Box, style: LineStyle): number {
    const runs = visualRuns(letters, direction).map((run) => ({
      ...run,
      width: this.use(run.font, 1).widthOfString(run.text),
    }));
    const size = Math.min(style.size, box.width / widthOf(runs));
    const width = widthOf(runs) * size;
    const baseline = box.y + box.height / 2 + size * BASELINE_DROP;
    let x = box.x + (box.width - width) * SPARE_ROOM_BEFORE[style.align ?? 'left'];
    for (const run of runs) {
      this.use(run.font, size).text(run.text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
      x += run.width * size;
    }
    return width;
  }
}
