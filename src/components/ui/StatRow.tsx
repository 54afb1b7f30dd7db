import { StyleSheet, View } from 'react-native';
import { type ColorName, spacing } from '@/constants';
import { Card } from './Card';
import { NumeralText } from './NumeralText';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string | number;
  color?: ColorName;
}

/** A card of large numerals, each above its label. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  return (
    <Card style={styles.card}>
      {stats.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.stat}
        >
          <NumeralText variant="title" color={color}>
            {String(value)}
          </NumeralText>
          <Text variant="caption" color="textSecondary" align="center">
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
  stat: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
