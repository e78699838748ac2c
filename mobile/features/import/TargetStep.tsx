import { templateHeaders } from '@booth/core/exports/templates';
import type { ImportKind } from '@booth/core/imports/fields';
import type { Booth } from '@booth/core/records';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { shareCsv } from '@/features/export/shareCsv';
import { StepCard } from './StepCard';

export interface ImportTarget {
  kind: ImportKind;
  boothId: string | null;
}

interface TargetStepProps {
  target: ImportTarget;
  booths: readonly Booth[];
  showsHelp: boolean;
  onChange: (target: ImportTarget) => void;
}

const kinds = [
  { value: 'items', label: 'Items' },
  { value: 'sales', label: 'Sales' },
] as const;

const hints: Record<ImportKind, string> = {
  items: 'Your own stock sheet, or an export from Square, Shopify, Etsy or eBay. It can stay as it is.',
  sales: 'A mall statement, a marketplace report or your own sheet. Lines are matched to your items.',
};

export function TargetStep({ target, booths, showsHelp, onChange }: TargetStepProps) {
  const { kind, boothId } = target;
  return (
    <StepCard step={1} title="What is in the file?">
      <Segmented
        label="What is in the file"
        options={kinds}
        value={kind}
        onChange={(chosen) => onChange({ boothId, kind: chosen })}
      />
      {booths.length > 1 && (
        <ChoiceChips
          label="Import into"
          options={booths.map(({ id, name }) => ({ value: id, label: name }))}
          value={boothId}
          onChange={(chosen) => onChange({ kind, boothId: chosen })}
        />
      )}
      {showsHelp && (
        <>
          <Text color="secondary">{hints[kind]}</Text>
          <Button
            label="Get a blank template"
            icon="download-outline"
            variant="plain"
            size="small"
            onPress={() => shareCsv(`${kind}-template.csv`, () => [templateHeaders[kind]])}
          />
        </>
      )}
    </StepCard>
  );
}
