import { createPark } from '@dev/memory-api/parks';
import { getParkChanges, getParkValues } from './parkValues';

const initial = getParkValues(createPark({ features: ['bowl', 'rails'], lit: true }));

test('the order of features is no change', () => {
  expect(getParkChanges(initial, { ...initial, features: ['rails', 'bowl'] })).toEqual({});
});

test('a cleared fact is sent as null', () => {
  expect(getParkChanges(initial, { ...initial, lit: null })).toEqual({ lit: null });
});

test('a moved pin sends both coordinates', () => {
  const pin = { ...initial.pin, lat: 34 };

  expect(getParkChanges(initial, { ...initial, pin })).toEqual(pin);
});
