import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FixedBarText, ProBadge, RiseIn, Row, Text } from '@/components/ui';
import { radius, spacing } from '@/constants';
import { useFormat } from '@/hooks/useFormat';
import type { LeaderboardCategory, LeaderboardItem } from '@/lib/api/leaderboards';
import { createThemedStyles } from '@/lib/theme';
import { RankedAvatar } from './RankedAvatar';
import { RankedItemLink } from './RankedItemLink';

/** From left to right. */
export const PODIUM_STEPS = [
  { rank: 2, name: 'second', color: 'silver', height: 84, avatarSize: 52 },
  { rank: 1, name: 'first', color: 'gold', height: 106, avatarSize: 64 },
  { rank: 3, name: 'third', color: 'bronze', height: 70, avatarSize: 52 },
] as const;

interface PodiumStepProps {
  step: (typeof PODIUM_STEPS)[number];
  /** Absent while nobody holds the step's rank. */
  item: LeaderboardItem | undefined;
  category: LeaderboardCategory;
}

function PodiumStep({ step, item, category }: PodiumStepProps) {
  const { t } = useTranslation('ranks');
  const { formatNumber } = useFormat();
  const styles = useStyles();
  const name = item ? (item.rider?.handle ?? t('anonymous')) : t('podium.vacant');
  const content = (
    <>
      <View style={styles.avatar}>
        <RankedAvatar handle={item?.rider?.handle} size={step.avatarSize} ring={step.color} />
        {item?.rider?.isPro && (
          <View style={styles.proBadge}>
            <ProBadge />
          </View>
        )}
      </View>
      <Text
        variant="captionStrong"
        color={item?.rider ? 'text' : 'textSecondary'}
        align="center"
        numberOfLines={1}
      >
        {name}
      </Text>
      <View style={[styles.block, { minHeight: step.height }]}>
        <Text variant="heading" color={item ? step.color : 'textSecondary'}>
          {item ? formatNumber(item.value) : '–'}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(`podium.${step.name}`)}
        </Text>
      </View>
    </>
  );
  return item ? (
    <RankedItemLink item={item} category={category} style={styles.step}>
      {content}
    </RankedItemLink>
  ) : (
    <View style={styles.step}>{content}</View>
  );
}

interface PodiumProps {
  items: readonly LeaderboardItem[];
  category: LeaderboardCategory;
}

export function Podium({ items, category }: PodiumProps) {
  return (
    <Row align="flex-end">
      {PODIUM_STEPS.map((step) => (
        <PodiumStep
          key={step.rank}
          step={step}
          item={items.find((item) => item.rank === step.rank)}
          category={category}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flex: 1, gap: 6 },
  avatar: { alignItems: 'center' },
  proBadge: { position: 'absolute', bottom: -spacing.xs },
  block: {
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radius.tag,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
