import { View } from 'react-native';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { createThemedStyles } from '@/lib/theme';
import type { Choice } from './ChoiceChips';
import { useFillStyle } from './FillContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { LIMITED_TEXT_SCALE } from './textScale';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  /** An option with an `icon` shows only the icon. */
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const textTargetStyle = useIsNarrowWindow() ? styles.labelSizedTarget : styles.equalTarget;
  return (
    <View role="tablist" aria-label={label} style={[styles.track, useFillStyle()]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, option.icon ? styles.iconTarget : textTargetStyle]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon ? (
                <Icon icon={option.icon} size={18} color={color} />
              ) : (
                <Text
                  variant="control"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
                >
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radius.input },
  target: { minHeight: MIN_TOUCH_TARGET, paddingVertical: spacing.xs },
  iconTarget: { width: MIN_TOUCH_TARGET },
  equalTarget: { flex: 1 },
  labelSizedTarget: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: 9,
  },
  selected: { backgroundColor: colors.accent },
}));
