import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './themes';
import { useTheme } from './useTheme';

/** Builds a component's styles once for each theme, and returns the hook that selects them. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
