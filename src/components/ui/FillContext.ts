import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';
import { floatingShadow } from '@/constants';
import { useTheme } from '@/lib/theme';

/** The fill that sets a control apart from its parent. Cards and sheets provide `elevated`. */
export const FillContext = createContext<'surface' | 'elevated' | 'floating'>('surface');

export function useFillStyle(): ViewStyle {
  const fill = use(FillContext);
  const backgroundColor = useTheme().colors[fill];
  return fill === 'floating' ? { backgroundColor, boxShadow: floatingShadow } : { backgroundColor };
}
