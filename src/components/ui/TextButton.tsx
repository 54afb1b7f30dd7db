import { StyleSheet } from 'react-native';
import { type ColorName, MIN_TOUCH_TARGET } from '@/constants';
import { useTheme } from '@/lib/theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  color?: ColorName;
}

/** An inline action. It is underlined where its colour equals that of body text. */
export function TextButton({ label, color = 'accentText', style, ...props }: TextButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.target, style]} {...props}>
      <Text
        variant="control"
        color={color}
        style={colors[color] === colors.text && styles.underlined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});
