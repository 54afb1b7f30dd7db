import { filterByLabel } from './filterByLabel';

function search(labels: string[], searchText: string) {
  const options = labels.map((label) => ({ label }));
  return filterByLabel(options, searchText).map(({ label }) => label);
}

test.each([
  ['lodz', 'Łódź'],
  ['SAO PAULO', 'São Paulo'],
  ["cote d'ivoire", 'Côte d’Ivoire'],
  ['ile de france ', 'Île-de-France'],
  ['моск', 'Москва'],
  ['東京', '東京都'],
])('%s finds %s', (searchText, label) => {
  expect(search([label, 'Utah'], searchText)).toEqual([label]);
});

test('lists prefix matches first', () => {
  expect(search(['Armenia', 'Mexico'], 'me')).toEqual(['Mexico', 'Armenia']);
});

test('sorts accented labels with their base letter', () => {
  expect(search(['Zambia', 'Åland', 'Brazil'], '')).toEqual(['Åland', 'Brazil', 'Zambia']);
});

test('finds an option by the start of an alias', () => {
  const option = { label: 'United States', aliases: ['USA'] };

  expect(filterByLabel([{ label: 'Spain' }, option], 'u.s.a.')).toEqual([option]);
});

test('lists a pinned option first', () => {
  const pinned = { label: 'Zambia', isPinned: true };

  expect(filterByLabel([{ label: 'Brazil' }, pinned], '')[0]).toBe(pinned);
});
