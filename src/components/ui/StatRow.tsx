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

/** A card of large numerals, each above its label, or beside it at large text sizes. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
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
          <NumeralText variant="title" color={color}>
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
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  rowLabel: { flex: 1 },
  stat: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
