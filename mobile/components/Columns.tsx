import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/constants/layout';

interface ColumnsProps {
  children: ReactNode;
  /** The narrowest a column may be, at the usual text size, before it drops to the next line. */
  minWidth?: number;
}

/** Equal columns of tiles, fields or buttons. They stack on narrow screens and under large text. */
export function Columns({ children, minWidth = 136 }: ColumnsProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis: minWidth * fontScale }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
