import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Button } from '@/components/Button';
import type { InputHandle } from '@/components/InputBox';
import { Notice } from '@/components/Notice';
import { SectionCard } from '@/components/SectionCard';
import { selectText } from '@/lib/device/SystemInput';
import { AmountFields } from '../form/AmountFields';
import { shownAmounts } from '../form/saleEntry';
import { WhatSoldField } from '../form/WhatSoldField';
import { DayNudger } from './DayNudger';
import type { Statement } from './useStatement';

export function LineEditor({ statement }: { statement: Statement }) {
  const { boothId, lines, entry, errors, item, rates, correctedIndex, unitsFree, change } = statement;
  const priceRef = useRef<InputHandle>(null);
  const [linesAtOpening] = useState(lines.length);
  const isCorrecting = correctedIndex >= 0;
  const fields = { entry, errors, unitsFree, onChange: change };

  // The price takes the cursor before a picked item fills it, and what is typed next must replace the asking price.
  const selectPrice = useEffectEvent(() => {
    if (priceRef.current?.isFocused())
      selectText(priceRef.current, shownAmounts(entry, item, rates).price.length);
  });
  useLayoutEffect(() => selectPrice(), [entry.itemId]);

  return (
    <SectionCard
      title={`Line ${(isCorrecting ? correctedIndex : lines.length) + 1}`}
      tone={isCorrecting ? 'amber' : 'accent'}
      action={<DayNudger day={entry.sold} max={statement.today} onChange={(sold) => change({ sold })} />}
    >
      {errors.form && <Notice tone="red" message={errors.form} />}
      <WhatSoldField
        // Each added line brings a fresh field, which takes the keyboard before it can close.
        key={lines.length}
        {...fields}
        boothId={boothId}
        start={!isCorrecting && lines.length > linesAtOpening ? 'type' : 'wait'}
        onDone={() => priceRef.current?.focus()}
      />
      <AmountFields
        {...fields}
        item={item}
        rates={rates}
        priceRef={priceRef}
        onQuantity={statement.changeQuantity}
        onEnter={statement.commit}
      />
      {isCorrecting && (
        <Button
          label="Remove line"
          icon="trash-outline"
          variant="plainDanger"
          size="small"
          onPress={statement.removeCorrected}
        />
      )}
    </SectionCard>
  );
}
