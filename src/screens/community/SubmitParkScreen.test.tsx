import { type MemoryApi, MemoryApiError } from '@dev/memory-api/core';
import { chooseOptions, listWrites, renderWithPark } from '@dev/testing/community';
import { pressButton } from '@dev/testing/pressButton';
import { typeText } from '@dev/testing/typeText';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SubmitParkScreen } from './SubmitParkScreen';

const PIN = { lat: 34.0049, lng: -118.4312 };

function mountAddress(api: MemoryApi) {
  api.on('get', '/geo/reverse', () => ({
    country: 'US',
    state: { id: 'US-CA', name: 'California' },
    city: { id: 7, name: 'Mar Vista' },
    timeZone: 'America/Los_Angeles',
  }));
}

function renderForm(options: Parameters<typeof renderWithPark>[1] = {}) {
  const device = { position: { ...PIN, accuracyMeters: 10 } };
  return renderWithPark(SubmitParkScreen, { device, prepareApi: mountAddress, ...options });
}

async function fillRequiredFields() {
  await pressButton('My location');
  await screen.findByText('Mar Vista, California');
  await typeText('Name', 'Zephyr Bowl');
}

async function submitForm(api: MemoryApi) {
  await pressButton('Submit park');
  await screen.findByText(/Park submitted/);
  return listWrites(api)[0]?.body;
}

test('submits the pin with its place, and leaves unanswered facts unknown', async () => {
  const { api } = await renderForm();
  await fillRequiredFields();

  expect(await submitForm(api)).toMatchObject({
    name: 'Zephyr Bowl',
    ...PIN,
    country: 'US',
    stateId: 'US-CA',
    cityId: 7,
    surface: null,
    kidFriendly: null,
  });
});

test('opens My submissions afterwards', async () => {
  const { api, onNavigate } = await renderForm();
  await fillRequiredFields();

  await submitForm(api);

  expect(onNavigate).toHaveBeenCalledWith('MySubmissions');
});

test('choosing a value again makes it unknown', async () => {
  const { api } = await renderForm();
  await fillRequiredFields();

  await chooseOptions('Wood', 'Wood', 'Free');

  expect(await submitForm(api)).toMatchObject({ surface: null, admission: 'free' });
});

test('submits the city that the rider chose', async () => {
  const { api, park } = await renderForm();
  await fillRequiredFields();

  await pressButton('Change');
  await pressButton(/^City/);
  await chooseOptions(/Los Angeles/);

  expect(await submitForm(api)).toMatchObject({ cityId: park.city?.id });
});

test('queues the photos for the new park', async () => {
  const { api, databases } = await renderForm();
  await fillRequiredFields();
  await pressButton(/Add.*photo/);
  await pressButton(/library/i);
  await screen.findByRole('button', { name: /Remove/ });

  const body = await submitForm(api);

  const rows = await databases.outbox.getAllAsync('SELECT park_id AS id FROM outbox_photos', []);
  expect(rows).toHaveLength(1);
  expect(body).toMatchObject(rows[0] as object);
});

test('asks for a pin', async () => {
  const { api } = await renderForm();
  await typeText('Name', 'Zephyr Bowl');

  await pressButton('Submit park');

  expect(await screen.findAllByText(/drop a pin on the park/)).not.toHaveLength(0);
  expect(listWrites(api)).toEqual([]);
});

test.each([
  [0.0013, 1],
  [0.0014, 0],
])('warns only of a park within 150 m (%s degrees north)', async (offset, expectedCount) => {
  const { queryClient } = await renderForm({ park: { ...PIN, lat: PIN.lat + offset } });

  await fillRequiredFields();

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await waitFor(() => expect(screen.queryAllByText(/the same park/)).toHaveLength(expectedCount));
});

test('says that the pin is at sea', async () => {
  const { api } = await renderForm();
  api.on('get', '/geo/reverse', () => {
    throw new MemoryApiError(404, 'no_land_here');
  });

  await pressButton('My location');

  expect(await screen.findByText(/That pin is out at sea/)).toBeOnTheScreen();
});

test('a city search moves the map there and drops no pin', async () => {
  const { api } = await renderForm();
  const malmo = { id: 1, name: 'Malmö', country: 'SE', state: null, lat: 55.6, lng: 13 };
  api.on('get', '/geo/cities', () => ({ items: [malmo], nextCursor: null }));

  await pressButton('Go to a city');
  fireEvent.press(await screen.findByRole('radio', { name: /Malmö/ }));

  const map = screen.getByLabelText('Map: tap to place the pin');
  expect(map.props.targetRegion).toMatchObject({ lat: 55.6, lng: 13 });
  expect(screen.queryByLabelText('The park’s position')).toBeNull();
});
