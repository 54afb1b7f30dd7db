import { renderScreen } from '@dev/testing/renderScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RetryBanner } from './RetryBanner';

const queryBanner = () => screen.queryByText(/You’re offline/);

test('the banner follows the device’s network', async () => {
  const { device } = await renderScreen(RetryBanner, { device: { isOffline: true } });
  expect(queryBanner()).toBeOnTheScreen();

  await act(async () => device.setState({ isOffline: false }));

  expect(queryBanner()).toBeNull();
});

test('Retry removes the banner if the server answers, whatever the device reports', async () => {
  await renderScreen(RetryBanner, { device: { isOffline: true } });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull());
});
