import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState, Logo, Stack, TextButton } from '@/components/ui';
import { spacing } from '@/constants';
import { signOut } from '@/lib/auth/signOut';
import { useTheme } from '@/lib/theme';

interface AccountLoadingScreenProps {
  error: Error | null;
  onRetry: () => void;
}

/** Continues the splash screen until the account has loaded from the cache or the server. */
export function AccountLoadingScreen({ error, onRetry }: AccountLoadingScreenProps) {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  if (error) {
    return (
      <Stack flex align="center" style={{ paddingBottom: insets.bottom + spacing.sm }}>
        <ErrorState error={error} onRetry={onRetry} />
        <TextButton label={t('signOut.action')} color="textSecondary" onPress={signOut} />
      </Stack>
    );
  }
  return (
    <Stack flex align="center" justify="center" gap="xl">
      <Logo size={96} />
      <ActivityIndicator aria-label={t('loading')} color={colors.textSecondary} />
    </Stack>
  );
}
