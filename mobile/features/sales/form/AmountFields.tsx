import type { Item } from '@booth/core/records';
import type { Ref } from 'react';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import type { InputHandle } from '@/components/InputBox';
import { MoneyField } from '@/components/MoneyField';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import type { FieldErrors } from '@/lib/forms/fieldReader';
import { shownAmounts, type Rates, type SaleEntry } from './saleEntry';

interface AmountFieldsProps {
  entry: SaleEntry;
  errors: FieldErrors;
  item: Item | undefined;
  unitsFree: (item: Item) => number;
  rates: Rates;
  onChange: (typed: Partial<SaleEntry>) => void;
  onQuantity: (quantity: number) => void;
  /** The keyboard's return key, in any of the amounts. */
  onEnter?: () => void;
  priceRef?: Ref<InputHandle>;
}

function ratesNote({ commissionPct, cardFeePct }: Rates, paidByCard: boolean): string | undefined {
  const card = paidByCard && cardFeePct > 0 ? `${cardFeePct}% card` : '';
  if (commissionPct === 0) return card ? `${card} fee` : undefined;
  return card ? `${commissionPct}% + ${card}` : `${commissionPct}% commission`;
}

export function AmountFields(props: AmountFieldsProps) {
  const { entry, errors, item, unitsFree, rates, onChange, onQuantity, onEnter, priceRef } = props;
  const { price, fee, usualFee } = shownAmounts(entry, item, rates);
  const usualRates = ratesNote(rates, entry.paidByCard);
  const forAll = entry.quantity > 1 ? `For all ${entry.quantity}` : undefined;
  const hasQuantity = !item || unitsFree(item) > 1 || entry.quantity > 1;
  const keys =
    onEnter &&
    ({
      onSubmitEditing: onEnter,
      submitBehavior: 'submit',
      blurOnSubmit: false,
      enterKeyHint: 'done',
    } as const);
  return (
    <>
      <Columns minWidth={116}>
        <MoneyField
          {...keys}
          ref={priceRef}
          label="Sale price"
          value={price}
          // The fee goes along unchanged, which clears a complaint that it was above the price.
          onChangeText={(typed) => onChange({ price: typed, fee: entry.fee })}
          hint={forAll}
          error={errors.priceCents}
        />
        <MoneyField
          {...keys}
          label="Fee"
          value={fee}
          onChangeText={(typed) => onChange({ fee: typed })}
          hint={entry.fee === null ? usualRates : undefined}
          error={errors.feeCents}
        />
      </Columns>
      {usualRates && usualFee !== '' && fee !== usualFee && (
        <Button
          label={`Use the usual fee, ${usualFee}`}
          variant="plain"
          size="small"
          onPress={() => onChange({ fee: null })}
        />
      )}
      {hasQuantity && (
        <Columns minWidth={136}>
          <Stepper label="Quantity" value={entry.quantity} onChange={onQuantity} error={errors.quantity} />
          {!entry.itemId && (
            <MoneyField
              {...keys}
              label="Your cost"
              placeholder="Unknown"
              value={entry.cost}
              onChangeText={(cost) => onChange({ cost })}
              hint={forAll}
              error={errors.costCents}
            />
          )}
        </Columns>
      )}
      <SwitchRow
        label="Paid by card"
        value={entry.paidByCard}
        onChange={(paidByCard) => onChange({ paidByCard })}
      />
    </>
  );
}
