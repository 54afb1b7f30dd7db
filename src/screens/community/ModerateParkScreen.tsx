import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { DecisionButton } from '@/components/community/DecisionButton';
import { FlagReasons } from '@/components/community/FlagReasons';
import { ModeratorScreen } from '@/components/community/ModeratorScreen';
import { ParkInspection, ParkInspectionPreloader } from '@/components/community/ParkInspection';
import { type Decisions, useDecisions } from '@/components/community/useDecisions';
import { Card, IconButton, QueryContent, Row, SkeletonCards } from '@/components/ui';
import { useFlaggedTargets } from '@/hooks/community/useModeration';
import { usePark } from '@/hooks/explore/usePark';
import type { ParkDetail } from '@/lib/api/parks';
import type { RootScreenProps } from '@/navigation/types';

interface ParkDecisionsProps {
  park: ParkDetail;
  /** Set for a reported park, and absent for a submitted one. */
  flagId: string | undefined;
  decisions: Decisions;
}

function ParkDecisions({ park: { id, name, status }, flagId, decisions }: ParkDecisionsProps) {
  const target = { targetType: 'park', targetId: id, flagId } as const;
  const button = { decisions, size: 'large' } as const;
  if (!flagId) {
    return (
      <Row wrap>
        <DecisionButton
          {...button}
          request={{ type: 'reject', ...target }}
          confirmation={{ kind: 'rejectPark', name }}
        />
        <DecisionButton {...button} request={{ type: 'approve', ...target }} variant="primary" />
      </Row>
    );
  }
  return (
    <Row wrap>
      <DecisionButton {...button} request={{ type: 'dismiss', ...target }} />
      {status === 'approved' && (
        <DecisionButton
          {...button}
          request={{ type: 'close', ...target }}
          confirmation={{ kind: 'close', name }}
          variant="danger"
        />
      )}
    </Row>
  );
}

function ParkReports({ parkId }: { parkId: string }) {
  const target = useFlaggedTargets().items.find(({ id }) => id === parkId);
  return target ? (
    <Card outline="danger">
      <FlagReasons target={target} />
    </Card>
  ) : null;
}

export function ModerateParkScreen({ route, navigation }: RootScreenProps<'ModeratePark'>) {
  const { t } = useTranslation('community');
  const { parkId, position, flagId } = route.params;
  const query = usePark(parkId);
  const { decisions, sheet } = useDecisions(navigation.goBack);
  return (
    <ModeratorScreen
      scroll
      title={t(flagId ? 'moderation.reportedPark' : 'moderation.submittedPark')}
      action={
        flagId && (
          <IconButton
            icon={PencilLine}
            label={t('edit.title')}
            onPress={() => navigation.navigate('SuggestEdit', { parkId })}
          />
        )
      }
      footer={
        query.data && <ParkDecisions park={query.data} flagId={flagId} decisions={decisions} />
      }
    >
      {flagId && <ParkReports parkId={parkId} />}
      <QueryContent query={query} skeleton={<SkeletonCards />}>
        {(park) => <ParkInspection park={park} flagId={flagId} decisions={decisions} />}
      </QueryContent>
      <ParkInspectionPreloader parkId={parkId} position={position} />
      {sheet}
    </ModeratorScreen>
  );
}
