import { render } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from './ErrorBoundary';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

function FailingStartup(): never {
  throw new Error('The database could not be opened.');
}

afterEach(() => jest.restoreAllMocks());

test('an error in the first render hides the splash screen', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});

  render(
    <ErrorBoundary>
      <FailingStartup />
    </ErrorBoundary>,
  );

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
