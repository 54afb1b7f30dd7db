import '@/lib/i18n';
import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { type Dependencies, DependenciesContext } from '@/lib/dependencies';
import { AuthRouter } from '@/navigation/AuthRouter';
import { AppThemeProvider } from '@/providers/AppThemeProvider';
import { StartupGate } from '@/providers/StartupGate';

export function App({ dependencies }: { dependencies: Dependencies }) {
  return (
    <DependenciesContext value={dependencies}>
      <AppThemeProvider>
        <ErrorBoundary>
          <StartupGate>
            <AuthRouter />
          </StartupGate>
        </ErrorBoundary>
      </AppThemeProvider>
    </DependenciesContext>
  );
}
