import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { FONT_FAMILY } from './fonts';
import { RADIUS } from './metrics';
import type { Theme } from './useTheme';

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    roundness: RADIUS.lg,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILY.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      error: colors.errorText,
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.line,
      notification: colors.fail,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILY.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILY.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILY.bold, fontWeight: 'normal' },
    },
  };
}
