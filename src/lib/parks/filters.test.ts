import { EMPTY_FILTERS, getUnknownAttribute, type ParkFilters, toFilterQuery } from './filters';

test('inactive filters add no parameter', () => {
  expect(toFilterQuery(EMPTY_FILTERS)).toEqual({});
});

test('active filters become parameters', () => {
  const filters: ParkFilters = {
    ...EMPTY_FILTERS,
    place: { country: 'US', state: { id: 'US-CA', name: 'California' } },
    features: ['bowl'],
    surfaces: ['wood', 'metal'],
    lit: true,
  };

  expect(toFilterQuery(filters, 'venice')).toEqual({
    query: 'venice',
    country: 'US',
    stateId: 'US-CA',
    features: ['bowl'],
    surface: ['wood', 'metal'],
    lit: true,
  });
});

test.each<[Partial<ParkFilters>, string]>([
  [{ freeAdmission: true }, 'freeAdmission'],
  [{ freeAdmission: true, notVisited: true }, 'freeAdmission'],
  [{ surfaces: ['wood'] }, 'surfaces'],
  [{ features: ['bowl'] }, 'features'],
  [{ lit: true }, 'other'],
  [{ freeAdmission: true, surfaces: ['wood'] }, 'other'],
])('the unknown attribute of %j is %s', (filters, expectedAttribute) => {
  expect(getUnknownAttribute({ ...EMPTY_FILTERS, ...filters })).toBe(expectedAttribute);
});
