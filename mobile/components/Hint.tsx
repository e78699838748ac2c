import { Text } from './Text';

/** The small print beneath a title or figure. Takes no room when there is none. */
export function Hint({ text }: { text: string | undefined }) {
  return text ? (
    <Text variant="hint" color="muted">
      {text}
    </Text>
  ) : null;
}
