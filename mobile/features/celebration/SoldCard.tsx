import { formatDay } from '@booth/core/localTime';
import type { Sale } from '@booth/core/records';
import { formatRange } from '@booth/core/reports/periods';
import { saleTitle, withQuantity } from '@booth/core/reports/rows';
import { spanOf } from '@booth/core/selling/saleLines';
import { statementTotals } from '@booth/core/selling/statement';
import type { Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';
import { lightTheme } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { countOf } from '@booth/core/countOf';
import { useBooks } from '@/hooks/useBooks';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { ThemeContext } from '@/hooks/useTheme';

export type Celebrated = readonly [Sale, ...Sale[]];

// On a short phone the picture gives way, so that the price stays in view.
const heightAroundPicture = 460;
const shortestPicture = 120;

/** The picture that gets shared. It is the same in light and dark, and holds no fee, cost or profit. */
export function SoldCard({ sales, ref }: { sales: Celebrated; ref: Ref<View> }) {
  const books = useBooks();
  const money = useMoneyFormat();
  const pictureRoom = Math.max(shortestPicture, useWindowDimensions().height - heightAroundPicture);
  const [first] = sales;
  const itemsById = { get: (id: string) => books.row('items', id) };
  const dearestFirst = [...sales].sort((a, b) => b.priceCents - a.priceCents);
  const photos = [
    ...new Set(dearestFirst.flatMap(({ itemId }) => books.row('items', itemId)?.photoUrl ?? [])),
  ];
  const shown = photos.slice(0, photos.length >= 4 ? 4 : 2);
  const title = sales.length === 1 ? saleTitle(first, itemsById) : countOf(sales.length, 'sale');
  const booth = sales.every(({ boothId }) => boothId === first.boothId)
    ? books.row('booths', first.boothId)
    : null;
  const span = sales.length > 1 && spanOf(sales);

  return (
    <ThemeContext value={lightTheme}>
      <View ref={ref} collapsable={false} testID="sold-card" style={styles.mount}>
        <View style={styles.tag}>
          <View style={styles.hole} />
          <View style={[styles.picture, shown.length === 0 && styles.drawing, { maxHeight: pictureRoom }]}>
            {shown.length === 0 && <Icon name="bag-check-outline" size={84} color="brandOrange" />}
            {shown.map((url) => (
              <Photo
                key={url}
                url={url}
                size={shown.length === 1 ? 'full' : 'thumb'}
                label={shown.length === 1 ? `Photo of ${title}` : undefined}
                style={[styles.photo, shown.length === 4 && styles.quarter]}
              />
            ))}
          </View>
          <View style={styles.stamp}>
            <Text variant="title" color="onAccent" style={styles.stampText}>
              SOLD
            </Text>
          </View>
          <Text variant="heading" align="center" numberOfLines={3}>
            {sales.length === 1 ? withQuantity(title, first.quantity) : title}
          </Text>
          <Text variant="hero" color="accent" align="center">
            {money(statementTotals(sales).salesCents)}
          </Text>
          <Text variant="hint" color="muted" align="center">
            {[booth?.name, span ? formatRange(span) : formatDay(first.soldOn)].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
    </ThemeContext>
  );
}

const { colors, tones } = lightTheme;
const styles = StyleSheet.create({
  mount: { padding: 20, backgroundColor: colors.header },
  tag: {
    padding: space.gutter,
    paddingTop: space.md,
    borderRadius: radius.card,
    borderTopLeftRadius: 44,
    borderTopRightRadius: 44,
    backgroundColor: colors.card,
  },
  hole: {
    alignSelf: 'center',
    width: 22,
    height: 22,
    marginBottom: space.md,
    borderWidth: 4,
    borderRadius: radius.round,
    borderColor: colors.brandOrange,
    backgroundColor: colors.header,
  },
  picture: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    height: 250,
    overflow: 'hidden',
    borderRadius: radius.button,
  },
  drawing: {
    flexWrap: 'nowrap',
    alignItems: 'center',
    justifyContent: 'center',
    height: 170,
    backgroundColor: tones.accent.ground,
  },
  photo: { flexGrow: 1, width: '50%', height: '100%', borderRadius: 0 },
  quarter: { height: '50%' },
  stamp: {
    alignSelf: 'center',
    marginTop: -22,
    marginBottom: space.md,
    paddingHorizontal: 20,
    paddingVertical: space.xs,
    borderWidth: 3,
    borderRadius: radius.field,
    borderColor: colors.card,
    backgroundColor: colors.accent,
    transform: [{ rotate: '-4deg' }],
  },
  stampText: { letterSpacing: 3 },
});
