import { useNavigation } from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, EmptyState, PagedList, Stack } from '@/components/ui';
import { useOwnEdits, useSubmissions } from '@/hooks/community/useSubmissions';
import { useOpenExplore } from '@/hooks/explore/useOpenExplore';
import type { ParkReference, Submission } from '@/lib/api/contributions';
import { EditChanges } from './EditChanges';
import { ParkLine } from './ParkLine';
import { StatusTag } from './StatusTag';

interface SubmissionCardProps {
  submission: Submission;
  status: ParkReference['status'];
  children?: ReactNode;
}

function SubmissionCard({ submission, status, children }: SubmissionCardProps) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { park, rejectionReason: reason, createdAt } = submission;
  return (
    <Card onPress={() => navigation.navigate('ParkDetail', { parkId: park.id })}>
      <Stack gap="md">
        <ParkLine park={park} />
        {children}
        <StatusTag status={status} createdAt={createdAt} />
        {reason && <Banner icon={MessageSquare} message={t('submissions.reason', { reason })} />}
      </Stack>
    </Card>
  );
}

export function SubmittedParkList() {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const submissions = useSubmissions();
  return (
    <PagedList
      query={submissions}
      items={submissions.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SubmissionCard submission={item} status={item.park.status} />}
      empty={
        <EmptyState
          sky="sunset"
          terrain="miniRamp"
          icon={MapPinPlus}
          title={t('submissions.noParksTitle')}
          message={t('submissions.noParksMessage')}
          actionLabel={t('submit.title')}
          onAction={() => navigation.navigate('SubmitPark')}
        />
      }
    />
  );
}

export function SuggestedEditList() {
  const { t } = useTranslation('community');
  const openExplore = useOpenExplore();
  const edits = useOwnEdits();
  return (
    <PagedList
      query={edits}
      items={edits.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item: edit }) => (
        <SubmissionCard submission={edit} status={edit.status}>
          <EditChanges edit={edit} />
        </SubmissionCard>
      )}
      empty={
        <EmptyState
          terrain="stairs"
          icon={PencilLine}
          title={t('submissions.noEditsTitle')}
          message={t('submissions.noEditsMessage')}
          actionLabel={t('submissions.findPark')}
          onAction={() => openExplore()}
        />
      }
    />
  );
}
