import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { headerHeight, space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';

/** The navy bar at the top of every screen. */
export function HeaderBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View role="banner" style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <StatusBar style="light" />
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.header },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: headerHeight,
    paddingHorizontal: space.md,
  },
}));
