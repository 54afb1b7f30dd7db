import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, ProgressBar, Text } from '@/components/ui';
import { spacing } from '@/constants';
import { useBadgeText } from '@/hooks/pro/useBadgeText';
import type { BadgeStatus } from '@/lib/api/badges';
import { BadgeEmblem, RARITY_COLORS } from '../BadgeEmblem';

interface BadgeTileProps {
  status: BadgeStatus;
  isPinned: boolean;
  onPress: () => void;
}

export function BadgeTile({ status, isPinned, onPress }: BadgeTileProps) {
  const { t } = useTranslation('pro');
  const { getName, getGoal, getProgress, getRarity } = useBadgeText();
  const { badge, unlockedAt, progress } = status;
  const isLocked = unlockedAt === null;
  const caption = isLocked ? getProgress(badge, progress) : getGoal(badge);
  const labels = [getName(badge), getRarity(badge), caption];
  if (isLocked) labels.push(t('badges.locked'));
  if (isPinned) labels.push(t('badges.pinned'));

  return (
    <Card aria-label={labels.join(', ')} onPress={onPress} style={styles.tile}>
      <BadgeEmblem badge={badge} locked={isLocked} />
      <Text
        variant="label"
        color={isLocked ? 'textSecondary' : RARITY_COLORS[badge.rarity]}
        style={styles.rarity}
      >
        {getRarity(badge)}
      </Text>
      <Text variant="captionStrong" align="center">
        {getName(badge)}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" style={styles.caption}>
        {isPinned ? t('badges.pinned') : caption}
      </Text>
      {isLocked && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar height={4} label={caption} progress={progress / badge.criteria.threshold} />
        </View>
      )}
      <View style={styles.marker}>
        {isPinned && <Icon icon={Pin} size={13} color="accentText" filled />}
        {isLocked && <Icon icon={Lock} size={12} color="textSecondary" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  rarity: { marginTop: spacing.xs, fontSize: 10 },
  caption: { flexGrow: 1, paddingHorizontal: spacing.xxs, fontSize: 12, lineHeight: 16 },
  progress: { width: '72%', marginTop: spacing.xs },
  marker: { position: 'absolute', top: 10, right: 10 },
});
