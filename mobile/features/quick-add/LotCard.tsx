import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MoneyField } from '@/components/MoneyField';
import { Notice } from '@/components/Notice';
import { Segmented } from '@/components/Segmented';
import { SwitchRow } from '@/components/SwitchRow';
import { countOf } from '@booth/core/countOf';
import { useMoneyFormat } from '@/hooks/useCurrency';
import type { LotForm } from './useLot';

const splits = [
  { value: 'evenly', label: 'Evenly' },
  { value: 'byPrice', label: 'By asking price' },
] as const;

export function LotCard({ form: { lot, outcome, attempt, change, saveShares } }: { form: LotForm }) {
  const money = useMoneyFormat();
  const problem = outcome?.ok === false ? outcome : undefined;
  const shared = outcome?.ok && `${money(outcome.totalCents)} over ${countOf(outcome.shares.length, 'find')}`;
  return (
    <Card>
      <SwitchRow
        label="Bought as a lot"
        hint="Split one total into a cost for each find"
        value={lot !== null}
        onChange={(isLot) => change(isLot ? { total: '', split: 'evenly' } : null)}
      />
      {lot && (
        <>
          <MoneyField
            label="Total paid"
            value={lot.total}
            error={attempt && problem?.field === 'total' ? problem.message : undefined}
            onChangeText={(total) => change({ ...lot, total })}
          />
          <Segmented
            label="Split"
            options={splits}
            value={lot.split}
            onChange={(split) => change({ ...lot, split })}
          />
          {problem?.field === 'split' && <Notice tone="amber" message={problem.message} />}
          {attempt?.refusal && <Notice tone="red" message={attempt.refusal} />}
          {outcome?.ok && outcome.commands.length === 0 ? (
            <Notice tone="green" icon="checkmark-circle-outline" message={`Split ${shared}.`} />
          ) : (
            outcome && (
              <Button label={`Split ${shared || 'the total'}`} variant="outline" onPress={saveShares} />
            )
          )}
        </>
      )}
    </Card>
  );
}
