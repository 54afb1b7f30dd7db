import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants';
import { useBadgeText } from '@/hooks/pro/useBadgeText';
import { useFormat } from '@/hooks/useFormat';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import type { Badge } from '@/lib/api/badges';
import { applyOpacity, useTheme } from '@/lib/theme';
import { BadgeEmblem } from '../BadgeEmblem';

export function BigNumber({ value, unit }: { value: number; unit: string }) {
  const { formatNumber } = useFormat();
  const isTall = useIsTallWindow();
  return (
    <Row accessible wrap align="baseline" style={styles.bigNumber}>
      <Text variant={isTall ? 'hero' : 'display'} color="accentText">
        {formatNumber(value)}
      </Text>
      <Text variant="title">{unit}</Text>
    </Row>
  );
}

/** Numerals above their labels, two in a row. */
export function FigureGrid({ figures }: { figures: { label: string; value: number }[] }) {
  const { formatNumber } = useFormat();
  const isTall = useIsTallWindow();
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant={isTall ? 'display' : 'title'}>{formatNumber(value)}</Text>
          <Text variant="label">{label}</Text>
        </View>
      ))}
    </View>
  );
}

export function Ranking({ items }: { items: { name: string; sessionCount: number }[] }) {
  const { formatNumber } = useFormat();
  const visibleItems = items.slice(0, useIsTallWindow() ? 4 : 3);
  return (
    <Stack gap="xs">
      {[...visibleItems.entries()].map(([rank, { name, sessionCount }]) => (
        <Row key={rank} accessible gap="md">
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="numeral" color="accentText">
            {`${formatNumber(sessionCount)}×`}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

export function MonthBars({ months }: { months: { date: string; sessionCount: number }[] }) {
  const { colors } = useTheme();
  const { formatLocalDate } = useFormat();
  const maxHeight = useIsTallWindow() ? 84 : 44;
  const highestCount = Math.max(...months.map((month) => month.sessionCount));
  return (
    <Row aria-hidden gap="xs" align="flex-end">
      {months.map(({ date, sessionCount }) => (
        <Stack key={date} flex gap="xs">
          <View
            style={{
              height: Math.max(3, (maxHeight * sessionCount) / highestCount),
              borderRadius: 4,
              backgroundColor:
                sessionCount === highestCount ? colors.accent : applyOpacity(colors.text, 0.4),
            }}
          />
          <Text variant="tag" align="center" maxFontSizeMultiplier={1}>
            {formatLocalDate(date, 'monthShort').charAt(0).toUpperCase()}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

export function BadgeRow({ badges }: { badges: Badge[] }) {
  const { getName } = useBadgeText();
  return (
    <View style={styles.badges}>
      {badges.map((badge) => (
        <View key={badge.id} style={styles.badge}>
          <BadgeEmblem badge={badge} size={64} />
          <Text variant="tag" align="center">
            {getName(badge)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bigNumber: { rowGap: 0, marginTop: -spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  figure: { width: '50%', paddingRight: spacing.sm },
  name: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginTop: spacing.xs },
  badge: { width: '33.33%', alignItems: 'center' },
});
