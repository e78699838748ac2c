import { Card } from '@/components/Card';
import { PercentField } from '@/components/PercentField';
import { Segmented } from '@/components/Segmented';
import { SwitchRow } from '@/components/SwitchRow';

const usualPercents = ['10', '20', '25', '30', '50'].map((value) => ({ value, label: `${value}%` }));

export interface TypedMarkdown {
  percent: string;
  wholeAmounts: boolean;
}

interface MarkdownControlsProps {
  value: TypedMarkdown;
  onChange: (value: TypedMarkdown) => void;
  error: string | undefined;
}

export function MarkdownControls({ value, onChange, error }: MarkdownControlsProps) {
  const setPercent = (percent: string) => onChange({ ...value, percent });
  return (
    <Card>
      <PercentField label="Percent off" value={value.percent} error={error} onChangeText={setPercent} />
      <Segmented
        label="Usual percentages"
        options={usualPercents}
        value={value.percent}
        onChange={setPercent}
      />
      <SwitchRow
        label="Round down to whole amounts"
        value={value.wholeAmounts}
        onChange={(wholeAmounts) => onChange({ ...value, wholeAmounts })}
      />
    </Card>
  );
}
