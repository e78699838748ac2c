import { Notice } from '@/components/Notice';
import { OptionRow } from '@/components/OptionRow';
import { SectionCard } from '@/components/SectionCard';
import { Stack } from '@/components/Stack';
import { useBoothLook } from '@/features/booths/useBoothLook';
import { useBoothScope } from '@/hooks/useBoothScope';

interface BoothDestinationProps {
  value: string | null;
  onChange: (boothId: string) => void;
  error?: string;
}

export function BoothDestination({ value, onChange, error }: BoothDestinationProps) {
  const { open } = useBoothScope();
  const lookOf = useBoothLook();
  return (
    <SectionCard title="Booth destination" tone="blue">
      {error && <Notice tone="red" message={error} />}
      {open.length === 0 && (
        <Notice message="You have no open booth. Add one, or bring one back, in Account." />
      )}
      <Stack role="radiogroup" aria-label="Booth destination" gap="sm">
        {open.map((booth) => (
          <OptionRow
            key={booth.id}
            {...lookOf(booth)}
            selected={booth.id === value}
            onPress={() => onChange(booth.id)}
          />
        ))}
      </Stack>
    </SectionCard>
  );
}
