import { createMemoryApi } from '@dev/memory-api/core';
import { createYearInReview, mountStats } from '@dev/memory-api/pro';
import { pressButton } from '@dev/testing/pressButton';
import { type RenderOptions, renderScreen } from '@dev/testing/renderScreen';
import { screen, waitFor } from '@testing-library/react-native';
import { YearInReviewScreen } from './YearInReviewScreen';

function renderReview(reviewYears: number[], options: RenderOptions = {}) {
  const api = createMemoryApi();
  mountStats(api, { basic: { reviewYears } });
  return renderScreen(YearInReviewScreen, { api, me: { isPro: true }, ...options });
}

test('opens the latest year', async () => {
  await renderReview([2026, 2025]);

  expect(await screen.findByText('2026 in Review')).toBeOnTheScreen();
  expect(screen.getByText('June was your biggest month.')).toBeOnTheScreen();
});

test('the latest year does not wait for the list of years', async () => {
  const api = createMemoryApi();
  mountStats(api, { basic: { reviewYears: [2026] } });
  api.on('get', '/stats', () => new Promise(() => {}));

  await renderScreen(YearInReviewScreen, { api, me: { isPro: true } });

  expect(await screen.findByText('2026 in Review')).toBeOnTheScreen();
});

test('an earlier year can be chosen', async () => {
  await renderReview([2026, 2025]);

  await pressButton('Choose a year');
  await pressButton('2025');

  expect(await screen.findByText('2025 in Review')).toBeOnTheScreen();
});

test('shares the card as an image', async () => {
  const { dependencies } = await renderReview([2026]);

  await pressButton('Share');

  await waitFor(() =>
    expect(dependencies.viewSharer.shareAsImage).toHaveBeenCalledWith(
      { current: expect.anything() },
      'rollcall-2026',
    ),
  );
});

test('says when sharing fails', async () => {
  const viewSharer = { shareAsImage: () => Promise.reject(new Error('Capture failed.')) };
  await renderReview([2026], { dependencies: { viewSharer } });

  await pressButton('Share');

  expect(await screen.findByText(/Couldn’t share that card/)).toBeOnTheScreen();
});

test('no card that can be shared names the home city or a park', async () => {
  await renderReview([2026]);
  const cards = [];

  for (let position = 1; position <= 6; position++) {
    await screen.findByLabelText(`Card ${position} of 6`);
    cards.push({
      isShareable: screen.queryByRole('button', { name: 'Share' }) !== null,
      namesPlace: screen.queryByText(/Los Angeles|Venice/) !== null,
    });
    await pressButton('Next card');
  }

  expect(cards.filter((card) => card.namesPlace)).toEqual([
    { isShareable: false, namesPlace: true },
  ]);
});

test('leaves out the cards that would be empty', async () => {
  const api = createMemoryApi();
  mountStats(api);
  api.on('get', '/stats/year-in-review', () => createYearInReview({ topTricks: [], badges: [] }));

  await renderScreen(YearInReviewScreen, { api, me: { isPro: true }, params: { year: 2026 } });

  expect(await screen.findByLabelText('Card 1 of 4')).toBeOnTheScreen();
});

test('before the first review it says when one arrives', async () => {
  await renderReview([]);

  expect(await screen.findByText(/arrives on 1 December/)).toBeOnTheScreen();
});

test('a free rider is led to the Paywall', async () => {
  const { onNavigate } = await renderReview([2026], { me: { isPro: false } });

  await pressButton('Go Pro');

  expect(onNavigate).toHaveBeenCalledWith('Paywall', { benefit: 'yearInReview' });
});
