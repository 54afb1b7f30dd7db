import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmittedParkList, SuggestedEditList } from '@/components/community/SubmissionLists';
import { IconButton, Screen, SegmentedControl } from '@/components/ui';
import type { RootScreenProps } from '@/navigation/types';

const VIEWS = ['parks', 'edits'] as const;

export function MySubmissionsScreen({ navigation }: RootScreenProps<'MySubmissions'>) {
  const { t } = useTranslation('community');
  const [view, setView] = useState<(typeof VIEWS)[number]>('parks');
  return (
    <Screen
      title={t('submissions.title')}
      action={
        <IconButton
          icon={Plus}
          variant="accent"
          label={t('submit.title')}
          onPress={() => navigation.navigate('SubmitPark')}
        />
      }
      controls={
        <SegmentedControl
          label={t('submissions.title')}
          options={VIEWS.map((value) => ({ value, label: t(`submissions.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'parks' ? <SubmittedParkList /> : <SuggestedEditList />}
    </Screen>
  );
}
