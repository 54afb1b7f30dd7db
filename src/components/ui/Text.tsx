import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, fonts, type TextVariant, typography } from '@/constants';
import { useTheme } from '@/lib/theme';
import { LIMITED_TEXT_SCALE, MaxTextScaleContext } from './textScale';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const maxTextScale = use(MaxTextScaleContext);
  const isCondensed = typography[variant].fontFamily === fonts.condensed;
  return (
    <NativeText
      maxFontSizeMultiplier={isCondensed ? LIMITED_TEXT_SCALE : maxTextScale}
      style={[typography[variant], { color: colors[color], textAlign: align, minWidth: 0 }, style]}
      {...props}
    />
  );
}
