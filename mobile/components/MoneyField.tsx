import { TextField, type TextFieldProps } from './TextField';

/** Holds the amount as typed, so that a slip is reported beside the field and never rewritten. */
export function MoneyField(props: TextFieldProps) {
  return <TextField inputMode="decimal" autoComplete="off" selectTextOnFocus {...props} />;
}
