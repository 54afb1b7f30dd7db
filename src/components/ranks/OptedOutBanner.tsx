import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, LimitedText, useToast } from '@/components/ui';
import { spacing } from '@/constants';
import { useUpdatePreferences } from '@/hooks/account/useUpdatePreferences';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

/** Replaces the own row of a rider who left the public leaderboards. */
export function OptedOutBanner() {
  const { t } = useTranslation('ranks');
  const showToast = useToast();
  const { mutate: updatePreferences } = useUpdatePreferences();

  function joinLeaderboards() {
    updatePreferences(
      { isOnLeaderboards: true },
      { onError: (error) => showToast(getErrorMessage(error), 'error') },
    );
  }

  return (
    <View style={styles.container}>
      <LimitedText>
        <Banner
          icon={EyeOff}
          message={t('optedOut.message')}
          actionLabel={t('optedOut.action')}
          onAction={joinLeaderboards}
        />
      </LimitedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
