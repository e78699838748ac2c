import type { Font } from 'fontkit';

/** One grapheme. Its width is at a type size of 1, before joining and kerning. */
export interface Letter {
  text: string;
  font: Font;
  width: number;
}

/** Chinese and Japanese have no spaces, and may break after any letter. */
const BREAKS_AFTER = /[ /\-–—\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]/u;

const NEVER_STARTS_A_LINE = /[ ,.!?、。，！？ー\p{Pe}]/u;

export function widthOf(parts: { width: number }[]): number {
  return parts.reduce((sum, part) => sum + part.width, 0);
}

function countThatFit(letters: Letter[], width: number): number {
  let used = 0;
  const firstOver = letters.findIndex((letter) => (used += letter.width) > width && letter.text !== ' ');
  return firstOver === -1 ? letters.length : Math.max(firstOver, 1);
}

function withoutEndSpace(letters: Letter[]): Letter[] {
  return letters.at(-1)?.text === ' ' ? letters.slice(0, -1) : letters;
}

function lastBreakWithin(letters: Letter[], count: number): number {
  const last = letters
    .slice(0, count)
    .findLastIndex(
      ({ text }, index) =>
        BREAKS_AFTER.test(text) && !NEVER_STARTS_A_LINE.test(letters[index + 1]?.text ?? ''),
    );
  return last === -1 ? count : last + 1;
}

/** Breaks between words where it can, and inside a word that is longer than a line. */
export function breakIntoLines(letters: Letter[], width: number): Letter[][] {
  const lines: Letter[][] = [];
  for (let rest = letters; rest.length > 0;) {
    const fitting = countThatFit(rest, width);
    const length = fitting < rest.length ? lastBreakWithin(rest, fitting) : fitting;
    lines.push(withoutEndSpace(rest.slice(0, length)));
    rest = rest.slice(length);
  }
  return lines;
}

export function endWith(ellipsis: Letter, line: Letter[], width: number): Letter[] {
  return [...withoutEndSpace(line.slice(0, countThatFit(line, width - ellipsis.width))), ellipsis];
}
