import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { palettes } from '@/constants';
import { useSettings } from '@/lib/stores/settings';
import { ThemeProvider } from '@/lib/theme';

/** Follows the system's colour scheme unless Settings overrides it. */
export function AppThemeProvider({ children }: { children: ReactNode }) {
  const { theme } = useSettings();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = theme === 'system' ? systemScheme : theme;

  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: palettes[scheme].background }}>{children}</View>
    </ThemeProvider>
  );
}
