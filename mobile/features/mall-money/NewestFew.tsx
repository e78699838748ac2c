import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

interface NewestFewProps<Entry> {
  /** Newest first. */
  entries: readonly Entry[];
  whenEmpty: string;
  moreLabel: string;
  children: (entry: Entry) => ReactNode;
}

const firstShown = 3;
const addedByTap = 12;

export function NewestFew<Entry>({ entries, whenEmpty, moreLabel, children }: NewestFewProps<Entry>) {
  const [count, setCount] = useState(firstShown);
  if (entries.length === 0) return <Text color="muted">{whenEmpty}</Text>;
  return (
    <>
      {entries.slice(0, count).map((entry) => children(entry))}
      {entries.length > count && (
        <Button label={moreLabel} variant="plain" size="small" onPress={() => setCount(count + addedByTap)} />
      )}
    </>
  );
}
