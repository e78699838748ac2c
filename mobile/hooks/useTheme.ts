import { memoize } from '@booth/core/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightTheme, type Theme } from '@/constants/colors';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme. Each sheet is built once, when first needed. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const sheetFor = memoize((theme: Theme) => StyleSheet.create(build(theme)));
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
