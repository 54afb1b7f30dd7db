import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Stack, Text } from '@/components/ui';

/** Says that the parks on screen came from the device. */
export function StoredDataNotice() {
  const { t } = useTranslation('explore');
  return (
    <Row>
      <Icon icon={CloudDownload} size={16} color="textSecondary" />
      <Stack flex>
        <Text variant="caption" color="textSecondary">
          {t('storedData')}
        </Text>
      </Stack>
    </Row>
  );
}
