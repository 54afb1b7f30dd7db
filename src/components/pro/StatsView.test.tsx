import { createMemoryApi } from '@dev/memory-api/core';
import { mountStats } from '@dev/memory-api/pro';
import { createSession, mountSessions } from '@dev/memory-api/sessions';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { useAtomValue } from 'jotai';
import { Text } from '@/components/ui';
import { filtersAtom } from '@/lib/stores/explore';
import { StatsView } from './StatsView';

const STATES = [
  { id: 'US-OR', name: 'Oregon', parkCount: 2, visitedCount: 2 },
  { id: 'US-CA', name: 'California', parkCount: 412, visitedCount: 24 },
];
const MAP_SHAPES = [...STATES, { id: 'US-WY', name: 'Wyoming' }].map(({ id, name }, index) => ({
  id,
  name,
  path: `M${index * 100} 0l100 0 0 100-100 0z`,
}));

function StatsWithExploreFilters() {
  const filters = useAtomValue(filtersAtom);
  return (
    <>
      <StatsView />
      <Text testID="filters">{`${filters?.place?.state?.id}, notVisited=${filters?.notVisited}`}</Text>
    </>
  );
}

function renderStats({ isPro = true, totalSessions = 147 } = {}) {
  const api = createMemoryApi();
  mountStats(api, {
    basic: { currentStreak: 7, totalSessions, parksVisited: 38 },
    // 29 March 2026 is a Sunday, so these dates fill the first column.
    advanced: {
      startDate: '2026-03-29',
      sessionCounts: [1, 0, 0, 0, 0, 1, 0],
      sessionsPerWeek: 2.8,
      topParks: [{ id: 'venice', name: 'Venice', features: [], sessionCount: 2 }],
      topTricks: [{ name: 'ollie', sessionCount: 2 }],
    },
    states: STATES,
    mapShapes: MAP_SHAPES,
  });
  mountSessions(api, { sessions: [createSession({ id: 'session-1', localDate: '2026-04-03' })] });
  return renderScreen(StatsWithExploreFilters, { api, me: { isPro, longestStreak: 23 } });
}

async function tapPicture(label: RegExp, locationX: number, locationY: number) {
  const picture = await screen.findByLabelText(label);
  fireEvent(picture, 'pressIn', { nativeEvent: { locationX, locationY } });
  fireEvent.press(picture);
}

test('a free rider gets three counts, and the app asks for nothing more', async () => {
  const { api } = await renderStats({ isPro: false });

  expect(await screen.findByLabelText('Sessions: 147')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Longest: 23')).toBeNull();
  expect(api.requests.map(({ url }) => url)).toEqual(['/stats']);
});

test.each([
  [/Your year, day by day/, 'stats'],
  [/Parks by state/, 'stats'],
  [/Year in Review/, 'yearInReview'],
])('the locked preview %s opens the Paywall with %s', async (name, benefit) => {
  const { onNavigate } = await renderStats({ isPro: false });

  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith('Paywall', { benefit });
});

test('a rider with no sessions gets an empty state', async () => {
  await renderStats({ totalSessions: 0 });

  expect(await screen.findByRole('button', { name: 'Find a park' })).toBeOnTheScreen();
});

test('a Pro rider gets the longest streak and the weekly rate', async () => {
  await renderStats();

  expect(await screen.findByLabelText('Sessions a week: 2.8')).toBeOnTheScreen();
  expect(screen.getByLabelText('Longest: 23')).toBeOnTheScreen();
});

test('a tapped day lists its sessions, which open', async () => {
  const { onNavigate } = await renderStats();

  await tapPicture(/^Calendar/, 7, 110);
  await pressButton(/1 h 30 min/);

  expect(onNavigate).toHaveBeenCalledWith('SessionDetail', { sessionId: 'session-1' });
});

test('a top trick opens its sessions in Log', async () => {
  const { onNavigate } = await renderStats();

  await pressButton(/ollie/);

  expect(onNavigate).toHaveBeenCalledWith('Tabs', {
    screen: 'Log',
    params: { view: 'sessions', trick: 'ollie' },
  });
});

test('browsing days skips those with no session', async () => {
  await renderStats();

  await pressButton('Browse days');
  await pressButton('Earlier day');

  expect(await screen.findByText('Mar 29, 2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Earlier day' })).toBeDisabled();
});

test.each([
  [/California.*24 of 412 · 5%/, 'US-CA, notVisited=true'],
  [/Oregon.*2 of 2 · 100%/, 'US-OR, notVisited=false'],
])('the state row %s opens Explore with %s', async (name, expectedFilters) => {
  const { onNavigate } = await renderStats();

  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Explore' });
  expect(screen.getByTestId('filters')).toHaveTextContent(expectedFilters);
});

test('a state tapped on the map moves to the top of the list', async () => {
  await renderStats();

  await tapPicture(/^Map of United States/, 150, 50);

  expect(screen.getAllByText(/^(California|Oregon)$/)[0]).toHaveTextContent('California');
});

test('a tapped state with no parks says so', async () => {
  await renderStats();

  await tapPicture(/^Map of United States/, 250, 50);

  expect(screen.getByText('No parks listed in Wyoming yet.')).toBeOnTheScreen();
});
