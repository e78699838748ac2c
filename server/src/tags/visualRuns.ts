/**
 * Puts a line into the order in which it is drawn, left to right.
 * fontkit joins and reverses a word of Arabic or Hebrew, but knows nothing of the words, numbers and brackets
 * around it. So each such word is a run of its own, and the Unicode bidirectional algorithm orders the runs.
 */
import createBidi from 'bidi-js';
import type { Font } from 'fontkit';
import type { Letter } from './lineBreaks';

export type Direction = 'ltr' | 'rtl';

export interface Run {
  text: string;
  font: Font;
}

const bidi = createBidi();
const RIGHT_TO_LEFT_SCRIPT = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Nko}]/u;
const RIGHT_TO_LEFT_LETTER = /^(?=\p{L})[\p{scx=Arabic}\p{sc=Hebrew}\p{sc=Nko}]/u;

export function directionOf(text: string): Direction {
  return RIGHT_TO_LEFT_LETTER.test(/\p{L}/u.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}

/** Letters share a run only when this gives the same answer for both, and that answer is not null. */
function flowOf(letter: string, level: number): string | null {
  if (RIGHT_TO_LEFT_LETTER.test(letter)) return `reversed at ${level}`;
  // Arabic digits read left to right, but fontkit would reverse them with the rest of their script.
  return level % 2 === 1 || RIGHT_TO_LEFT_SCRIPT.test(letter) ? null : `forward at ${level}`;
}

export function visualRuns(line: Letter[], direction: Direction): Run[] {
  // bidi-js reads UTF-16 units, so each letter stands in as one, and an emoji as a neutral symbol.
  const standIn = line.map(({ text }) => text.charAt(0).replace(/[\ud800-\udbff]/, '\ufffc')).join('');
  const embedding = bidi.getEmbeddingLevels(standIn, direction);
  const visualOrder = bidi.getReorderedIndices(standIn, embedding);

  const runs: (Run & { flow: string | null; position: number })[] = [];
  line.forEach(({ text, font }, index) => {
    const level = embedding.levels[index] ?? 0;
    const flow = flowOf(text, level);
    const shown = level % 2 === 1 ? (bidi.getMirroredCharacter(text) ?? text) : text;
    const last = runs.at(-1);
    if (flow !== null && last?.flow === flow && last.font === font) last.text += shown;
    else runs.push({ text: shown, font, flow, position: visualOrder.indexOf(index) });
  });
  return runs.sort((a, b) => a.position - b.position);
}
