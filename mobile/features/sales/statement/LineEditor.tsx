import { useRef, useState } from 'react';
import { Button } from '@/components/Button';
import type { InputHandle } from '@/components/InputBox';
import { Notice } from '@/components/Notice';
import { SectionCard } from '@/components/SectionCard';
import { AmountFields } from '../form/AmountFields';
import { WhatSoldField } from '../form/WhatSoldField';
import { DayNudger } from './DayNudger';
import type { Statement } from './useStatement';

export function LineEditor({ statement }: { statement: Statement }) {
  const { boothId, lines, entry, errors, item, rates, correctedIndex, unitsFree, change } = statement;
  const priceRef = useRef<InputHandle>(null);
  const [linesAtOpening] = useState(lines.length);
  const isCorrecting = correctedIndex >= 0;
  const fields = { entry, errors, unitsFree, onChange: change };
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
      <AmountFields {...fields} item={item} rates={rates} priceRef={priceRef} onEnter={statement.commit} />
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
