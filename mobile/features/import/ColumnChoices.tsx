import { useState } from 'react';
import { View } from 'react-native';
import { fieldsFor, importFieldLabels, type ImportField, type ImportKind } from '@booth/core/imports/fields';
import type { ImportColumn } from '@booth/core/imports/wire';
import { OptionRow } from '@/components/OptionRow';
import { Row } from '@/components/Row';
import { FoldingSection } from '@/components/SectionCard';
import { Sheet } from '@/components/Sheet';

interface ColumnChoicesProps {
  columns: readonly ImportColumn[];
  kind: ImportKind;
  onChange: (position: number, field: ImportField | null) => void;
}

const labelOf = (field: ImportField | null) => (field ? importFieldLabels[field] : 'Not imported');

export function ColumnChoices({ columns, kind, onChange }: ColumnChoicesProps) {
  const [editing, setEditing] = useState<number | null>(null);
  const edited = editing === null ? undefined : columns[editing];
  const filled = columns
    .map((column, position) => ({ ...column, position }))
    .filter(({ field, example }) => field || example);
  const unused = filled.filter(({ field }) => !field);
  const summary =
    unused.length === 0
      ? `All ${filled.length} are used. Open to change one.`
      : `Not imported: ${unused
          .slice(0, 4)
          .map(({ header }) => header)
          .join(', ')}${unused.length > 4 ? ` and ${unused.length - 4} more` : ''}`;

  return (
    <FoldingSection title="Columns" tone="purple" summary={summary}>
      <View>
        {[...filled.filter(({ field }) => field), ...unused].map(({ header, field, example, position }) => (
          <Row
            key={position}
            icon={field ? 'checkmark' : 'remove'}
            tone={field ? 'green' : 'slate'}
            title={`${header}: ${labelOf(field)}`}
            hint={example || 'Empty'}
            onPress={() => setEditing(position)}
          />
        ))}
      </View>
      {edited && editing !== null && (
        <Sheet title={`What is in “${edited.header}”?`} onClose={() => setEditing(null)}>
          <View role="radiogroup" aria-label={edited.header}>
            {[null, ...fieldsFor(kind)].map((field) => (
              <OptionRow
                key={field}
                title={labelOf(field)}
                selected={field === edited.field}
                onPress={() => {
                  setEditing(null);
                  onChange(editing, field);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </FoldingSection>
  );
}
