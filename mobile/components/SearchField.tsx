import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radius, space, touchTarget } from '@/constants/layout';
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
          {input.value !== '' && <ClearButton onChangeText={input.onChangeText} />}
          {trailing}
        </>
      }
      boxStyle={[styles.box, boxStyle]}
      {...input}
    />
  );
}

function ClearButton({ onChangeText }: Pick<SearchFieldProps, 'onChangeText'>) {
  return <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />;
}

/** The top of a tab's list: its search, and beside it the way to enter many records at once. */
export function SearchRow({ children, ...search }: SearchFieldProps & { children: ReactNode }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <SearchField
        placeholder="Search"
        boxStyle={[styles.inRow, { flexBasis: 150 * fontScale }]}
        {...search}
      />
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  inRow: { flexGrow: 1, flexShrink: 1 },
  box: {
    minHeight: touchTarget + 2,
    paddingRight: 0,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
}));
