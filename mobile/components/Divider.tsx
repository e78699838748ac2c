import { View } from 'react-native';
import { themedStyles } from '@/hooks/useTheme';

export function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles(({ colors }) => ({ line: { height: 1, backgroundColor: colors.border } }));
