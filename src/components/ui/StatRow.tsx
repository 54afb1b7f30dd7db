import { StyleSheet, View } from 'react-native';
import { type ColorName, spacing } from '@/constants';
import { Card } from './Card';
import { NumeralText } from './NumeralText';
import { Text } from './Text';
import { useIsLargeText } from './textScale';

export interface Stat {
  label: string;
  value: string | number;
  color?: ColorName;
}

interface StatRowProps {
  stats: readonly Stat[];
  /** A smaller variant suits long values, such as dates. */
  valueVariant?: 'title' | 'heading' | 'numeral';
}

/** A card of large numerals, each above its label, or beside it at large text sizes. */
export function StatRow({ stats, valueVariant = 'title' }: StatRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {stats.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.stat, isLargeText && styles.fullRow]}
        >
          <NumeralText variant={valueVariant} color={color}>
            {String(value)}
          </NumeralText>
          <Text
            variant="caption"
            color="textSecondary"
            align={isLargeText ? 'left' : 'center'}
            style={isLargeText && styles.rowLabel}
          >
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  fullRow: {
    width: '100%',
    flexDirection: 'row-reverse',
    // A long value moves under its label.
    flexWrap: 'wrap-reverse',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  rowLabel: { flexGrow: 1, maxWidth: '100%' },
  stat: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
