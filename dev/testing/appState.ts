import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Moves the app to the background or the foreground, for the listeners of the current test. */
export function emitAppState(state: AppStateStatus): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => {
    for (const [eventName, listener] of calls) if (eventName === 'change') listener(state);
  });
}
