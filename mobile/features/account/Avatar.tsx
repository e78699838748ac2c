import { View } from 'react-native';
import { Text } from '@/components/Text';
import { radius, touchTarget } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import { themedStyles } from '@/hooks/useTheme';

export function Avatar() {
  const initial = useAppSelector(({ session }) =>
    'account' in session ? session.account.email.charAt(0) : '',
  );
  return (
    <View aria-hidden style={useStyles().avatar}>
      <Text variant="heading" color="header" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: touchTarget,
    height: touchTarget,
    borderRadius: radius.round,
    backgroundColor: colors.onNavyAccent,
  },
}));
