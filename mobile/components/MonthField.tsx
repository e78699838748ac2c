import { addMonths, type Month } from '@booth/core/calendar';
import { formatMonth } from '@booth/core/localTime';
import { StyleSheet, View } from 'react-native';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface MonthFieldProps extends FieldProps {
  value: Month;
  earliest: Month;
  onChange: (month: Month) => void;
}

export function MonthField({ value, earliest, onChange, ...field }: MonthFieldProps) {
  const { box } = useFieldBoxStyles();
  return (
    <Field {...field}>
      <View style={[box, styles.box]}>
        <IconButton
          icon="chevron-back"
          label={`${field.label}: earlier`}
          disabled={value <= earliest}
          onPress={() => onChange(addMonths(value, -1))}
        />
        <Text variant="strong" align="center" aria-live="polite" style={styles.month}>
          {formatMonth(value)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={`${field.label}: later`}
          onPress={() => onChange(addMonths(value, 1))}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: 0 }, month: { flex: 1 } });
