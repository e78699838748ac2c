import { useEffect, useRef, type Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/constants/layout';
import { Chip, type Choice } from './Chip';
import { Field, type FieldProps } from './Field';
import { Inline } from './Stack';

const nextChipPeek = 56;

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

function Chips<Value>({
  options,
  value: chosen,
  onChange,
  chosenRef,
}: ChoiceProps<Value> & { chosenRef?: Ref<View> }) {
  return options.map(({ value, ...look }) => (
    <Chip
      key={String(value)}
      {...look}
      ref={value === chosen ? chosenRef : undefined}
      role="radio"
      selected={value === chosen}
      onPress={() => onChange(value)}
    />
  ));
}

/** One of several, as a form field: labelled, and wrapping onto more lines. */
export function ChoiceChips<Value>(props: ChoiceProps<Value> & FieldProps) {
  return (
    <Field label={props.label} hint={props.hint} error={props.error}>
      <Inline role="radiogroup" aria-label={props.label}>
        <Chips {...props} />
      </Inline>
    </Field>
  );
}

/** One of several, as a filter: a single scrolling line. It expects a parent padded by the gutter, and runs under it. */
export function ChipRow<Value>(props: ChoiceProps<Value>) {
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const chosen = useRef<View>(null);
  const { width: windowWidth } = useWindowDimensions();

  useEffect(() => {
    if (!row.current) return;
    chosen.current?.measureLayout(row.current, (left, _top, width) =>
      scroller.current?.scrollTo({ x: Math.max(0, left + width + nextChipPeek - windowWidth) }),
    );
  }, [props.value, windowWidth]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View ref={row} role="radiogroup" aria-label={props.label} style={styles.row}>
        <Chips {...props} chosenRef={chosen} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.gutter },
});
