import { formatDay, localDay, localNoon } from '@booth/core/localTime';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text, View } from 'react-native';

export interface DayInputProps {
  label: string;
  value: string | null;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
  scheme: 'light' | 'dark';
  textStyle: { fontFamily: string; fontSize: number; color: string };
}

/** Opens the system's date picker: a dialog on Android, and a calendar in place on iOS. */
export function DayInput({ label, value, onChange, min, max, scheme, textStyle }: DayInputProps) {
  const [calendarOpen, setCalendarOpen] = useState(false);
  const shown = value ? formatDay(value) : 'Choose a day';
  const picker = {
    mode: 'date' as const,
    value: value ? localNoon(value) : new Date(),
    minimumDate: min ? localNoon(min) : undefined,
    maximumDate: max ? localNoon(max) : undefined,
    onValueChange: (_event: unknown, picked: Date) => onChange(localDay(picked)),
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // The calendar starts on today, and reports only a move away from it.
    if (!value) picker.onValueChange(null, picker.value);
    setCalendarOpen(!calendarOpen);
  }

  return (
    <View style={styles.input}>
      <Pressable role="button" aria-label={label} aria-valuetext={shown} onPress={open} style={styles.day}>
        <Text style={textStyle}>{shown}</Text>
      </Pressable>
      {calendarOpen && <DateTimePicker {...picker} display="inline" themeVariant={scheme} />}
    </View>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 }, day: { minHeight: 48, justifyContent: 'center' } });
