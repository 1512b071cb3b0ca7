import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const light: Theme = { scheme: 'light', colors: lightColors };
const dark: Theme = { scheme: 'dark', colors: darkColors };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? dark : light;
}

/** Builds a style sheet once per scheme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles(): Styles {
    return sheets[useTheme().scheme];
  };
}
