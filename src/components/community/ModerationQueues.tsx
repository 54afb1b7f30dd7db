import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Icon, PagedList, Row, Stack, Text } from '@/components/ui';
import {
  useFlaggedTargets,
  usePendingEdits,
  usePendingParks,
} from '@/hooks/community/useModeration';
import { useFormat } from '@/hooks/useFormat';
import type { PendingPark } from '@/lib/api/moderation';
import { FlagCard } from './FlagCard';
import { ParkLine } from './ParkLine';
import { PendingEditCard } from './PendingEditCard';
import type { Decisions } from './useDecisions';

export type QueueName = 'parks' | 'edits' | 'flags';

function EmptyQueue({ queue }: { queue: QueueName }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={CheckCheck}
      terrain="pumpTrack"
      title={t('moderation.emptyTitle')}
      message={t(`moderation.empty.${queue}`)}
      actionLabel={t('moderation.viewHistory')}
      onAction={() => navigation.navigate('ModerationHistory')}
    />
  );
}

function PendingParkCard({ item: { park, submitter, createdAt } }: { item: PendingPark }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormat();
  const position = { lat: park.lat, lng: park.lng };
  const handle = submitter?.handle ?? t('moderation.deletedRider');
  return (
    <Card onPress={() => navigation.navigate('ModeratePark', { parkId: park.id, position })}>
      <Row>
        <Stack flex>
          <ParkLine park={park}>
            <Text variant="caption" color="textSecondary">
              {t('moderation.byline', { handle, age: formatRelativeTime(createdAt) })}
            </Text>
          </ParkLine>
        </Stack>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Row>
    </Card>
  );
}

export function ParkQueue() {
  const parks = usePendingParks();
  return (
    <PagedList
      query={parks}
      items={parks.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PendingParkCard item={item} />}
      empty={<EmptyQueue queue="parks" />}
    />
  );
}

export function EditQueue({ decisions }: { decisions: Decisions }) {
  const edits = usePendingEdits();
  return (
    <PagedList
      query={edits}
      items={edits.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PendingEditCard edit={item} decisions={decisions} />}
      empty={<EmptyQueue queue="edits" />}
    />
  );
}

export function FlagQueue({ decisions }: { decisions: Decisions }) {
  const targets = useFlaggedTargets();
  return (
    <PagedList
      query={targets}
      items={targets.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <FlagCard target={item} decisions={decisions} />}
      empty={<EmptyQueue queue="flags" />}
    />
  );
}
