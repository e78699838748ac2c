import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { DayField } from '@/components/DayField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useBoothScope } from '@/hooks/useBoothScope';
import { useRefusalOf } from '@/hooks/useSync';
import { AmountFields } from './AmountFields';
import { ProfitPreview } from './ProfitPreview';
import { noRates } from './saleEntry';
import { useSaleForm, type SaleStart } from './useSaleForm';
import { WhatSoldField } from './WhatSoldField';

export function SaleForm(start: SaleStart) {
  const { form, item, booth, today, unitsFree, changeQuantity, save } = useSaleForm(start);
  const { values, errors, change } = form;
  const booths = useBoothScope().open.filter(({ mallId }) => mallId === null);
  const refusal = useRefusalOf(start.sale?.id);
  const rates = booth ?? noRates;
  const fields = { entry: values, errors, unitsFree, onChange: change };
  const title = start.isLinking ? 'Link to an item' : start.sale ? 'Edit sale' : 'Record sale';

  // On a small screen, the first and last cards can be out of sight when Save is tapped.
  const scrollRef = useRef<ScrollView>(null);
  const itemError = errors.itemId ?? errors.freeTitle;
  const dayError = errors.soldAt ?? errors.returnedOn;
  useEffect(() => {
    if (itemError) scrollRef.current?.scrollTo({ y: 0 });
    else if (dayError ?? errors.boothId) scrollRef.current?.scrollToEnd();
  }, [itemError, dayError, errors.boothId]);

  const footer = (
    <>
      {errors.form ? (
        <Notice tone="red" message={errors.form} />
      ) : Object.keys(errors).length > 0 ? (
        <Text color="danger">Not saved. Check the marked field.</Text>
      ) : (
        <ProfitPreview entry={values} item={item} rates={rates} />
      )}
      <Button label="Save sale" icon="checkmark" busy={form.isSaving} onPress={save} />
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={(start.isLinking && start.sale?.freeTitle) || booth?.name}
      scrollRef={scrollRef}
      footer={footer}
    >
      {refusal && <Notice tone="red" title="This sale was not accepted" message={refusal} />}
      {form.wasRestored && (
        <Notice
          message="This is what you typed earlier."
          action={{ label: 'Start over', onPress: form.discard }}
        />
      )}
      <Card>
        <WhatSoldField {...fields} boothId={values.boothId} start="browse" />
      </Card>
      <SectionCard title="Price and fee" tone="accent">
        <AmountFields {...fields} item={item} rates={rates} onQuantity={changeQuantity} />
      </SectionCard>
      <Card>
        <DayField
          label="Date"
          value={values.sold}
          max={today}
          onChange={(sold) => change({ sold })}
          error={dayError}
        />
        {(booths.some(({ id }) => id !== start.boothId) || !booth || errors.boothId) && (
          <ChoiceChips
            label="Booth"
            options={booths.map(({ id, name }) => ({ value: id, label: name }))}
            value={values.boothId}
            onChange={(boothId) => change({ boothId })}
            error={errors.boothId}
          />
        )}
      </Card>
    </Screen>
  );
}
