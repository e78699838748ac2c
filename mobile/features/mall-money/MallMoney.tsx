import { monthOf, monthRange } from '@booth/core/calendar';
import { formatMonth } from '@booth/core/localTime';
import type { Membership } from '@booth/core/mall/records';
import type { Booth } from '@booth/core/records';
import { mallSummaries } from '@booth/core/reports/mallSummaries';
import { inBooths } from '@booth/core/reports/rows';
import { View } from 'react-native';
import { Heading } from '@/components/Heading';
import { HeroCard } from '@/components/HeroCard';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useRows } from '@/hooks/useBooks';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { useToday } from '@/hooks/useToday';
import { countOf } from '@booth/core/countOf';
import { useOpenSalesBehind } from '../money/useOpenSalesBehind';
import { useAccountRows } from '../money/useReportRows';
import { MallSyncNote } from '../sales/list/MallSyncNote';
import { MonthlySummaries } from './MonthlySummaries';
import { Payouts } from './Payouts';
import { RentCards } from './RentCards';

/** What each mall has recorded for these booths. */
export function MallMoney({ booths }: { booths: readonly Booth[] }) {
  const memberships = useRows('memberships');
  return memberships.map((membership) => {
    const atMall = booths.filter(({ mallId }) => mallId === membership.mallId);
    return atMall.length > 0 && <OneMall key={membership.id} membership={membership} booths={atMall} />;
  });
}

function OneMall({ membership: { mall, status }, booths }: { membership: Membership; booths: Booth[] }) {
  const money = useMoneyFormat();
  const month = monthOf(useToday());
  const openSales = useOpenSalesBehind(monthRange(month));
  const { sales, rents } = useAccountRows();
  const payouts = useRows('payouts');
  const summaries = mallSummaries({ sales, payouts, rents }, booths);
  const {
    saleCount = 0,
    salesCents = 0,
    feeCents = 0,
  } = summaries.find((summary) => summary.month === month) ?? {};
  return (
    <>
      <View>
        <Heading>{mall.name}</Heading>
        <MallSyncNote />
      </View>
      {status === 'revoked' ? (
        <Notice
          tone="slate"
          icon="lock-closed-outline"
          message="Your access to this mall has ended. Its monthly summaries stay here."
        />
      ) : (
        <>
          <Touchable onPress={() => openSales(mall.name, booths)}>
            <HeroCard label={`Mall sales · ${formatMonth(month)}`} figure={money(salesCents)}>
              <Text variant="hint" color="onNavy">
                {countOf(saleCount, 'sale')} · {money(salesCents - feeCents)} after fees
              </Text>
            </HeroCard>
          </Touchable>
          <RentCards booths={booths} rents={rents} />
          <Payouts booths={booths} payouts={payouts.filter(inBooths(booths))} />
        </>
      )}
      <MonthlySummaries summaries={summaries} />
    </>
  );
}
