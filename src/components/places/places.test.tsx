import { createMemoryApi } from '@dev/memory-api/core';
import { createPark, mountParks } from '@dev/memory-api/parks';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { CityField, CountryField, StateField } from '.';

const onChange = jest.fn();

async function openField(field: ReactElement) {
  const api = createMemoryApi();
  mountParks(api, [createPark()]);
  await renderScreen(() => field, { api });
  fireEvent.press(screen.getByRole('button', { name: /^Home/ }));
}

test('finds a country without its accents', async () => {
  await openField(<CountryField label="Home" value={null} onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText('Search'), 'curacao');
  fireEvent.press(await screen.findByRole('radio', { name: 'Curaçao' }));

  expect(onChange).toHaveBeenCalledWith('CW');
});

test('chooses a state of the country', async () => {
  await openField(<StateField label="Home" country="US" value={null} onChange={onChange} />);

  fireEvent.press(await screen.findByRole('radio', { name: 'California' }));

  expect(onChange).toHaveBeenCalledWith(expect.objectContaining({ id: 'US-CA' }));
});

test('chooses a city of the country', async () => {
  await openField(<CityField label="Home" country="US" value={null} onChange={onChange} />);

  fireEvent.press(await screen.findByRole('radio', { name: /Los Angeles/ }));

  expect(onChange).toHaveBeenCalledWith(expect.objectContaining({ id: 5368361 }));
});

test('clears a chosen city', async () => {
  const city = { id: 5368361, name: 'Los Angeles' };
  await openField(<CityField label="Home" country="US" value={city} onChange={onChange} />);
  await screen.findByRole('radio', { checked: true });

  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(onChange).toHaveBeenCalledWith(null);
});

test('disables the city field until a country is chosen', async () => {
  await openField(<CityField label="Home" country={null} value={null} onChange={onChange} />);

  expect(screen.getByRole('button', { name: 'Home, Choose a country first' })).toBeDisabled();
});
