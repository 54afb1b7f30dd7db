import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ProgressBar, Row, Stack, Text, TextButton } from '@/components/ui';
import { spacing } from '@/constants';
import { useMe } from '@/hooks/account/useMe';
import { MAX_PINNED_BADGES } from '@/lib/api/badges';
import { FriendPickerSheet } from './FriendPickerSheet';

interface CollectionSummaryProps {
  unlockedCount: number;
  totalCount: number;
}

export function CollectionSummary({ unlockedCount, totalCount }: CollectionSummaryProps) {
  const { t } = useTranslation('pro');
  const { isPro } = useMe();
  const [isPickingFriend, setIsPickingFriend] = useState(false);
  const title = t('badges.unlockedCount', { unlocked: unlockedCount, total: totalCount });
  return (
    <Card style={{ paddingTop: spacing.sm }}>
      <Stack gap="sm">
        <Row wrap justify="space-between">
          <Text variant="heading">{title}</Text>
          <TextButton label={t('badges.compare')} onPress={() => setIsPickingFriend(true)} />
        </Row>
        <ProgressBar label={title} progress={unlockedCount / totalCount} />
        <Text variant="caption" color="textSecondary">
          {t(isPro ? 'badges.pinHintPro' : 'badges.pinHint', { limit: MAX_PINNED_BADGES })}
        </Text>
      </Stack>
      {isPickingFriend && <FriendPickerSheet onClose={() => setIsPickingFriend(false)} />}
    </Card>
  );
}
