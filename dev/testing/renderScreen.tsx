import { type NavigationAction, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { Provider as JotaiProvider } from 'jotai';
import type { ComponentType, ReactNode } from 'react';
import { RetryBanner } from '@/components/shell/RetryBanner';
import { ScreenBannerContext, ToastHost } from '@/components/ui';
import { type Me, MeContext, meQueryKey, useMeQuery } from '@/hooks/account/useMe';
import { useConnectionMonitor } from '@/hooks/useConnectionMonitor';
import { type Dependencies, DependenciesContext } from '@/lib/dependencies';
import { type Databases, DatabasesContext } from '@/lib/offline/databases';
import { createQueryClient } from '@/lib/query/queryClient';
import { loadDeviceState } from '@/lib/startup';
import { createUser, mountAccount } from '../memory-api/account';
import { createMemoryApi, type MemoryApi } from '../memory-api/core';
import type { DeviceState } from '../preview/previewConfig';
import { createSimulatedDevice } from '../simulatedDevice';
import { createTestDependencies } from './testDependencies';
import { createToken } from './tokens';

export interface RenderOptions {
  api?: MemoryApi;
  params?: object;
  me?: Partial<Me>;
  device?: Partial<DeviceState>;
  dependencies?: Partial<Dependencies>;
  /** Fills the databases before the first render. */
  prepareDatabases?: (databases: Databases) => Promise<unknown>;
}

const Stack = createNativeStackNavigator();

function MeProvider({ children }: { children: ReactNode }) {
  useConnectionMonitor();
  return <MeContext value={useMeQuery().data as Me}>{children}</MeContext>;
}

/**
 * Renders one screen or component for a signed-in rider, with the app's providers. It is the
 * stack's only route, so leaving it calls `onNavigate(name, params)` or `onGoBack()` instead.
 */
// biome-ignore lint/suspicious/noExplicitAny: each screen has its own route and navigation props.
export async function renderScreen(Component: ComponentType<any>, options: RenderOptions = {}) {
  const api = options.api ?? createMemoryApi();
  const account = mountAccount(api, createUser(options.me));
  const device = createSimulatedDevice(options.device);
  const dependencies = {
    ...createTestDependencies(api, device, createToken(account.user.id)),
    ...options.dependencies,
  };
  const databases = await loadDeviceState(dependencies);
  await options.prepareDatabases?.(databases);

  const queryClient = createQueryClient();
  queryClient.setQueryData(meQueryKey, account.user);

  const onNavigate = jest.fn();
  const onGoBack = jest.fn();
  function recordAction({ payload }: NavigationAction): void {
    if (!payload || !('name' in payload)) onGoBack();
    else if ('params' in payload && payload.params) onNavigate(payload.name, payload.params);
    else onNavigate(payload.name);
  }

  render(
    <DependenciesContext value={dependencies}>
      <DatabasesContext value={databases}>
        <QueryClientProvider client={queryClient}>
          <JotaiProvider>
            <MeProvider>
              <ScreenBannerContext value={<RetryBanner />}>
                <NavigationContainer onUnhandledAction={recordAction}>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen
                      name="Subject"
                      component={Component}
                      initialParams={options.params}
                    />
                  </Stack.Navigator>
                </NavigationContainer>
              </ScreenBannerContext>
              <ToastHost />
            </MeProvider>
          </JotaiProvider>
        </QueryClientProvider>
      </DatabasesContext>
    </DependenciesContext>,
  );
  await act(async () => {});
  return { account, api, databases, dependencies, device, onGoBack, onNavigate, queryClient };
}
