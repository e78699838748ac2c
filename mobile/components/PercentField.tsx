import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

export function PercentField(props: TextFieldProps) {
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      selectTextOnFocus
      trailing={<Text color="muted">%</Text>}
      {...props}
    />
  );
}
