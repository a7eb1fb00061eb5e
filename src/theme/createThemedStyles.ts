import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';
import { useTheme } from './useTheme';

/** Builds a style sheet once for each theme, and returns a hook that gives the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
