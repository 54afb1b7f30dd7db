import { useEarlyTokenRefresh } from '@/hooks/account/useEarlyTokenRefresh';
import { useMailLanguageSync } from '@/hooks/account/useMailLanguageSync';
import { hasProfile, MeContext, useMeQuery } from '@/hooks/account/useMe';
import { useSignOutCleanup } from '@/hooks/account/useSignOutCleanup';
import { useTimeZoneSync } from '@/hooks/account/useTimeZoneSync';
import { useConnectionMonitor } from '@/hooks/useConnectionMonitor';
import { useLanguageSync } from '@/hooks/useLanguageSync';
import { useAuthUserId } from '@/lib/auth/authSession';
import { BackgroundSync } from '@/providers/BackgroundSync';
import { RiderScope } from '@/providers/RiderScope';
import { AccountLoadingScreen } from '@/screens/account/AccountLoadingScreen';
import { RootNavigator } from './RootNavigator';
import type { AppLinking } from './useLinking';

/** Chooses between Sign-in, Profile Setup and the app itself. */
export function AuthRouter({ linking }: { linking: AppLinking }) {
  const userId = useAuthUserId();
  useConnectionMonitor();
  useLanguageSync();

  return (
    <RiderScope key={userId} userId={userId}>
      {userId ? (
        <SignedInRouter userId={userId} linking={linking} />
      ) : (
        <RootNavigator stage="signIn" />
      )}
    </RiderScope>
  );
}

function SignedInRouter({ userId, linking }: { userId: string; linking: AppLinking }) {
  const { data: user, error, refetch } = useMeQuery();
  useEarlyTokenRefresh();
  useTimeZoneSync(user?.timeZone);
  useMailLanguageSync(user?.language);
  useSignOutCleanup(userId);

  if (!user) return <AccountLoadingScreen error={error} onRetry={refetch} />;
  if (!hasProfile(user)) return <RootNavigator stage="profileSetup" />;
  return (
    <MeContext value={user}>
      <BackgroundSync />
      <RootNavigator stage="main" linking={linking} />
    </MeContext>
  );
}
