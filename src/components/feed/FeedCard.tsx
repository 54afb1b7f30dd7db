import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RiderRow } from '@/components/friends/RiderRow';
import { Card } from '@/components/ui';
import { spacing } from '@/constants';
import { useClockValue } from '@/hooks/useClockValue';
import { useFormat } from '@/hooks/useFormat';
import type { FeedItem } from '@/lib/api/feed';
import { BadgeActivity } from './BadgeActivity';
import { CheerButton } from './CheerButton';
import { CheerSummary } from './CheerSummary';
import { ReviewActivity } from './ReviewActivity';
import { SessionActivity } from './SessionActivity';

interface FeedCardProps {
  item: FeedItem;
  isOwn: boolean;
  onShowCheerers: (activityId: string) => void;
}

export const FeedCard = memo(({ item, isOwn, onShowCheerers }: FeedCardProps) => {
  const { t } = useTranslation('friends');
  const { formatDuration, formatRelativeTime } = useFormat();
  const { actor, park, session, badge, review } = item;
  const age = useClockValue(() => formatRelativeTime(item.createdAt));
  const action = session?.durationSeconds
    ? t('feed.rodeFor', { duration: formatDuration(session.durationSeconds) })
    : t(`feed.${item.type}`);

  return (
    <Card role="article" style={styles.card}>
      <RiderRow
        rider={actor}
        name={isOwn ? t('feed.you') : undefined}
        // No-break spaces move the whole age to the second line.
        subtitle={`${action}\u00a0· ${age.replaceAll(' ', '\u00a0')}`}
      >
        {/* The key keeps a pending cheer from following a recycled row. */}
        {!isOwn && <CheerButton key={item.id} item={item} />}
      </RiderRow>
      {session && park && (
        <SessionActivity session={session} park={park} handle={actor.handle} isOwn={isOwn} />
      )}
      {review && park && <ReviewActivity review={review} park={park} />}
      {badge && <BadgeActivity badge={badge} />}
      {isOwn && <CheerSummary item={item} onPress={() => onShowCheerers(item.id)} />}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: 10, paddingTop: spacing.md } });
