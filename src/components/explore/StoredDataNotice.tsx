import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';

/** Says that the parks on screen came from the device. */
export function StoredDataNotice() {
  const { t } = useTranslation('explore');
  return <Banner icon={CloudDownload} message={t('storedData')} />;
}
