import { currencySymbols } from '@booth/core/money';
import { useCurrency } from '@/hooks/useCurrency';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the amount as typed, so that a slip is reported beside the field and never rewritten. */
export function MoneyField(props: TextFieldProps) {
  const symbol = (
    <Text color="muted" aria-hidden>
      {currencySymbols[useCurrency()]}
    </Text>
  );
  return <TextField inputMode="decimal" autoComplete="off" selectTextOnFocus leading={symbol} {...props} />;
}
