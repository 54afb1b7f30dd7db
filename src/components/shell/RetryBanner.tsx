import { useMutation } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useConnection } from '@/hooks/useConnection';

/** Shown under every screen's header while the server cannot be reached. */
export function RetryBanner() {
  const { t } = useTranslation();
  const { isOffline, retry } = useConnection();
  const reconnect = useMutation({ mutationFn: retry });

  if (!isOffline) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      message={reconnect.isPending ? t('retrying') : t('offline')}
      actionLabel={t('retry')}
      onAction={() => reconnect.mutate()}
    />
  );
}
