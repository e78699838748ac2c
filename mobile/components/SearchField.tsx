import { radius, touchTarget } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends InputBoxProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ trailing, boxStyle, ...input }: SearchFieldProps) {
  const styles = useStyles();
  return (
    <InputBox
      role="searchbox"
      placeholder={input.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="search" color="muted" />}
      trailing={
        <>
          {input.value !== '' && (
            <IconButton icon="close-circle" label="Clear search" onPress={() => input.onChangeText('')} />
          )}
          {trailing}
        </>
      }
      boxStyle={[styles.box, boxStyle]}
      {...input}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    minHeight: touchTarget + 2,
    paddingRight: 0,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
}));
