import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palettes } from '@/constants';
import { ThemeProvider } from '@/lib/theme';

/** The root of a screen that is dark in both themes, because night-time art fills it. */
export function DarkScheme({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <View style={{ flex: 1, backgroundColor: palettes.dark.background }}>{children}</View>
    </ThemeProvider>
  );
}
