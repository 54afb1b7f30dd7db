import { StyleSheet } from 'react-native';
import { type Colors, palettes } from '@/constants';
import { useTheme } from './ThemeProvider';

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    dark: StyleSheet.create(createStyles(palettes.dark)),
    light: StyleSheet.create(createStyles(palettes.light)),
  };
  // biome-ignore lint/correctness/noComponentHookFactories: callers run this once, at module scope.
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
