import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './palettes';

/** The app reads the system's setting once, so that each piece of text need not listen to it. */
export const DarkContext = createContext(false);

export function useTheme(): Theme {
  return useContext(DarkContext) ? darkTheme : lightTheme;
}

/** Builds a style sheet for light and one for dark, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles
): () => Styles {
  const light = StyleSheet.create(build(lightTheme));
  const dark = StyleSheet.create(build(darkTheme));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
