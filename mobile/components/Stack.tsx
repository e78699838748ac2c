import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/layout';
import { gapStyle } from '@/constants/sheetStyles';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

/** Children one above the other. */
export function Stack({ gap = 'md', style, ...rest }: StackProps) {
  return <View {...rest} style={[gapStyle(space[gap]), style]} />;
}

/** Children side by side, wrapping when they run out of room. */
export function Inline({ gap = 'sm', style, ...rest }: StackProps) {
  return <View {...rest} style={[styles.inline, gapStyle(space[gap]), style]} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
