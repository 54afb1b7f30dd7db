import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '@/constants';
import { Field, type FieldProps } from './Field';
import { useFillStyle } from './FillContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string | null | undefined;
  placeholder: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A form field that shows a chosen value and opens its picker. */
export function SelectField({ value, placeholder, disabled, onPress, ...field }: SelectFieldProps) {
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}, ${value ?? placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.control, useFillStyle()]}
      >
        <Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon icon={ChevronDown} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
  },
  value: { flex: 1, fontSize: 16 },
});
