import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, type Theme } from '@/constants/colors';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const sheets = { light: StyleSheet.create(build(lightTheme)), dark: StyleSheet.create(build(darkTheme)) };
  return function useStyles(): Styles {
    return sheets[useTheme().scheme];
  };
}
