import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, Icon, Row, Text, Touchable, useIsLargeText } from '@/components/ui';
import { radius, spacing } from '@/constants';
import type { ConditionValues } from '@/lib/community/forms';
import { triggerHaptic } from '@/lib/haptics';
import { createThemedStyles } from '@/lib/theme';
import { CONDITION_ICONS, type ConditionValue } from './conditionIcons';

const MAX_SINGLE_ROW_TILE_COUNT = 4;

/** Five tiles wrap as three and two, and large text leaves room for two in a row. */
function getTileBasis(tileCount: number, isLargeText: boolean) {
  if (isLargeText) return '40%';
  return tileCount > MAX_SINGLE_ROW_TILE_COUNT ? '30%' : '20%';
}

interface ConditionTilesProps {
  control: Control<ConditionValues>;
  name: 'crowd' | 'vibe' | 'surface';
  values: readonly ConditionValue[];
}

/** One question of a condition report, as tiles that are easy to hit between runs. */
export function ConditionTiles({ control, name, values }: ConditionTilesProps) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const flexBasis = getTileBasis(values.length, useIsLargeText());
  const { field, fieldState } = useController({ control, name });
  const label = t(`conditions.fields.${name}`);
  return (
    <Field ref={field.ref} label={label} error={fieldState.error?.message}>
      <Row wrap align="stretch" role="radiogroup" aria-label={label}>
        {values.map((value) => {
          const isSelected = field.value === value;
          const color = isSelected ? 'onAccent' : 'text';
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                triggerHaptic('selection');
                field.onChange(value);
              }}
              style={[styles.tile, { flexBasis }, isSelected && styles.selected]}
            >
              <Icon icon={CONDITION_ICONS[value]} size={22} color={color} />
              <Text variant="control" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {t(`conditions.values.${value}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent },
}));
