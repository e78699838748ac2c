import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface OptionRowProps extends Pick<RowProps, 'title' | 'hint' | 'icon' | 'tone'> {
  selected: boolean;
  onPress: () => void;
}

/** One of several, in a sheet. */
export function OptionRow({ selected, onPress, ...row }: OptionRowProps) {
  const mark = (
    <Icon
      name={selected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={selected ? 'primary' : 'fieldBorder'}
    />
  );
  return (
    <Touchable role="radio" aria-checked={selected} onPress={() => onPress()}>
      <Row {...row} trailing={mark} />
    </Touchable>
  );
}
