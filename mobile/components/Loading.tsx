import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';

/** For a wait of unknown length. */
export function Loading({ label }: { label: string }) {
  return (
    <View role="status" style={styles.loading}>
      <ActivityIndicator size="large" color={useTheme().colors.primary} aria-hidden />
      <Text color="muted" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
});
