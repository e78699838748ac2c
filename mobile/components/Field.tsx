import type { ReactNode } from 'react';
import { View } from 'react-native';
import { fieldHeight, radius, space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** The label above a control, and the hint or error beneath it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <View role="alert" aria-live="assertive" style={styles.error}>
          <Icon name="alert-circle" size={18} color="danger" />
          <Text variant="hint" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : hint ? (
        <Text variant="hint" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: space.xs },
  errorText: { flex: 1 },
}));

/** The outlined box that every kind of field shares. */
export const useFieldBoxStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: fieldHeight,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  focused: {
    borderColor: colors.primary,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
