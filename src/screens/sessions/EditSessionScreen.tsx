import { useTranslation } from 'react-i18next';
import { EditSessionForm } from '@/components/sessions/EditSessionForm';
import { SessionLoadingScreen } from '@/components/sessions/SessionLoadingScreen';
import { useSession } from '@/hooks/sessions/useSession';
import type { RootScreenProps } from '@/navigation/types';

export function EditSessionScreen({ route }: RootScreenProps<'EditSession'>) {
  const { t } = useTranslation('sessions');
  const query = useSession(route.params.sessionId);
  if (!query.data) return <SessionLoadingScreen title={t('detail.edit')} query={query} />;
  return <EditSessionForm session={query.data} />;
}
