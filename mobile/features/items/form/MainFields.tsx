import { statusLabels } from '@booth/core/inventory/words';
import { parseAmount } from '@booth/core/money';
import type { Item } from '@booth/core/records';
import { isInStock } from '@booth/core/stock';
import { useRef } from 'react';
import { Columns } from '@/components/Columns';
import { Field } from '@/components/Field';
import type { InputHandle } from '@/components/InputBox';
import { MoneyField } from '@/components/MoneyField';
import { SectionCard } from '@/components/SectionCard';
import { Segmented } from '@/components/Segmented';
import { TextField } from '@/components/TextField';
import { ProfitAtPrice } from '../ProfitAtPrice';
import { PhotoEditor } from './PhotoEditor';
import type { ItemForm } from './useItemForm';
import type { ItemPhotos } from './useItemPhotos';

const statuses = (['available', 'offBooth'] as const).map((value) => ({ value, label: statusLabels[value] }));

export const mainFieldNames = ['photoUrl', 'title', 'priceCents', 'costCents'];

interface MainFieldsProps {
  form: ItemForm;
  item: Item | undefined;
  photos: ItemPhotos;
}

export function MainFields({ form, item, photos }: MainFieldsProps) {
  const { values, errors, change } = form;
  const priceField = useRef<InputHandle>(null);
  const price = parseAmount(values.price);
  const cost = parseAmount(values.cost);
  return (
    <SectionCard title="The find" tone="purple">
      <PhotoEditor photos={photos} />
      <TextField
        label="Title"
        placeholder="What is it?"
        value={values.title}
        error={errors.title}
        onChangeText={(title) => change({ title })}
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => priceField.current?.focus()}
      />
      <Columns minWidth={110}>
        <MoneyField
          ref={priceField}
          label="Price"
          value={values.price}
          error={errors.priceCents}
          onChangeText={(price) => change({ price })}
        />
        <MoneyField
          label="Cost"
          placeholder="If known"
          value={values.cost}
          error={errors.costCents}
          onChangeText={(cost) => change({ cost })}
        />
      </Columns>
      {values.boothId && price.ok && cost.ok && (
        <ProfitAtPrice boothId={values.boothId} priceCents={price.cents ?? 0} costCents={cost.cents} />
      )}
      {(!item || isInStock(item)) && (
        <Field label="Status">
          <Segmented
            label="Status"
            options={statuses}
            value={values.status}
            onChange={(status) => change({ status })}
          />
        </Field>
      )}
    </SectionCard>
  );
}
