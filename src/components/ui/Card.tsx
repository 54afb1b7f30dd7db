import { StyleSheet, View, type ViewProps } from 'react-native';
import { type ColorName, radius, spacing } from '@/constants';
import { useTheme } from '@/lib/theme';
import { FillContext, useFillStyle } from './FillContext';
import { Touchable } from './Touchable';

export interface CardProps extends ViewProps {
  /** Makes the whole card one button; it must then contain no other control. */
  onPress?: () => void;
  outline?: ColorName;
}

export function Card({ onPress, outline, style, children, ...props }: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    useFillStyle(),
    outline && { borderWidth: 1, borderColor: colors[outline] },
    style,
  ];
  const content = <FillContext value="elevated">{children}</FillContext>;
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card },
});
