import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/**
 * react-native-web selects a field's text on a timer. On a busy page a quick first key comes before that, and the
 * second then replaces it, so that 15 is saved as 5. This selects at once.
 */
export function SystemInput({
  selectTextOnFocus,
  onFocus,
  ...rest
}: TextInputProps & { ref?: Ref<TextInput> }) {
  return (
    <TextInput
      {...rest}
      onFocus={(event) => {
        if (selectTextOnFocus && event.target instanceof HTMLInputElement) event.target.select();
        onFocus?.(event);
      }}
    />
  );
}

export function selectText(input: TextInput, length: number): void {
  if (input instanceof HTMLInputElement) input.setSelectionRange(0, length);
}
