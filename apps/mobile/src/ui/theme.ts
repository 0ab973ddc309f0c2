import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

/** Each call subscribes to the system, so only providers of `ColorSchemeContext` use it. */
export function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === 'light' ? 'light' : 'dark';
}

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[useActiveColorScheme()];
}

/** Builds a style sheet for each colour scheme, and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useActiveColorScheme()];
  };
}
