/**
 * A workbook holds 10% as 0.1, and the reader gives no cell's format. This finds the cells that are shown
 * as percentages, so that they read as they would in the same sheet saved as CSV.
 */
import type { Sheet } from './table';

/** A part of the workbook by its path, or '' if there is none. */
export type ReadPart = (path: string) => Promise<string>;

const builtInPercentFormats = ['9', '10'];

function* tagsNamed(name: string, xml: string): Generator<string> {
  for (const [tag] of xml.matchAll(new RegExp(`<(?:\\w+:)?${name}\\s[^<>]*`, 'g'))) yield tag;
}

const attributeNamed = (name: string) => {
  const pattern = new RegExp(`[\\s:]${name}=(?:"([^"]*)"|'([^']*)')`);
  return (tag: string) => pattern.exec(tag)?.slice(1).join('') ?? '';
};
const formatOf = attributeNamed('numFmtId');
const formatCodeOf = attributeNamed('formatCode');
const styleOf = attributeNamed('s');
const addressOf = attributeNamed('r');

/** A quoted or escaped sign is only printed, and does not scale the number. */
const scales = (formatCode: string) => formatCode.replace(/&quot;.*?&quot;|".*?"|[\\_*]./g, '').includes('%');

function percentStylesIn(styles: string): Set<string> {
  // What follows the cells' own styles is for conditional formatting, which may reuse a format's id.
  const [before = '', ofCells = ''] = styles.split(/<\/?(?:\w+:)?cellXfs\b/, 2);
  const custom = [...tagsNamed('numFmt', before)].filter((tag) => scales(formatCodeOf(tag)));
  const formats = new Set([...builtInPercentFormats, ...custom.map(formatOf)]);
  return new Set(
    [...tagsNamed('xf', ofCells)].flatMap((tag, style) => (formats.has(formatOf(tag)) ? String(style) : [])),
  );
}

/** In the order of the workbook's tabs. */
async function sheetPaths(readPart: ReadPart): Promise<string[]> {
  const [idOf, targetOf, relationOf] = [attributeNamed('Id'), attributeNamed('Target'), attributeNamed('id')];
  const relations = [...tagsNamed('Relationship', await readPart('xl/_rels/workbook.xml.rels'))];
  const paths = new Map(relations.map((tag) => [idOf(tag), targetOf(tag).replace(/^(?:\/xl\/)?/, 'xl/')]));
  return [...tagsNamed('sheet', await readPart('xl/workbook.xml'))].map(
    (tag) => paths.get(relationOf(tag)) ?? '',
  );
}

function showAsPercent({ rows }: Sheet, address: string): void {
  const [, letters = '', digits] = /^([A-Z]+)(\d+)$/.exec(address) ?? [];
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;
  const row = rows[Number(digits) - 1];
  const cell = row?.[column];
  if (row && typeof cell === 'number') row[column] = `${Number((cell * 100).toPrecision(15))}%`;
}

/** Turns each such cell of the sheets into its text. */
export async function showPercentages(sheets: readonly Sheet[], readPart: ReadPart): Promise<void> {
  const percentStyles = percentStylesIn(await readPart('xl/styles.xml'));
  if (percentStyles.size === 0) return;
  const paths = await sheetPaths(readPart);
  for (const [index, sheet] of sheets.entries()) {
    for (const tag of tagsNamed('c', await readPart(paths[index] ?? ''))) {
      if (percentStyles.has(styleOf(tag))) showAsPercent(sheet, addressOf(tag));
    }
  }
}
