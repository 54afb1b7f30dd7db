import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, fonts, type TextVariant, typography } from '@/constants';
import { useTheme } from '@/lib/theme';

/** Condensed variants start large, so they follow the system text size only up to this factor. */
const MAX_CONDENSED_SCALE = 1.3;
const MAX_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const isCondensed = typography[variant].fontFamily === fonts.condensed;
  return (
    <NativeText
      maxFontSizeMultiplier={isCondensed ? MAX_CONDENSED_SCALE : MAX_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align, minWidth: 0 }, style]}
      {...props}
    />
  );
}
