import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Screen } from '@/components/ui';
import { spacing } from '@/constants';
import { PackBenefits } from './PackBenefits';

/** Stands in for Offline Maps for a free rider who has no stored pack. */
export function LockedOfflineMaps() {
  const { t } = useTranslation(['offline', 'pro']);
  const navigation = useNavigation();
  const openPaywall = () => navigation.navigate('Paywall', { benefit: 'offlineMaps' });
  return (
    <Screen
      scroll
      title={t('title')}
      footer={<Button label={t('pro:goPro')} onPress={openPaywall} />}
    >
      <EmptyState
        sky="night"
        terrain="vert"
        icon={Lock}
        title={t('locked.title')}
        message={t('locked.message')}
      >
        <View style={styles.benefits}>
          <PackBenefits />
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefits: { alignSelf: 'stretch', marginTop: spacing.lg },
});
