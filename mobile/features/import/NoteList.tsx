import { useState } from 'react';
import { View } from 'react-native';
import { groupThousands } from '@booth/core/money';
import { Button } from '@/components/Button';
import { FoldingSection } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/colors';

interface NoteListProps {
  title: string;
  tone: Tone;
  notes: readonly { row?: number; title: string; reason: string }[];
  startsOpen?: boolean;
}

const shownAtFirst = 10;
const shownPerStep = 100;

/** Rows or records, each with the reason it is named. Nothing is drawn when there are none. */
export function NoteList({ title, tone, notes, startsOpen }: NoteListProps) {
  const [shown, setShown] = useState(shownAtFirst);
  if (notes.length === 0) return null;
  return (
    <FoldingSection
      title={`${title} (${groupThousands(notes.length)})`}
      tone={tone}
      summary={notes[0]?.reason}
      reveal={startsOpen}
    >
      {notes.slice(0, shown).map((note, position) => (
        <View key={position}>
          <Text variant="label">
            {[note.row && `Row ${note.row}`, note.title].filter(Boolean).join(': ')}
          </Text>
          <Text variant="hint" color="muted">
            {note.reason}
          </Text>
        </View>
      ))}
      {notes.length > shown && (
        <Button
          label="Show more"
          spokenLabel={`Show more: ${title}`}
          variant="plain"
          size="small"
          onPress={() => setShown(shown + shownPerStep)}
        />
      )}
    </FoldingSection>
  );
}
