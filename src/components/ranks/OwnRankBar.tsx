import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Avatar, LimitedText, Stack, Text, Touchable, useIsLargeText } from '@/components/ui';
import { floatingShadow, radius, spacing } from '@/constants';
import { useMe } from '@/hooks/account/useMe';
import { useFormat } from '@/hooks/useFormat';
import type { LeaderboardCategory, Standing } from '@/lib/api/leaderboards';
import { getStandingStatus } from '@/lib/ranks/standingStatus';
import { createThemedStyles } from '@/lib/theme';

const MAX_SHOWN_TOP_PERCENT = 50;

function describeStatus(t: TFunction<'ranks'>, standing: Standing, category: LeaderboardCategory) {
  const status = getStandingStatus(standing);
  switch (status.kind) {
    case 'behind': {
      // A longest streak is passed by a whole new streak, not by adding to the old one.
      const count = status.targetValue - (category === 'streak' ? 0 : standing.currentValue);
      return t(`own.toPass.${category}`, { count, rank: status.nextRank });
    }
    case 'outdated':
      return t('own.outdated', { value: status.rankedValue });
    default:
      return t(`own.${status.kind}`);
  }
}

interface OwnRankBarProps {
  standing: Standing;
  category: LeaderboardCategory;
  onPress: () => void;
}

/** The rider's own row, pinned under the list. */
export function OwnRankBar({ standing, category, onPress }: OwnRankBarProps) {
  const { t } = useTranslation('ranks');
  const { formatNumber } = useFormat();
  const styles = useStyles();
  const { handle } = useMe();
  const { position, topPercent, currentValue } = standing;
  const isLargeText = useIsLargeText();
  // A share in the lower half is no achievement, and one beside first place says nothing.
  const hasShare =
    topPercent !== null && topPercent <= MAX_SHOWN_TOP_PERCENT && position?.rank !== 1;
  const title = hasShare ? t('own.youInTop', { percent: topPercent }) : t('own.you');
  const status = describeStatus(t, standing, category);
  const label = t(position ? 'own.rankedLabel' : 'own.unrankedLabel', {
    rank: position?.rank,
    title,
    value: t(`values.${category}`, { count: currentValue }),
    status,
  });

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.bar}>
      <LimitedText>
        <Text variant="numeral" color="onAccent" style={styles.rank}>
          {position ? formatNumber(position.rank) : '–'}
        </Text>
        {!isLargeText && <Avatar handle={handle} size={36} />}
        <Stack flex>
          <Text variant="bodyStrong" color="onAccent" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="onAccent">
            {status}
          </Text>
        </Stack>
        <Text variant="numeral" color="onAccent" style={styles.value}>
          {formatNumber(currentValue)}
        </Text>
      </LimitedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
    boxShadow: floatingShadow,
  },
  value: { fontSize: 24, lineHeight: 28 },
  rank: { minWidth: 28 },
}));
