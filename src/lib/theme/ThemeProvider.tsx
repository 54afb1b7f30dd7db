import { createContext, type ReactNode, use } from 'react';
import { type ColorScheme, type Colors, palettes } from '@/constants';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const themes: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: palettes.dark },
  light: { scheme: 'light', colors: palettes.light },
};

const ThemeContext = createContext(themes.dark);

/** Sets the colour scheme of `children`. Nest one to keep a subtree in a fixed scheme. */
export function ThemeProvider({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
