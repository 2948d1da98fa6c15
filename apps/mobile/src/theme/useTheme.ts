import { StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './palettes';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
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
