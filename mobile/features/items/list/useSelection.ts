import { useState } from 'react';
import { useBoothScope } from '@/hooks/useBoothScope';
import { toggled } from '../toggled';

/** `ids` is null until the vendor starts selecting. A selection outlasts searches, but not a change of booth. */
export function useSelection() {
  const boothId = useBoothScope().selected?.id;
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const [lastBoothId, setLastBoothId] = useState(boothId);
  if (boothId !== lastBoothId) {
    setLastBoothId(boothId);
    setIds(null);
  }
  return {
    ids,
    select: (chosen: Iterable<string>) => setIds(new Set(chosen)),
    toggle: (id: string) => setIds((latest) => toggled(latest ?? new Set(), id)),
    stop: () => setIds(null),
  };
}
