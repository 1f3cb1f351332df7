import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './themes';

const PAPER_FONTS = configureFonts({ config: { fontFamily: 'System', letterSpacing: 0 } });

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: PAPER_FONTS,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.inset,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { primary, background, card, text, border, error } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, card, text, border, notification: error },
  };
}
