import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { RiderName } from '@/components/friends/RiderName';
import { Stack, Text, useIsLargeText } from '@/components/ui';
import { radius, spacing } from '@/constants';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { LeaderboardCategory, LeaderboardItem } from '@/lib/api/leaderboards';
import { createThemedStyles } from '@/lib/theme';
import { RankedAvatar } from './RankedAvatar';
import { RankedItemLink } from './RankedItemLink';

interface LeaderboardRowProps {
  item: LeaderboardItem;
  category: LeaderboardCategory;
  isOwn: boolean;
  /** False where every rider is from one country. */
  showsCountry: boolean;
}

export const LeaderboardRow = memo(
  ({ item, category, isOwn, showsCountry }: LeaderboardRowProps) => {
    const { t } = useTranslation(['ranks', 'common']);
    const { formatCountry, formatNumber } = useFormat();
    const styles = useStyles();
    const isLargeText = useIsLargeText();
    const isNarrow = useIsNarrowWindow();
    const { rider } = item;

    function describeRider({ discipline, country }: NonNullable<LeaderboardItem['rider']>): string {
      const disciplineName = t(`common:disciplines.${discipline}`);
      if (!showsCountry) return disciplineName;
      return isNarrow ? formatCountry(country) : `${disciplineName} · ${formatCountry(country)}`;
    }

    return (
      <RankedItemLink item={item} category={category} style={[styles.row, isOwn && styles.ownRow]}>
        <Text variant="numeral" color={isOwn ? 'accentText' : 'textSecondary'} style={styles.rank}>
          {formatNumber(item.rank)}
        </Text>
        {!isLargeText && <RankedAvatar handle={rider?.handle} size={36} />}
        <Stack flex>
          <RiderName name={rider?.handle ?? t('anonymous')} isPro={rider?.isPro} />
          {rider && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {describeRider(rider)}
            </Text>
          )}
        </Stack>
        <Text variant="numeral" style={styles.value}>
          {formatNumber(item.value)}
        </Text>
      </RankedItemLink>
    );
  },
);

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  ownRow: { backgroundColor: colors.surface },
  value: { fontSize: 24, lineHeight: 28 },
  rank: { minWidth: 28 },
}));
