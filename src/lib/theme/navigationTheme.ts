import { DefaultTheme, type Theme } from '@react-navigation/native';
import { type ColorScheme, palettes } from '@/constants';

export function getNavigationTheme(scheme: ColorScheme): Theme {
  const colors = palettes[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}
