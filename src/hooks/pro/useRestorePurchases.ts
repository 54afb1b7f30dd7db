import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import { useRestore } from './useBilling';

/** Restores purchases and reports the result in a toast. */
export function useRestorePurchases() {
  const { t } = useTranslation('pro');
  const showToast = useToast();
  return useRestore({
    onSuccess: () => showToast(t('paywall.restored')),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
}
