import { DayInput } from '@/lib/device/DayInput';
import { inputType } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { useState } from 'react';
import { View } from 'react-native';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';

interface DayFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, or null while no day is chosen. */
  value: string | null;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
}

/** Give it the full width: on iOS a whole calendar opens inside it. */
export function DayField({ label, hint, error, ...input }: DayFieldProps) {
  const box = useFieldBoxStyles();
  const [focused, setFocused] = useState(false);
  const { colors, scheme } = useTheme();
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[box.box, focused && box.focused, Boolean(error) && box.invalid]}
      >
        <DayInput label={label} scheme={scheme} textStyle={{ ...inputType, color: colors.text }} {...input} />
      </View>
    </Field>
  );
}
