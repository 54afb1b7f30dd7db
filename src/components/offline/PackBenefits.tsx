import MapIcon from 'lucide-react-native/icons/map';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Stack, Text } from '@/components/ui';

const benefits = [
  { name: 'search', icon: Search },
  { name: 'map', icon: MapIcon },
  { name: 'checkIn', icon: MapPinCheck },
] as const;

/** What a downloaded country gives, for riders who have none yet. */
export function PackBenefits() {
  const { t } = useTranslation('offline');
  return (
    <Card>
      <Stack gap="md">
        <Text variant="heading">{t('benefits.title')}</Text>
        {benefits.map(({ name, icon }) => (
          <Row key={name} gap="md">
            <Icon icon={icon} size={18} color="accentText" />
            <Text color="textSecondary" style={styles.benefit}>
              {t(`benefits.${name}`)}
            </Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  benefit: { flex: 1 },
});
