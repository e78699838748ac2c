import type { Refinements } from '@booth/core/inventory/filter';
import { plainAmount } from '@booth/core/money';
import { Columns } from '@/components/Columns';
import { MoneyField } from '@/components/MoneyField';
import { FieldReader, type FieldErrors } from '@/lib/forms/fieldReader';

interface TypedRange {
  min: string;
  max: string;
}

export const typedPriceRange = ({ minCents, maxCents }: Refinements): TypedRange => ({
  min: minCents === null ? '' : plainAmount(minCents),
  max: maxCents === null ? '' : plainAmount(maxCents),
});

export function readPriceRange({ min, max }: TypedRange) {
  const read = new FieldReader();
  const minCents = read.optionalAmount('min', min);
  const maxCents = read.optionalAmount('max', max);
  if (minCents !== null && maxCents !== null && minCents > maxCents) {
    read.fail('max', 'Make this the higher of the two.');
  }
  return { range: { minCents, maxCents }, errors: read.errors };
}

interface PriceRangeFieldsProps {
  value: TypedRange;
  errors: FieldErrors;
  onChange: (value: TypedRange) => void;
}

export function PriceRangeFields({ value, errors, onChange }: PriceRangeFieldsProps) {
  return (
    <Columns minWidth={120}>
      <MoneyField
        label="Price from"
        value={value.min}
        error={errors.min}
        onChangeText={(min) => onChange({ ...value, min })}
      />
      <MoneyField
        label="Price up to"
        value={value.max}
        error={errors.max}
        onChangeText={(max) => onChange({ ...value, max })}
      />
    </Columns>
  );
}
