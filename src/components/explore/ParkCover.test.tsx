import { render, screen } from '@testing-library/react-native';
import { LinearGradient } from 'react-native-svg';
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
