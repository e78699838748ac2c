import { View } from 'react-native';
import { Text } from '@/components/Text';
import { radius, space } from '@/constants/layout';
import { useRows } from '@/hooks/useBooks';
import { themedStyles } from '@/hooks/useTheme';
import { Avatar } from './Avatar';

const roleAt = { vendor: 'Vendor at', staff: 'Staff at', manager: 'Manager of' };

export function AccountCard({ email }: { email: string }) {
  const styles = useStyles();
  const roles = useRows('memberships')
    .filter(({ status }) => status === 'active')
    .map(({ role, mall }) => `${roleAt[role]} ${mall.name}`);
  return (
    <View style={styles.card}>
      <Avatar />
      <View style={styles.words}>
        <Text variant="strong" color="onNavy" selectable>
          {email}
        </Text>
        <Text variant="hint" color="onNavyMuted">
          {roles.join('\n') || 'Free independent account'}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.heroEnd,
  },
  words: { flex: 1 },
}));
