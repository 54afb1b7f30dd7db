import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EditQueue,
  FlagQueue,
  ParkQueue,
  type QueueName,
} from '@/components/community/ModerationQueues';
import { ModeratorScreen } from '@/components/community/ModeratorScreen';
import { useDecisions } from '@/components/community/useDecisions';
import { IconButton, SegmentedControl } from '@/components/ui';
import { useQueueCounts } from '@/hooks/community/useModeration';
import { useFormat } from '@/hooks/useFormat';
import type { RootScreenProps } from '@/navigation/types';

const QUEUE_NAMES: readonly QueueName[] = ['parks', 'edits', 'flags'];

export function ModerationScreen({ navigation }: RootScreenProps<'Moderation'>) {
  const { t } = useTranslation('community');
  const { formatNumber } = useFormat();
  const [queue, setQueue] = useState<QueueName>('parks');
  const { data: counts } = useQueueCounts();
  const { decisions, sheet } = useDecisions();
  const options = QUEUE_NAMES.map((value) => {
    const name = t(`moderation.queues.${value}`);
    return { value, label: counts?.[value] ? `${name} · ${formatNumber(counts[value])}` : name };
  });
  return (
    <ModeratorScreen
      title={t('moderation.title')}
      action={
        <IconButton
          icon={History}
          label={t('moderation.history')}
          onPress={() => navigation.navigate('ModerationHistory')}
        />
      }
      controls={
        <SegmentedControl
          label={t('moderation.queue')}
          options={options}
          value={queue}
          onChange={setQueue}
        />
      }
    >
      {queue === 'parks' && <ParkQueue />}
      {queue === 'edits' && <EditQueue decisions={decisions} />}
      {queue === 'flags' && <FlagQueue decisions={decisions} />}
      {sheet}
    </ModeratorScreen>
  );
}
