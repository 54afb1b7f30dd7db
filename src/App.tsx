import '@/lib/i18n';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { type Dependencies, DependenciesContext } from '@/lib/dependencies';
import { AuthRouter } from '@/navigation/AuthRouter';
import { useLinking } from '@/navigation/useLinking';
import { AppThemeProvider } from '@/providers/AppThemeProvider';
import { StartupGate } from '@/providers/StartupGate';

export function App({ dependencies }: { dependencies: Dependencies }) {
  const linking = useLinking();
  return (
    <DependenciesContext value={dependencies}>
      <AppThemeProvider>
        <ErrorBoundary>
          <StartupGate>
            <AuthRouter linking={linking} />
          </StartupGate>
        </ErrorBoundary>
      </AppThemeProvider>
    </DependenciesContext>
  );
}
