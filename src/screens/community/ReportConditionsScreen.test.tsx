import { MemoryApiError } from '@dev/memory-api/core';
import { getTimeAgo } from '@dev/memory-api/time';
import { chooseOptions, listWrites, renderWithPark } from '@dev/testing/community';
import { pressButton } from '@dev/testing/pressButton';
import { screen, waitFor } from '@testing-library/react-native';
import { ReportConditionsScreen } from './ReportConditionsScreen';

const POSITION = { lat: 33.987, lng: -118.4751, accuracyMeters: 12 };

async function postReport() {
  await chooseOptions('Busy', 'Chill', 'Dry');
  await pressButton('Post report');
}

test('posts the choices with the position, then closes', async () => {
  const { api, onGoBack } = await renderWithPark(ReportConditionsScreen, {
    device: { position: POSITION },
  });

  await postReport();

  await waitFor(() => expect(onGoBack).toHaveBeenCalledTimes(1));
  expect(listWrites(api)).toMatchObject([
    { body: { crowd: 'busy', vibe: 'chill', surface: 'dry', position: POSITION } },
  ]);
});

test('marks each question without an answer', async () => {
  await renderWithPark(ReportConditionsScreen);

  await chooseOptions('Busy');
  await pressButton('Post report');

  expect(await screen.findAllByText('Choose one.')).toHaveLength(2);
});

test('warns of the distance before the form is filled in', async () => {
  await renderWithPark(ReportConditionsScreen, {
    device: { position: { ...POSITION, lat: 34.087 } },
  });

  expect(await screen.findByText(/You’re 6.9 mi away/)).toBeOnTheScreen();
});

test('says when the next report is possible', async () => {
  await renderWithPark(ReportConditionsScreen, { records: { nextReportAt: getTimeAgo(-12) } });

  expect(await screen.findByText(/You can post again at \d/)).toBeOnTheScreen();
});

test('words the refusal of an early report and keeps the choices', async () => {
  const { api } = await renderWithPark(ReportConditionsScreen);
  api.on('post', '/parks/{id}/conditions', () => {
    throw new MemoryApiError(409, 'condition_too_soon', { retryAfterSeconds: 720 });
  });

  await postReport();

  expect(await screen.findByText(/again in 12 min/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Busy' })).toBeChecked();
});

test('sends the same id when the rider tries again', async () => {
  const { api } = await renderWithPark(ReportConditionsScreen);
  api.on('post', '/parks/{id}/conditions', () => {
    throw new MemoryApiError(422, 'condition_position_imprecise');
  });
  await postReport();
  await screen.findByText(/Turn on precise location/);

  await pressButton('Post report');

  await waitFor(() => expect(listWrites(api)).toHaveLength(2));
  const [firstAttempt, secondAttempt] = listWrites(api);
  expect(firstAttempt?.body).toHaveProperty('id', expect.any(String));
  expect(secondAttempt?.body).toEqual(firstAttempt?.body);
});

test('offers Settings when location is refused', async () => {
  await renderWithPark(ReportConditionsScreen, { device: { locationPermission: 'denied' } });

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
