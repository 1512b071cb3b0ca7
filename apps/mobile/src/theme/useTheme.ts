import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const light: Theme = { scheme: 'light', colors: lightColors };
const dark: Theme = { scheme: 'dark', colors: darkColors };

/** For the root alone, which puts it in the context. */
export const useSystemTheme = (): Theme => (useColorScheme() === 'dark' ? dark : light);

/** Every text and icon reads the theme, and a context costs them less than a subscription each. */
export const ThemeContext = createContext(light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each scheme that is used, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  const sheetFor = (theme: Theme): Styles => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
