import { useTranslation } from 'react-i18next';
import { CheckInAttempt } from '@/components/sessions/CheckInAttempt';
import { SessionLoadingScreen } from '@/components/sessions/SessionLoadingScreen';
import { useCheckInPark } from '@/hooks/sessions/useCheckInPark';
import type { RootScreenProps } from '@/navigation/types';

export function CheckInScreen({ route }: RootScreenProps<'CheckIn'>) {
  const { t } = useTranslation('sessions');
  const { park, query } = useCheckInPark(route.params.parkId);
  if (!park) return <SessionLoadingScreen title={t('checkIn.action')} query={query} />;
  return <CheckInAttempt park={park} />;
}
