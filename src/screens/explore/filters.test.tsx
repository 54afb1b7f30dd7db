import { createMemoryApi, createPage, type MemoryApi } from '@dev/memory-api/core';
import { mountParks } from '@dev/memory-api/parks';
import { expectLastQuery, macba, renderExplore, venice } from '@dev/testing/explore';
import { pressButton } from '@dev/testing/pressButton';
import { pressControl } from '@dev/testing/pressControl';
import { screen } from '@testing-library/react-native';

let api: MemoryApi;

beforeEach(() => {
  api = createMemoryApi();
  mountParks(api, [venice, macba]);
});

test('the sheet counts the matches of its draft', async () => {
  await renderExplore(api);
  await pressButton('Filters');

  await pressButton('Country, Any');
  await pressControl('radio', /Spain/);

  expect(await screen.findByRole('button', { name: 'Show 1 park' })).toBeOnTheScreen();
});

test('changing the country clears the state and the city', async () => {
  await renderExplore(api);
  await pressButton('Filters');
  await pressButton('Country, Any');
  await pressControl('radio', /Spain/);
  await pressButton('City, Any');
  await pressControl('radio', /Barcelona/);
  await screen.findByRole('button', { name: 'State, Catalonia' });

  await pressButton('Country, Spain');
  await pressControl('radio', /United States/);

  expect(await screen.findByRole('button', { name: 'State, Any' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'City, Any' })).toBeOnTheScreen();
});

test('the sheet applies its draft to the list', async () => {
  await renderExplore(api);
  await pressButton('Filters');
  await pressControl('checkbox', 'Bowl');
  await pressControl('switch', 'Friends rode here');

  await pressButton('Show 2 parks');

  await expectLastQuery(api, '/parks', { features: ['bowl'], friendsVisited: true });
});

test('a chip removes its filter', async () => {
  await renderExplore(api);
  await pressButton('Free');

  await pressButton('Remove filter: Free');

  expect(await screen.findByRole('button', { name: 'Filters' })).toBeOnTheScreen();
});

test('the filters survive a restart', async () => {
  await renderExplore(api);
  await pressButton('Indoor');
  await expectLastQuery(api, '/parks', { indoor: true });
  screen.unmount();

  await renderExplore(api);

  expect(screen.getByRole('button', { name: 'Remove filter: Indoor' })).toBeOnTheScreen();
});

test('parks with an unknown value follow the matches on request', async () => {
  api.on('get', '/parks', ({ query }) => createPage(query.unknownOnly ? [macba] : [venice]));
  api.on('get', '/parks/count', ({ query }) => ({
    count: 1,
    unknownCount: query.freeAdmission ? 31 : 0,
  }));
  await renderExplore(api);
  await pressButton('Free');
  await screen.findByText('31 more parks have no admission info yet');

  await pressButton('Show them');

  expect(await screen.findByText('MACBA')).toBeOnTheScreen();
  expect(screen.getByText('Venice Skatepark')).toBeOnTheScreen();
});

function mountUnknownParks(confirmedCount: number) {
  const matches = confirmedCount > 0 ? [venice] : [];
  api.on('get', '/parks', ({ query }) => {
    if (!query.kidFriendly) return createPage([venice]);
    return createPage(query.unknownOnly ? [macba] : matches);
  });
  api.on('get', '/parks/count', ({ query }) =>
    query.kidFriendly ? { count: confirmedCount, unknownCount: 31 } : { count: 1, unknownCount: 0 },
  );
}

test('parks with an unknown value are listed at once when none is confirmed', async () => {
  mountUnknownParks(0);
  await renderExplore(api);

  await pressButton('Kid-friendly');

  expect(await screen.findByText('MACBA')).toBeOnTheScreen();
  expect(screen.getByText(/^No confirmed match yet/)).toBeOnTheScreen();
});

test('parks with an unknown value replace a long list on request', async () => {
  mountUnknownParks(25);
  await renderExplore(api);
  await pressButton('Kid-friendly');

  await pressButton('Show them');

  expect(await screen.findByText('MACBA')).toBeOnTheScreen();
  expect(screen.queryByText('Venice Skatepark')).toBeNull();
});

test('the confirmed matches of a long list return on request', async () => {
  mountUnknownParks(25);
  await renderExplore(api);
  await pressButton('Kid-friendly');
  await pressButton('Show them');
  await screen.findByText('25 parks are confirmed matches');

  await pressButton('Show them');

  expect(await screen.findByText('Venice Skatepark')).toBeOnTheScreen();
});

test('the sheet counts the possible matches when none is confirmed', async () => {
  mountUnknownParks(0);
  await renderExplore(api);
  await pressButton('Filters');

  await pressControl('switch', 'Kid-friendly');

  expect(await screen.findByRole('button', { name: 'Show 31 possible matches' })).toBeOnTheScreen();
});

test('choosing a city first fills in its country', async () => {
  await renderExplore(api);
  await pressButton('Filters');

  await pressButton('City, Any');
  await pressControl('radio', /Barcelona/);

  expect(await screen.findByRole('button', { name: 'Country, Spain' })).toBeOnTheScreen();
});

test('the home country is the first choice', async () => {
  await renderExplore(api, { me: { homeCountry: 'US' } });
  await pressButton('Filters');

  await pressButton('Country, Any');

  expect((await screen.findAllByRole('radio'))[0]).toHaveTextContent(/United States/);
});
