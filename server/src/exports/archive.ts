import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Day } from '@booth/core/calendar';
import { byteOrderMark, csvLines, type CsvCell } from '@booth/core/exports/csv';
import { exportKinds, exportRows, photoFileOf } from '@booth/core/exports/tables';
import { photoIdOf, photoUrlsOf } from '@booth/core/photos';
import type { RowsByKind } from '@booth/core/records';
import { ZipFile } from 'yazl';
import { chunksOf } from '../db/chunks';
import type { PhotoStore } from '../photos/photoStore';

async function* csvParts(rows: Iterable<CsvCell[]>) {
  yield byteOrderMark;
  for (const part of chunksOf(rows)) {
    await letOthersRun();
    yield csvLines(part);
  }
}

function* jsonLines(books: RowsByKind) {
  for (const [kind, rows] of Object.entries(books)) {
    for (const part of chunksOf<object>(rows))
      yield part.map((row) => `${JSON.stringify({ record: kind, ...row })}\n`).join('');
  }
}

/** Resolves once the archive has taken the whole file, which it does only as fast as it is downloaded. */
const addWhenRead = (zip: ZipFile, name: string, parts: Iterable<unknown> | AsyncIterable<unknown>) =>
  new Promise<void>((resolve, reject) => {
    const stream = Readable.from(parts, { objectMode: false }).on('end', resolve).on('error', reject);
    zip.addReadStream(stream, name, { compress: !name.endsWith('.jpg') });
  });

async function fill(zip: ZipFile, books: RowsByKind, photos: PhotoStore, today: Day) {
  for (const kind of exportKinds)
    await addWhenRead(zip, `${kind}.csv`, csvParts(exportRows(kind, books, today)));
  await addWhenRead(zip, 'records.jsonl', jsonLines(books));
  for (const photoUrl of new Set(books.items.flatMap(photoUrlsOf))) {
    // Missing while it still waits on a phone.
    const jpeg = await photos.get(photoIdOf(photoUrl), 'full');
    if (jpeg) await addWhenRead(zip, photoFileOf(photoUrl), [jpeg]);
  }
  zip.end();
}

/** The three spreadsheets, every record in full, and every photo. It holds one photo in memory at a time. */
export function archiveOf(books: RowsByKind, photos: PhotoStore, today: Day): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const fail = (error: Error) => output.destroy(error);
  zip.on('error', fail);
  fill(zip, books, photos, today).catch(fail);
  return output;
}
