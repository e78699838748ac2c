import { Row, type RowProps } from './Row';
import { TickMark } from './TickMark';
import { Touchable } from './Touchable';

interface OptionRowProps extends Pick<RowProps, 'title' | 'hint' | 'icon' | 'tone'> {
  selected: boolean;
  onPress: () => void;
}

/** One of several, in a sheet. */
export function OptionRow({ selected, onPress, ...row }: OptionRowProps) {
  return (
    <Touchable role="radio" aria-checked={selected} onPress={() => onPress()}>
      <Row {...row} trailing={<TickMark ticked={selected} />} />
    </Touchable>
  );
}
