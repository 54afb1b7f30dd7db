import { render, screen } from '@testing-library/react-native';
import { LinearGradient } from 'react-native-svg';
import { pickBySeed } from '@/components/ui';
import { ParkCover, selectTerrain } from './ParkCover';

test.each([
  [['street', 'bowl'], 'bowl'],
  [['rails'], 'stairs'],
  [['pump_track'], 'pumpTrack'],
])('a park with %j gets the %s terrain', (features, expectedTerrain) => {
  expect(selectTerrain({ id: 'a', features })).toBe(expectedTerrain);
});

test('parks with unknown features get only neutral terrains', () => {
  const terrains = Array.from({ length: 50 }, (_, index) => selectTerrain({ id: `park-${index}` }));

  expect(new Set(terrains)).toEqual(new Set(['bank', 'pyramid', 'doubleBank']));
});

test('park ids spread evenly over the skies', () => {
  const counts = [0, 0, 0, 0, 0];

  for (let index = 0; index < 5000; index++) {
    const skyIndex = pickBySeed([0, 1, 2, 3, 4], `sky:park-${index}`);
    counts[skyIndex] = (counts[skyIndex] ?? 0) + 1;
  }

  expect(Math.min(...counts)).toBeGreaterThan(900);
});

test('two covers of one park share no gradient id', () => {
  const park = { id: 'a' };
  render(
    <>
      <ParkCover park={park} />
      <ParkCover park={park} />
    </>,
  );

  const ids = screen.UNSAFE_getAllByType(LinearGradient).map(({ props }) => props.id);
  expect(new Set(ids).size).toBe(ids.length);
});
