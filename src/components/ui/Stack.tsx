import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '@/constants';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  flex?: boolean;
}

/** Lays out `children` vertically. */
export function Stack({ gap, align, justify, flex, style, ...props }: StackProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, flex && { flex: 1 }, style]} {...props} />;
}

/** Lays out `children` horizontally, centred on the cross axis by default. */
export function Row({
  gap = 'sm',
  align = 'center',
  wrap = false,
  style,
  ...props
}: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
