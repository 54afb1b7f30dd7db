export { applyOpacity, mixColors } from './color';
export { createThemedStyles } from './createThemedStyles';
export { getNavigationTheme } from './navigationTheme';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { useAppFonts } from './useAppFonts';
