import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface StepperProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

export function Stepper({ label, hint, error, value, onChange, min = 1, max = 9999 }: StepperProps) {
  // Kept apart from the value, so that the field can be empty on the way to another number.
  const [typing, setTyping] = useState<string | null>(null);

  function type(text: string) {
    const digits = text.replace(/\D/g, '');
    setTyping(Number(digits) > max ? null : digits);
    if (digits !== '') onChange(Math.min(max, Math.max(min, Number(digits))));
  }

  function step(by: number) {
    setTyping(null);
    onChange(value + by);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <InputBox
        label={label}
        invalid={Boolean(error)}
        value={typing ?? String(value)}
        onChangeText={type}
        onBlur={() => setTyping(null)}
        inputMode="numeric"
        selectTextOnFocus
        style={styles.input}
        boxStyle={styles.box}
        leading={
          <IconButton icon="remove" label="One fewer" disabled={value <= min} onPress={() => step(-1)} />
        }
        trailing={<IconButton icon="add" label="One more" disabled={value >= max} onPress={() => step(1)} />}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { maxWidth: 200, gap: 0, paddingHorizontal: 2 },
  input: { textAlign: 'center' },
});
