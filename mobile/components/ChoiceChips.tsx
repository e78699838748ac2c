import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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

function chipsOf<Value>({ options, value: chosen, onChange }: ChoiceProps<Value>) {
  return options.map(({ value, ...look }) => (
    <Chip
      key={String(value)}
      {...look}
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
        {chipsOf(props)}
      </Inline>
    </Field>
  );
}

/** One of several, as a filter: a single scrolling line. It expects a parent padded by the gutter, and runs under it. */
export function ChipRow<Value>(props: ChoiceProps<Value>) {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [chipEnds, setChipEnds] = useState<Record<number, number>>({});
  const chosenEnd = chipEnds[props.options.findIndex(({ value }) => value === props.value)];

  useEffect(() => {
    if (width && chosenEnd) scroller.current?.scrollTo({ x: Math.max(0, chosenEnd + nextChipPeek - width) });
  }, [width, chosenEnd]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={props.label} style={styles.row}>
        {chipsOf(props).map((chip, index) => (
          <View
            key={chip.key}
            onLayout={({ nativeEvent: { layout } }) =>
              setChipEnds((ends) => ({ ...ends, [index]: layout.x + layout.width }))
            }
          >
            {chip}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.gutter },
});
