import { limits } from '@booth/core/limits';
import { DayField } from '@/components/DayField';
import { SectionCard } from '@/components/SectionCard';
import { TextField } from '@/components/TextField';
import { BoothDestination } from '@/features/items/BoothDestination';
import { TagInput } from '@/features/items/TagInput';
import { useToday } from '@/hooks/useToday';
import type { CarriedOver } from './run';

interface CarriedOverFieldsProps {
  values: CarriedOver;
  onChange: (changes: Partial<CarriedOver>) => void;
  boothError?: string;
}

export function CarriedOverFields({ values, onChange, boothError }: CarriedOverFieldsProps) {
  const today = useToday();
  return (
    <>
      <BoothDestination
        value={values.boothId}
        error={boothError}
        onChange={(boothId) => onChange({ boothId })}
      />
      <SectionCard title="Same for every find" tone="purple">
        <TextField
          label="Source"
          placeholder="Estate sale on Elm Street"
          maxLength={limits.titleLength}
          value={values.source}
          onChangeText={(source) => onChange({ source })}
        />
        <DayField
          label="Day acquired"
          value={values.acquiredOn}
          max={today}
          onChange={(acquiredOn) => onChange({ acquiredOn })}
        />
        <TagInput value={values.tags} onChange={(tags) => onChange({ tags })} />
      </SectionCard>
    </>
  );
}
