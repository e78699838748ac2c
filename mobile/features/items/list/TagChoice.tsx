import { suggestTags, tagsInUse } from '@booth/core/inventory/tags';
import type { Item } from '@booth/core/records';
import { useState } from 'react';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { SearchField } from '@/components/SearchField';
import { Inline } from '@/components/Stack';

const tagsShown = 12;

interface TagChoiceProps {
  items: readonly Item[];
  value: string | null;
  onChange: (tag: string | null) => void;
}

/** The most used tags among the items, and a search for the rest. */
export function TagChoice({ items, value, onChange }: TagChoiceProps) {
  const [typing, setTyping] = useState('');
  const inUse = tagsInUse(items);
  const offered = suggestTags(inUse, { chosen: [], typing }).slice(0, tagsShown);
  const isChosen = (tag: string) => tag.toLowerCase() === value?.toLowerCase();
  if (inUse.length === 0 && value === null) return null;
  return (
    <Field label="Tag">
      {inUse.length > tagsShown && <SearchField label="Find a tag" value={typing} onChangeText={setTyping} />}
      <Inline>
        {value !== null && !offered.some(({ tag }) => isChosen(tag)) && (
          <Chip role="checkbox" label={value} selected onPress={() => onChange(null)} />
        )}
        {offered.map(({ tag, count }) => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            count={count}
            selected={isChosen(tag)}
            onPress={() => onChange(isChosen(tag) ? null : tag)}
          />
        ))}
      </Inline>
    </Field>
  );
}
