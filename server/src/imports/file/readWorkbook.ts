import { text as readAll } from 'node:stream/consumers';
import { dayOf } from '@booth/core/calendar';
import { importLimits } from '@booth/core/imports/fields';
import readXlsxFile from 'read-excel-file/universal';
import { fromBufferPromise, type Entry } from 'yauzl';
import { showPercentages, type ReadPart } from './percentCells';
import {
  FileRefused,
  headerSearchRows,
  howToSave,
  tooManyColumns,
  tooManyRows,
  type Cell,
  type Sheet,
} from './table';

const mostParts = 10_000;

export const isZip = (bytes: Uint8Array): boolean => Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));

const tooLargeUnpacked = () =>
  new FileRefused(
    'over_limit',
    'A workbook can unpack to 200 MB. Save just the sheet you need as “CSV UTF-8”.',
  );

/** Counts the rows that hold a value. One that straddles two chunks may be missed, never counted twice. */
async function checkExtent(xml: AsyncIterable<Buffer>): Promise<void> {
  let rows = 0;
  for await (const chunk of xml) {
    const text = chunk.toString('latin1');
    // One stray value far to the right would widen every row.
    if (/<c r="[A-Z]{3}\d[^<>/]*><(?:v|is|f)\b/.test(text)) throw tooManyColumns();
    const endedRows = text.split('</row>').slice(0, -1);
    rows += endedRows.filter((row) => row.includes('</v>') || row.includes('</is>')).length;
    if (rows > importLimits.rows + headerSearchRows) throw tooManyRows();
  }
}

/** The reader unpacks everything at once, so sizes are proved first. yauzl stops at a part that lies about its own. */
async function openChecked(bytes: Uint8Array): Promise<ReadPart> {
  const zip = await fromBufferPromise(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  if (zip.entryCount > mostParts) throw tooLargeUnpacked();
  const parts = new Map<string, Entry>();
  let unpackedBytes = 0;
  for await (const part of zip.eachEntry()) {
    unpackedBytes += part.uncompressedSize;
    if (unpackedBytes > importLimits.unpackedBytes) throw tooLargeUnpacked();
    await checkExtent(await zip.openReadStreamPromise(part));
    parts.set(part.fileName, part);
  }
  return async (path) => {
    const part = parts.get(path);
    return part ? readAll(await zip.openReadStreamPromise(part)) : '';
  };
}

function cellOf(value: unknown): Cell {
  if (typeof value === 'string' || typeof value === 'number') return value;
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '#DATE' : dayOf(value.toISOString());
  return value === null ? '' : String(value);
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const readPart = await openChecked(bytes);
    const found = await readXlsxFile(new Uint8Array(bytes).buffer);
    const sheets = found.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(cellOf)),
    }));
    await showPercentages(sheets, readPart);
    return sheets;
  } catch (error) {
    if (error instanceof FileRefused) throw error;
    throw new FileRefused(
      'unreadable_file',
      `This file is damaged, or is not an Excel workbook. ${howToSave}`,
    );
  }
}
