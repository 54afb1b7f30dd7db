import { createReview } from '@dev/memory-api/community';
import { MemoryApiError } from '@dev/memory-api/core';
import { chooseOptions, listWrites, renderWithPark } from '@dev/testing/community';
import { pressButton } from '@dev/testing/pressButton';
import { typeText } from '@dev/testing/typeText';
import { screen, waitFor } from '@testing-library/react-native';
import { WriteReviewScreen } from './WriteReviewScreen';

const TEXT = 'The snake run is so much fun.';

async function postReview(text = TEXT) {
  await chooseOptions('5 stars');
  await typeText('Your review', text);
  await pressButton('Post review');
}

test('posts the stars and the trimmed text, then closes', async () => {
  const { api, onGoBack } = await renderWithPark(WriteReviewScreen);

  await postReview(`  ${TEXT}\n`);

  await waitFor(() => expect(onGoBack).toHaveBeenCalledTimes(1));
  expect(listWrites(api)).toMatchObject([{ body: { stars: 5, text: TEXT } }]);
});

test('opens with the existing review', async () => {
  await renderWithPark(WriteReviewScreen, {
    records: { ownReview: createReview({ stars: 3, text: TEXT }) },
  });

  expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '3 stars' })).toBeChecked();
});

test('starts with the stars that were tapped on Park Detail', async () => {
  await renderWithPark(WriteReviewScreen, { params: { stars: 4 } });

  expect(await screen.findByRole('radio', { name: '4 stars' })).toBeChecked();
});

test('asks for a rating', async () => {
  await renderWithPark(WriteReviewScreen);

  await pressButton('Post review');

  expect(await screen.findByText('Tap a star to rate the park.')).toBeOnTheScreen();
});

test.each([
  ['Too short', 'Use at least 10 characters.'],
  ['x'.repeat(1001), 'Keep it to 1,000 characters or fewer.'],
])('refuses text outside the limits (%#)', async (text, expectedMessage) => {
  const { api } = await renderWithPark(WriteReviewScreen);

  await postReview(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(listWrites(api)).toEqual([]);
});

test('keeps the text after a refusal', async () => {
  const { api } = await renderWithPark(WriteReviewScreen);
  api.on('put', '/parks/{id}/review', () => {
    throw new MemoryApiError(429, 'rate_limited', { retryAfterSeconds: 600 });
  });

  await postReview();

  expect(await screen.findByText(/Try again in 10 min/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
});

test('deletes the review after a confirmation', async () => {
  const { records, onGoBack } = await renderWithPark(WriteReviewScreen, {
    records: { ownReview: createReview() },
  });

  await pressButton('Delete review');
  await pressButton('Delete');

  await waitFor(() => expect(onGoBack).toHaveBeenCalledTimes(1));
  expect(records.ownReview).toBeNull();
});

test('says that a hidden review stays hidden', async () => {
  await renderWithPark(WriteReviewScreen, {
    records: { ownReview: createReview({ hidden: true }) },
  });

  expect(await screen.findByText(/A moderator hid this review/)).toBeOnTheScreen();
});
