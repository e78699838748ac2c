import type { ImportResult, UndoResult } from '@booth/core/imports/wire';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Heading } from '@/components/Heading';
import { IconDisc } from '@/components/IconDisc';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { NoteList } from './NoteList';
import { RowNotes, Totals } from './PreviewParts';
import type { Undoable } from './useUndoImport';
import { itemsAndSales } from './wording';

interface ImportedProps {
  result: ImportResult;
  isUndoing: boolean;
  onUndo: (imported: Undoable) => void;
  onAnother: () => void;
}

export function Imported({ result, isUndoing, onUndo, onAnother }: ImportedProps) {
  const { importId, totals } = result;
  return (
    <>
      <Card>
        <Stack style={{ alignItems: 'center' }}>
          <IconDisc icon="checkmark" tone="green" size={64} />
          <Heading variant="title" align="center" aria-live="polite">
            Imported {itemsAndSales(totals)}
          </Heading>
        </Stack>
        <Totals totals={totals} />
        <Button label="Import another file" variant="outline" disabled={isUndoing} onPress={onAnother} />
        {importId && (
          <Button
            label="Undo this import"
            variant="plainDanger"
            busy={isUndoing}
            onPress={() => onUndo({ id: importId, ...totals })}
          />
        )}
      </Card>
      <RowNotes preview={result} />
    </>
  );
}

export function Undone({ result }: { result: UndoResult }) {
  return (
    <>
      <Notice tone="green" title="Import undone" message={`Deleted ${itemsAndSales(result)}.`} />
      <NoteList title="Kept" tone="amber" notes={result.kept} startsOpen />
    </>
  );
}
