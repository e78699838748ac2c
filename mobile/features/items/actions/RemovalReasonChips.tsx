import { removalLabels } from '@booth/core/inventory/words';
import { removalReasons, type RemovalReason } from '@booth/core/records';
import { ChoiceChips } from '@/components/ChoiceChips';

const options = removalReasons.map((value) => ({ value, label: removalLabels[value] }));

interface RemovalReasonChipsProps {
  value: RemovalReason | null;
  onChange: (reason: RemovalReason) => void;
}

export function RemovalReasonChips(props: RemovalReasonChipsProps) {
  return <ChoiceChips label="Reason for removing (optional)" options={options} {...props} />;
}
