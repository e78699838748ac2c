import { Columns } from '@/components/Columns';
import { PercentField } from '@/components/PercentField';
import type { BoothForm } from './useBoothForm';

export function BoothRateFields({ form }: { form: BoothForm }) {
  return (
    <Columns minWidth={120}>
      <PercentField label="Commission" placeholder="0" {...form.field('commissionPct')} />
      <PercentField label="Card fee" placeholder="0" {...form.field('cardFeePct')} />
    </Columns>
  );
}
