import { localInstant } from '@booth/core/localTime';
import type { MallItem } from '@booth/core/mall/wire';
import { parseAmount, percentOf, plainAmount } from '@booth/core/money';
import { useState } from 'react';
import { Columns } from '@/components/Columns';
import { MoneyField } from '@/components/MoneyField';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Stepper } from '@/components/Stepper';
import { isRevoked } from './desk';
import { FormSheet, type DeskSheetProps } from './FormSheet';
import { useMallForm } from './useMallForm';

/** The price follows the quantity, and the fee follows the price, until each is typed over. */
interface TillSale {
  quantity: number;
  priceCents?: string;
  feeCents?: string;
}

export function TillSaleSheet({
  desk,
  item,
  onClose,
  onSold,
}: DeskSheetProps & { item: MallItem; onSold: () => void }) {
  const { defaultFeePct } = desk.mall;
  // Fixed now, so that a retry is the very same request.
  const [soldAt] = useState(() => localInstant(new Date()));

  function amountsOf({ quantity, priceCents, feeCents }: TillSale) {
    const price = priceCents ?? (item.priceCents > 0 ? plainAmount(item.priceCents * quantity) : '');
    const amount = parseAmount(price);
    return {
      price,
      fee: feeCents ?? plainAmount(percentOf((amount.ok && amount.cents) || 0, defaultFeePct)),
    };
  }

  const initial: TillSale = { quantity: 1, priceCents: undefined, feeCents: undefined };
  const form = useMallForm(
    initial,
    (sale, read, id) => {
      const { price, fee } = amountsOf(sale);
      return desk.api.recordSale({
        id,
        boothId: item.boothId,
        itemId: item.id,
        quantity: sale.quantity,
        priceCents: read.amount('priceCents', price, 'Enter the sale price.'),
        feeCents: read.amount('feeCents', fee, 'Enter the fee, or 0.'),
        soldAt,
      });
    },
    onSold,
  );
  const { price, fee } = amountsOf(form.values);
  const booth = desk.booths.find(({ id }) => id === item.boothId);

  return (
    <FormSheet title="Record sale" submitLabel="Save sale" form={form} onClose={onClose}>
      <Row icon="pricetag-outline" title={item.title} hint={`${item.boothName} · SKU ${item.sku}`} />
      {isRevoked(desk, booth?.vendorUserId) && (
        <Notice
          tone="amber"
          message="This booth’s vendor was revoked, and will not be told of the sale. Check with a manager first."
        />
      )}
      {item.unitsLeft > 1 && (
        <Stepper
          label="Quantity"
          hint={`${item.unitsLeft} in stock`}
          max={item.unitsLeft}
          {...form.choice('quantity')}
        />
      )}
      <Columns>
        <MoneyField label="Sale price" {...form.text('priceCents')} value={price} />
        <MoneyField
          label="Fee"
          hint={`The mall’s fee is ${defaultFeePct}%`}
          {...form.text('feeCents')}
          value={fee}
        />
      </Columns>
    </FormSheet>
  );
}
