import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueuedSummary } from '@/components/sessions/QueuedSummary';
import { SessionSkeleton } from '@/components/sessions/SessionLoadingScreen';
import { SyncedSummary } from '@/components/sessions/SyncedSummary';
import { ActionBar, Button, QueryContent, Row, ScreenBanner } from '@/components/ui';
import { spacing } from '@/constants';
import { useOwnEdits } from '@/hooks/community/useSubmissions';
import { usePark } from '@/hooks/explore/usePark';
import { useOutboxSession } from '@/hooks/sessions/useOutbox';
import { useSessionSummary } from '@/hooks/sessions/useSession';
import { createThemedStyles } from '@/lib/theme';
import type { RootScreenProps } from '@/navigation/types';

export function SessionSummaryScreen({ navigation, route }: RootScreenProps<'SessionSummary'>) {
  const { sessionId, parkId } = route.params;
  const { t } = useTranslation(['sessions', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const queuedSession = useOutboxSession(sessionId);
  const query = useSessionSummary(sessionId, { enabled: !queuedSession });
  const summary = query.data;
  // The question about the park then needs no request after the summary.
  usePark(parkId);
  useOwnEdits();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <ScreenBanner />
        {queuedSession && !summary ? (
          <QueuedSummary session={queuedSession} />
        ) : (
          <QueryContent query={query} skeleton={<SessionSkeleton />}>
            {(data) => <SyncedSummary summary={data} />}
          </QueryContent>
        )}
      </ScrollView>
      <ActionBar>
        <Row gap="md" align="stretch">
          {summary && (
            <Button
              variant="secondary"
              label={t('summary.review')}
              onPress={() =>
                navigation.navigate('WriteReview', { parkId: summary.session.park.id })
              }
              style={styles.button}
            />
          )}
          <Button
            label={t('common:done')}
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Log', params: { view: 'sessions' } })
            }
            style={styles.button}
          />
        </Row>
      </ActionBar>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xl,
  },
  button: { flex: 1, paddingHorizontal: spacing.sm },
}));
