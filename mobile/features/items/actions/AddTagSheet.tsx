import { noTags, tagsOf } from '@booth/core/inventory/tags';
import { nameItems } from '@booth/core/inventory/words';
import { limits } from '@booth/core/limits';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TagInput } from '../TagInput';
import type { ActionSheetProps } from './ActionMenu';

export function AddTagSheet({ items, changes, onClose }: ActionSheetProps) {
  const [typed, setTyped] = useState(noTags);
  const [error, setError] = useState<string>();

  function add() {
    const tags = tagsOf(typed);
    if (tags.length === 0) return setError('Type a tag, or pick one.');
    if (tags.some((tag) => tag.length > limits.tagLength)) {
      return setError(`Keep a tag to ${limits.tagLength} characters or fewer.`);
    }
    onClose();
    void changes.tag(tags);
  }

  return (
    <Sheet
      title="Add a tag"
      onClose={onClose}
      footer={<Button label={`Tag ${nameItems(items)}`} onPress={add} />}
    >
      <TagInput
        value={typed}
        error={error}
        onChange={(next) => {
          setTyped(next);
          setError(undefined);
        }}
      />
    </Sheet>
  );
}
