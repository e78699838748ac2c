import type { PairingCode } from '@booth/core/mall/wire';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { FormSheet, type DeskSheetProps } from './FormSheet';
import { useMallForm } from './useMallForm';

export function PairingCodeSheet({ desk, onClose }: DeskSheetProps) {
  const [made, setMade] = useState<PairingCode>();
  const form = useMallForm(
    { boothIds: [] as string[] },
    (values) => desk.api.makePairingCode(values),
    setMade,
  );
  const { value: chosen, error, onChange } = form.choice('boothIds');

  if (made) {
    const names = desk.booths.filter(({ id }) => made.boothIds.includes(id)).map(({ name }) => name);
    return (
      <Sheet title="Pairing code" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
        <Text variant="hero" color="primary" align="center" selectable>
          {made.code.slice(0, 4)}-{made.code.slice(4)}
        </Text>
        <Text color="secondary">
          Give this to the vendor of {names.join(', ')} now, as it is not shown again. It works once, within
          seven days.
        </Text>
      </Sheet>
    );
  }

  return (
    <FormSheet title="Pairing code" submitLabel="Make code" form={form} onClose={onClose}>
      <Field
        label="Booths for one vendor"
        hint="A booth that has had a vendor pairs only with that same account."
        error={error}
      >
        <Inline>
          {desk.booths
            .filter(({ archived }) => !archived)
            .map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                selected={chosen.includes(id)}
                onPress={() =>
                  onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id])
                }
              />
            ))}
        </Inline>
      </Field>
    </FormSheet>
  );
}
