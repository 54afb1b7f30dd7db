import HandMetal from 'lucide-react-native/icons/hand-metal';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AvatarStack } from '@/components/friends/AvatarStack';
import { Icon, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_TARGET, spacing } from '@/constants';
import { useFormat } from '@/hooks/useFormat';
import type { FeedItem } from '@/lib/api/feed';

/** Who cheered one of the rider's own items. Without a cheer, it renders nothing. */
export function CheerSummary({ item, onPress }: { item: FeedItem; onPress: () => void }) {
  const { t } = useTranslation('friends');
  const { formatNumber } = useFormat();
  const { cheerCount, cheererHandles } = item;
  const [handle] = cheererHandles;
  if (!handle) return null;

  const summary =
    cheerCount > 1
      ? t('cheer.byMany', { handle, count: cheerCount - 1 })
      : t('cheer.by', { handle });
  return (
    <Touchable
      aria-label={t('cheer.listLabel', { count: cheerCount, summary })}
      onPress={onPress}
      style={styles.summary}
    >
      <AvatarStack handles={cheererHandles} size={26} outline="surface" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {summary}
      </Text>
      <Icon icon={HandMetal} size={16} color="accentText" />
      <Text variant="control">{formatNumber(cheerCount)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -spacing.xs,
  },
  text: { flex: 1 },
});
