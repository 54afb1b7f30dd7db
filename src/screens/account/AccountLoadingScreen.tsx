import { ErrorState, Logo, Stack } from '@/components/ui';

interface AccountLoadingScreenProps {
  error: Error | null;
  onRetry: () => void;
}

/** Continues the splash screen until the account has loaded from the cache or the server. */
export function AccountLoadingScreen({ error, onRetry }: AccountLoadingScreenProps) {
  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <Stack flex align="center" justify="center">
      <Logo size={96} />
    </Stack>
  );
}
