import { createMemoryApi } from '@dev/memory-api/core';
import { createPack, mountPacks } from '@dev/memory-api/packs';
import { createPark, mountParks } from '@dev/memory-api/parks';
import { listRenderedTexts } from '@dev/testing/listRenderedTexts';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { CityField, StateField } from '@/components/places';
import { OfflineMapsScreen } from './offline/OfflineMapsScreen';

/** Types the first letter of `rowText`, and returns the texts that this renders. */
async function searchForRow(rowText: string) {
  await screen.findByText(rowText);
  return listRenderedTexts(() => fireEvent.changeText(screen.getByRole('searchbox'), rowText[0]));
}

test.each([
  ['California', StateField],
  ['Los Angeles', CityField],
])('typing in a picker does not render %s again', async (rowText, Field) => {
  const api = createMemoryApi();
  mountParks(api, [createPark()]);
  const field = <Field label="Home" country="US" value={null} onChange={jest.fn()} />;
  await renderScreen(() => field, { api });
  fireEvent.press(screen.getByRole('button', { name: /^Home/ }));

  expect(await searchForRow(rowText)).not.toContain(rowText);
});

test('typing in Offline Maps does not render a matching country again', async () => {
  const api = createMemoryApi();
  mountPacks(api, [createPack({ country: 'ES', parks: [createPark()] })]);
  const me = { isPro: true, proUntil: '2999-01-01T00:00:00Z' };
  await renderScreen(OfflineMapsScreen, { api, me });

  expect(await searchForRow('Spain')).not.toContain('Spain');
});
