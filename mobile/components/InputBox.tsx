import { useState, type ReactNode, type Ref } from 'react';
import { View, type StyleProp, type TextInput, type TextInputProps, type ViewStyle } from 'react-native';
import { space } from '@/constants/layout';
import { inputType } from '@/constants/typography';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { SystemInput } from '@/lib/device/SystemInput';
import { useFieldBoxStyles } from './Field';

/** What a ref to a field can do. */
export type InputHandle = TextInput;

export interface InputBoxProps extends TextInputProps {
  label: string;
  ref?: Ref<InputHandle>;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

export function InputBox(props: InputBoxProps & { invalid?: boolean }) {
  const { label, invalid, leading, trailing, boxStyle, style, onFocus, onBlur, ...rest } = props;
  const [focused, setFocused] = useState(false);
  const box = useFieldBoxStyles();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={[box.box, boxStyle, focused && box.focused, invalid && box.invalid]}>
      {leading}
      <SystemInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        {...rest}
        style={[styles.input, rest.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  input: {
    ...inputType,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingVertical: space.sm,
    paddingHorizontal: 0,
    color: colors.text,
    // The box around it draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
}));
