import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { countOf } from '@booth/core/countOf';
import { RunningTotal } from './RunningTotal';
import { useSaveStatement } from './useSaveStatement';
import type { Statement } from './useStatement';

export function StatementFooter({ statement }: { statement: Statement }) {
  const { isSaving, saveAll } = useSaveStatement(statement);
  const count = statement.lines.length + (statement.isTypingNextLine ? 1 : 0);
  return (
    <>
      <RunningTotal statement={statement} />
      {statement.correctedIndex >= 0 ? (
        <Columns>
          <Button label="Cancel" variant="outline" onPress={statement.cancelCorrection} />
          <Button label="Update line" onPress={statement.commit} />
        </Columns>
      ) : (
        <Columns>
          <Button
            label={count === 0 ? 'Save sales' : `Save ${countOf(count, 'sale')}`}
            variant="outline"
            disabled={count === 0}
            busy={isSaving}
            onPress={saveAll}
          />
          <Button label="Add line" icon="add" disabled={isSaving} onPress={statement.commit} />
        </Columns>
      )}
    </>
  );
}
