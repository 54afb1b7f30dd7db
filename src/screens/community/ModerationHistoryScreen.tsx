import History from 'lucide-react-native/icons/history';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { DecisionButton } from '@/components/community/DecisionButton';
import { ModeratorScreen } from '@/components/community/ModeratorScreen';
import { TargetPreview } from '@/components/community/TargetPreview';
import { type Decisions, useDecisions } from '@/components/community/useDecisions';
import { Banner, Card, EmptyState, PagedList, Row, Stack, Text } from '@/components/ui';
import { useActionRecords } from '@/hooks/community/useModeration';
import { useFormat } from '@/hooks/useFormat';
import type { ActionRecord } from '@/lib/api/moderation';
import type { RootScreenProps } from '@/navigation/types';

function ActionCard({ record, decisions }: { record: ActionRecord; decisions: Decisions }) {
  const { t } = useTranslation('community');
  const { formatRelativeTime } = useFormat();
  const { targetType, targetId, content, reason, undoType } = record;
  const handle = record.moderatorHandle ?? t('moderation.deletedRider');
  return (
    <Card testID="action-card">
      <Stack gap="md">
        <Row wrap justify="space-between">
          <Text variant="label">
            {t(`moderation.targets.${targetType}`)} · {t(`moderation.results.${record.type}`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('moderation.byline', { handle, age: formatRelativeTime(record.createdAt) })}
          </Text>
        </Row>
        {content ? (
          <TargetPreview type={targetType} id={targetId} content={content} />
        ) : (
          <Text color="textSecondary">{t('moderation.deletedTarget')}</Text>
        )}
        {reason && <Banner icon={MessageSquare} message={reason} />}
        {undoType && (
          <DecisionButton
            icon={Undo}
            decisions={decisions}
            request={{ type: undoType, targetType, targetId }}
          />
        )}
      </Stack>
    </Card>
  );
}

function ActionList({ onLeave }: { onLeave: () => void }) {
  const { t } = useTranslation('community');
  const records = useActionRecords();
  const { decisions } = useDecisions();
  return (
    <PagedList
      query={records}
      items={records.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ActionCard record={item} decisions={decisions} />}
      empty={
        <EmptyState
          sky="night"
          icon={History}
          title={t('moderation.noHistoryTitle')}
          message={t('moderation.noHistoryMessage')}
          actionLabel={t('moderation.viewQueues')}
          onAction={onLeave}
        />
      }
    />
  );
}

export function ModerationHistoryScreen({ navigation }: RootScreenProps<'ModerationHistory'>) {
  const { t } = useTranslation('community');
  return (
    <ModeratorScreen title={t('moderation.history')}>
      <ActionList onLeave={() => navigation.popTo('Moderation')} />
    </ModeratorScreen>
  );
}
