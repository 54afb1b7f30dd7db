import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LimitedText, ProBadge, RiseIn, Text } from '@/components/ui';
import { radius, spacing } from '@/constants';
import { useFormat } from '@/hooks/useFormat';
import type { LeaderboardCategory, LeaderboardItem } from '@/lib/api/leaderboards';
import { mixColors, useTheme } from '@/lib/theme';
import { RankedAvatar } from './RankedAvatar';
import { RankedItemLink } from './RankedItemLink';

/** From left to right. */
export const PODIUM_STEPS = [
  { rank: 2, name: 'second', color: 'silver', height: 96, avatarSize: 52, delayMs: 80 },
  { rank: 1, name: 'first', color: 'gold', height: 114, avatarSize: 64, delayMs: 160 },
  { rank: 3, name: 'third', color: 'bronze', height: 82, avatarSize: 52, delayMs: 0 },
] as const;

const MEDAL_TINT_RATIO = 0.1;

interface PodiumStepProps {
  step: (typeof PODIUM_STEPS)[number];
  /** Absent while nobody holds the step's rank. */
  item: LeaderboardItem | undefined;
  category: LeaderboardCategory;
}

function PodiumStep({ step, item, category }: PodiumStepProps) {
  const { t } = useTranslation('ranks');
  const { formatNumber } = useFormat();
  const { colors } = useTheme();
  const color = item ? step.color : 'textSecondary';
  const backgroundColor = mixColors(colors.surface, colors[color], item ? MEDAL_TINT_RATIO : 0);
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
      <View style={[styles.block, { minHeight: step.height, backgroundColor }]}>
        <Text variant="tag" color={color}>
          {t(`podium.${step.name}`)}
        </Text>
        <Text variant="heading" color={item ? 'text' : 'textSecondary'}>
          {item ? formatNumber(item.value) : '–'}
        </Text>
        {item && (
          <Text variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
            {t(`units.${category}`, { count: item.value })}
          </Text>
        )}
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
  const [second, first, third] = PODIUM_STEPS.map((step) => (
    <RiseIn key={step.rank} delayMs={step.delayMs} style={styles.column}>
      <PodiumStep
        step={step}
        item={items.find((item) => item.rank === step.rank)}
        category={category}
      />
    </RiseIn>
  ));
  return (
    <LimitedText>
      <View style={styles.podium}>
        {/* Reversed, so that screen readers meet the steps in the order of their ranks. */}
        <View style={styles.topTwo}>
          {first}
          {second}
        </View>
        <View style={styles.third}>{third}</View>
      </View>
    </LimitedText>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs },
  topTwo: { flex: 2, flexDirection: 'row-reverse', alignItems: 'flex-end' },
  third: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  step: { gap: 6, paddingHorizontal: spacing.xs },
  avatar: { alignItems: 'center' },
  proBadge: { position: 'absolute', bottom: -spacing.xs },
  block: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderRadius: radius.tag,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
});
