import { creditBalance } from '@booth/core/mall/credits';
import type { Mall } from '@booth/core/mall/records';
import { inBooths } from '@booth/core/reports/rows';
import { View } from 'react-native';
import { Tile } from '@/components/Tile';
import { useRows } from '@/hooks/useBooks';
import { useBoothScope } from '@/hooks/useBoothScope';
import { useMoneyFormat } from '@/hooks/useCurrency';

/** One balance for each mall, since one mall's credits pay no rent at another. */
export function CreditBalances({ malls }: { malls: readonly Mall[] }) {
  const { listed } = useBoothScope();
  const credits = useRows('workCredits');
  const rents = useRows('rents');
  const money = useMoneyFormat();
  return malls.map(({ id, name }) => {
    const booths = listed.filter(({ mallId }) => mallId === id);
    const isHere = inBooths(booths);
    return (
      booths.length > 0 && (
        // Without a wrapper the tile would stretch to fill the page.
        <View key={id}>
          <Tile
            icon="ribbon-outline"
            tone="purple"
            label="Work-credit balance"
            figure={money(creditBalance(credits.filter(isHere), rents.filter(isHere)))}
            hint={`Toward your rent at ${name}`}
          />
        </View>
      )
    );
  });
}
