import { createReview } from '@dev/memory-api/community';
import { chooseOptions, renderWithPark } from '@dev/testing/community';
import { pressButton } from '@dev/testing/pressButton';
import { screen, waitFor } from '@testing-library/react-native';
import { ParkReviewsScreen } from './ParkReviewsScreen';

const reviews = [
  createReview({ id: 'high', stars: 5, text: 'Worth the trip.' }),
  createReview({ id: 'low', stars: 2, text: 'Rough patches.' }),
];

test('shows the average and the distribution', async () => {
  await renderWithPark(ParkReviewsScreen, { records: { reviews } });

  expect(await screen.findByText('3.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 review gives 5 out of 5')).toHaveAccessibilityValue({ now: 50 });
});

test('filters the reviews by stars', async () => {
  await renderWithPark(ParkReviewsScreen, { records: { reviews } });

  await chooseOptions('2 stars');

  await waitFor(() => expect(screen.getAllByTestId('review-card')).toHaveLength(1));
  expect(screen.getByText('Rough patches.')).toBeOnTheScreen();
});

test('opens the report form for a review', async () => {
  const { onNavigate } = await renderWithPark(ParkReviewsScreen, {
    records: { reviews: [createReview({ id: 'spam' })] },
  });

  await pressButton('Report the review by juno');

  expect(onNavigate).toHaveBeenCalledWith('ReportProblem', {
    targetType: 'review',
    targetId: 'spam',
  });
});

test('invites the first review', async () => {
  await renderWithPark(ParkReviewsScreen);

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});
