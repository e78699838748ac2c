import { useEffect, useEffectEvent, useState } from 'react';
import { dayOf } from '@booth/core/calendar';
import type { PastImport } from '@booth/core/imports/wire';
import { formatDay } from '@booth/core/localTime';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { SectionCard } from '@/components/SectionCard';
import { useHttp } from '@/hooks/useHttp';
import { listImports } from '@/services/imports';
import { itemsAndSales } from './wording';

interface PastImportsProps {
  undoingId: string | null;
  onUndo: (imported: PastImport) => void;
}

/** Drawn only when there are some. Undoing needs a connection, so without one there is nothing to offer. */
export function PastImports({ undoingId, onUndo }: PastImportsProps) {
  const http = useHttp();
  const [imports, setImports] = useState<PastImport[]>([]);
  const load = useEffectEvent(() =>
    listImports(http).then((reply) => reply.ok && setImports(reply.data.imports)),
  );
  useEffect(() => {
    if (undoingId === null) void load();
  }, [undoingId]);

  if (imports.length === 0) return null;
  return (
    <SectionCard title="Earlier imports" tone="slate">
      {imports.map((past) => (
        <Row
          key={past.id}
          title={past.fileName}
          hint={`${formatDay(dayOf(past.importedAt))} · ${itemsAndSales(past)}`}
          trailing={
            <Button
              label="Undo"
              spokenLabel={`Undo ${past.fileName}`}
              variant="plainDanger"
              size="small"
              busy={undoingId === past.id}
              disabled={undoingId !== null}
              onPress={() => onUndo(past)}
            />
          }
        />
      ))}
    </SectionCard>
  );
}
