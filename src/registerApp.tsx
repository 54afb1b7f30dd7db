import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Dependencies } from '@/lib/dependencies';
import { App } from './App';

/** Makes the app, within the phone's safe area, the root component. */
export function registerApp(dependencies: Dependencies): void {
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App dependencies={dependencies} />
    </SafeAreaProvider>
  ));
}
