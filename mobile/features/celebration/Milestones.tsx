import { formatMonth, monthName } from '@booth/core/localTime';
import type { Sale } from '@booth/core/records';
import { milestonesOf, type Milestone } from '@booth/core/selling/milestones';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { darkTheme } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useAccountRows } from '@/features/money/useReportRows';
import { useBooks } from '@/hooks/useBooks';

function lookOf(milestone: Milestone, boothName: (id: string) => string): { icon: IconName; words: string } {
  switch (milestone.kind) {
    case 'firstSale':
      return { icon: 'star', words: 'Your first sale' };
    case 'bestMonth':
      return { icon: 'trophy', words: `${formatMonth(milestone.month)} is your best month so far` };
    case 'rentCovered':
      return {
        icon: 'home',
        words: `${boothName(milestone.boothId)} has covered ${monthName(milestone.month)}’s rent`,
      };
  }
}

export function Milestones({ sales }: { sales: readonly Sale[] }) {
  const account = useAccountRows();
  const books = useBooks();
  const boothName = (id: string) => books.row('booths', id)?.name ?? 'This booth';
  return milestonesOf(sales, account)
    .map((milestone) => lookOf(milestone, boothName))
    .map(({ icon, words }, index) => (
      <View key={index} style={styles.ribbon}>
        <Icon name={icon} color="onNavyAccent" size={18} />
        <Text variant="label" color="onNavy" style={styles.words}>
          {words}
        </Text>
      </View>
    ));
}

const styles = StyleSheet.create({
  ribbon: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.chip,
    backgroundColor: darkTheme.colors.onNavyWash,
  },
  words: { flexShrink: 1 },
});
