import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { barTextScale, headerHeight, radius, space } from '@/constants/layout';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { haptics } from '@/lib/device/haptics';
import type { TabRoutes } from './routes';
import { tabLooks } from './tabs';
import { useTabsDrawnAhead } from './useTabsDrawnAhead';

export function TabBar({
  state,
  navigation,
  insets,
  place,
}: BottomTabBarProps & { place: 'bottom' | 'left' }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const isSidebar = place === 'left';
  useTabsDrawnAhead(navigation);

  const tabs = state.routes.map(({ key, name }, index) => {
    const { icon, activeIcon, tone } = tabLooks[name as keyof TabRoutes];
    const active = index === state.index;
    const lit = active && { backgroundColor: tones[tone].ground };
    function open() {
      haptics.tap();
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      navigation.navigate(name);
    }
    return (
      <Touchable
        key={key}
        role="tab"
        aria-label={name}
        aria-selected={active}
        onPress={open}
        style={isSidebar ? [styles.sideTab, lit] : styles.bottomTab}
      >
        <View style={!isSidebar && [styles.iconPill, lit]}>
          <Icon name={active ? activeIcon : icon} tone={tone} size={22} />
        </View>
        <Text
          variant={isSidebar ? (active ? 'strong' : 'body') : 'badge'}
          color="muted"
          tone={active ? tone : undefined}
          numberOfLines={1}
          maxFontSizeMultiplier={barTextScale}
        >
          {name}
        </Text>
      </Touchable>
    );
  });

  return isSidebar ? (
    <View role="navigation" style={[styles.sidebar, { paddingTop: insets.top }]}>
      <View style={styles.brand}>
        <Logo size={40} />
        <Text variant="strong" color="primary" maxFontSizeMultiplier={barTextScale} style={styles.brandName}>
          Booth Vendor Sales
        </Text>
      </View>
      <View role="tablist" aria-orientation="vertical" style={styles.sideTabs}>
        {tabs}
      </View>
    </View>
  ) : (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.bottomTabs}>
        {tabs}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  bottomTabs: { flexDirection: 'row' },
  bottomTab: { flex: 1, alignItems: 'center', paddingVertical: 6 },
  iconPill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: radius.round,
  },
  sidebar: { width: 248, borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: headerHeight,
    paddingHorizontal: space.gutter,
  },
  brandName: { flex: 1 },
  sideTabs: { gap: space.xs, padding: space.md },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
  },
}));
