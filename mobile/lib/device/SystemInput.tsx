import type { TextInput } from 'react-native';

export { TextInput as SystemInput } from 'react-native';

export function selectText(input: TextInput, length: number): void {
  // A frame later, since Android can run a view's command before it has been given its new text.
  requestAnimationFrame(() => input.setSelection(0, length));
}
