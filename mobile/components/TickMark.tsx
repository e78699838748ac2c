import { Icon } from './Icon';

export function TickMark({ ticked }: { ticked: boolean }) {
  return (
    <Icon
      name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={ticked ? 'primary' : 'fieldBorder'}
    />
  );
}
