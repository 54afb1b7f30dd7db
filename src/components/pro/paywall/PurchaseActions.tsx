import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, useToast } from '@/components/ui';
import { usePurchase, useRestore } from '@/hooks/pro/useBilling';
import { useFormat } from '@/hooks/useFormat';
import type { Plan } from '@/lib/billing/billing';
import { formatPrice } from '@/lib/billing/prices';
import { triggerHaptic } from '@/lib/haptics';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

/** Buys `plan` or restores a purchase, then returns to the screen that was locked. */
export function PurchaseActions({ plan }: { plan: Plan | undefined }) {
  const { t } = useTranslation('pro');
  const navigation = useNavigation();
  const showToast = useToast();
  const { locale } = useFormat();
  const [error, setError] = useState<Error>();

  function createCallbacks(successMessage: string) {
    return {
      onMutate: () => setError(undefined),
      onError: setError,
      onSuccess() {
        triggerHaptic('success');
        showToast(successMessage, 'celebration');
        // The rider may have closed the Paywall while the store was working.
        if (navigation.isFocused()) navigation.goBack();
      },
    };
  }
  const purchase = usePurchase(createCallbacks(t('paywall.welcome')));
  const restore = useRestore(createCallbacks(t('paywall.restored')));

  return (
    <>
      {error && <Banner tone="danger" icon={CircleAlert} message={getErrorMessage(error)} />}
      {plan && (
        <Button
          label={t('paywall.continue', {
            price: t(`paywall.pricePer.${plan.period}`, {
              price: formatPrice(plan.price, plan.currency, locale),
            }),
          })}
          loading={purchase.isPending}
          disabled={restore.isPending}
          onPress={() => purchase.mutate(plan.id)}
        />
      )}
      <Button
        variant="ghost"
        size="small"
        label={t('paywall.restore')}
        loading={restore.isPending}
        disabled={purchase.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );
}
