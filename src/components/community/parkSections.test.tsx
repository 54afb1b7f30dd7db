import {
  createCondition,
  createEdit,
  createParkPhoto,
  createReview,
} from '@dev/memory-api/community';
import { createPark } from '@dev/memory-api/parks';
import { getTimeAgo } from '@dev/memory-api/time';
import { chooseOptions, listWrites, renderWithPark } from '@dev/testing/community';
import { pressButton } from '@dev/testing/pressButton';
import { screen, waitFor } from '@testing-library/react-native';
import { ConditionSummary } from './ConditionSummary';
import { ParkConditionsSection } from './ParkConditionsSection';
import { ParkHero } from './ParkHero';
import { ParkQuestionCard } from './ParkQuestionCard';
import { ParkReviewsSection } from './ParkReviewsSection';
import { SuggestEditPrompt } from './SuggestEditPrompt';

const park = createPark();
const SEVEN_HOURS_IN_MINUTES = 7 * 60;

const Conditions = () => <ParkConditionsSection park={park} />;
const Reviews = () => <ParkReviewsSection park={park} />;
const Question = () => <ParkQuestionCard parkId={park.id} />;

describe('ParkConditionsSection', () => {
  test('shows the latest report with its age', async () => {
    await renderWithPark(Conditions, { records: { conditions: [createCondition()] } });

    expect(await screen.findByText('25 min ago')).toBeOnTheScreen();
  });

  test('drops a report that expired after it was fetched', async () => {
    const conditions = [createCondition({ createdAt: getTimeAgo(SEVEN_HOURS_IN_MINUTES) })];
    await renderWithPark(Conditions, { records: { conditions } });

    expect(await screen.findByText(/No reports in the last 6 hours/)).toBeOnTheScreen();
  });

  test('shows earlier reports on request', async () => {
    const conditions = [createCondition(), createCondition({ id: 'earlier', surface: 'wet' })];
    await renderWithPark(Conditions, { records: { conditions } });

    await pressButton('Show 1 earlier report');

    expect(screen.getByText('Wet')).toBeOnTheScreen();
  });
});

test.each([
  [25, 1],
  [SEVEN_HOURS_IN_MINUTES, 0],
])('ConditionSummary of a report from %s minutes ago', async (ageMinutes, expectedCount) => {
  const condition = createCondition({ createdAt: getTimeAgo(ageMinutes) });
  await renderWithPark(() => <ConditionSummary condition={condition} />);

  expect(screen.queryAllByText(/Busy · Dry/)).toHaveLength(expectedCount);
});

describe('ParkReviewsSection', () => {
  test('a tapped star opens the form with that rating', async () => {
    const { onNavigate } = await renderWithPark(Reviews);

    await chooseOptions('4 stars');

    expect(onNavigate).toHaveBeenCalledWith('WriteReview', { parkId: park.id, stars: 4 });
  });

  test('shows the rider’s own review once, and first', async () => {
    const ownReview = createReview({ id: 'own', text: 'My own words.' });
    await renderWithPark(Reviews, { records: { ownReview, reviews: [createReview(), ownReview] } });

    await waitFor(() => expect(screen.getAllByTestId('review-card')).toHaveLength(2));
    expect(screen.getAllByTestId('review-card')[0]).toHaveTextContent(/My own words/);
  });
});

describe('ParkHero', () => {
  test('invites the first photo', async () => {
    await renderWithPark(() => <ParkHero park={park} height={200} />);

    expect(screen.getByRole('button', { name: 'Add the first photo' })).toBeOnTheScreen();
  });

  test('the photo count opens the gallery', async () => {
    const { onNavigate } = await renderWithPark(
      () => <ParkHero park={{ ...park, photoCount: 40 }} height={200} />,
      { records: { photos: [createParkPhoto('first')] } },
    );

    await pressButton('40 photos');

    expect(onNavigate).toHaveBeenCalledWith('ParkGallery', { parkId: park.id });
  });
});

test('SuggestEditPrompt counts the unknown facts', async () => {
  const knownFacts = { surface: 'wood', admission: 'free', lit: false } as const;
  await renderWithPark(() => <SuggestEditPrompt park={{ ...park, ...knownFacts }} />);

  expect(screen.getByText(/^4 details are missing/)).toBeOnTheScreen();
});

describe('ParkQuestionCard', () => {
  test('one tap suggests the answer', async () => {
    const { api } = await renderWithPark(Question, { park: { surface: 'wood' } });

    await pressButton('Paid');

    await screen.findByText(/Thanks!/);
    expect(listWrites(api)).toMatchObject([{ body: { changes: { admission: 'paid' } } }]);
  });

  test('skips a fact that the rider has already suggested', async () => {
    await renderWithPark(Question, {
      records: { edits: [createEdit({ name: 'surface', proposed: 'wood' })] },
    });

    expect(await screen.findByText('Is Venice Skatepark free or paid?')).toBeOnTheScreen();
  });
});
