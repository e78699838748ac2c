import type { CsvCell } from '@booth/core/exports/csv';
import { showToast } from '@/components/Toast';
import { shareFile } from '@/lib/device/files';

/** Makes the file on the phone, so it needs no connection. */
export async function shareCsv(name: string, rows: () => readonly (readonly CsvCell[])[]): Promise<void> {
  try {
    // Loaded on use, which keeps the CSV library out of the start-up script.
    const { toCsv } = await import('@booth/core/exports/csv');
    await shareFile({ name, mimeType: 'text/csv', contents: toCsv(rows()) });
  } catch {
    showToast({ message: 'The file could not be saved. Free some space and try again.', tone: 'red' });
  }
}
