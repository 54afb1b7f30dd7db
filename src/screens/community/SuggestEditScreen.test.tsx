import { chooseOptions, listWrites, renderWithPark } from '@dev/testing/community';
import { pressButton } from '@dev/testing/pressButton';
import { typeText } from '@dev/testing/typeText';
import { screen } from '@testing-library/react-native';
import { SuggestEditScreen } from './SuggestEditScreen';

test('sends only the changed fields, with the note', async () => {
  const { api } = await renderWithPark(SuggestEditScreen, {
    park: { surface: 'concrete', features: ['bowl'], hoursNote: 'Dawn to dusk' },
  });

  await chooseOptions('Wood');
  await typeText('Note for the moderators (optional)', 'Rebuilt in May.');
  await pressButton('Send suggestion');

  await screen.findByText(/Suggestion sent/);
  expect(listWrites(api)[0]?.body).toEqual({
    id: expect.any(String),
    changes: { surface: 'wood' },
    note: 'Rebuilt in May.',
  });
});

test('an imported name over the limit does not block other changes', async () => {
  await renderWithPark(SuggestEditScreen, { park: { name: 'x'.repeat(120) } });

  await chooseOptions('Wood');
  await pressButton('Send suggestion');

  expect(await screen.findByText(/Suggestion sent/)).toBeOnTheScreen();
});

test('refuses an emptied name', async () => {
  await renderWithPark(SuggestEditScreen);

  await typeText('Name', ' ');
  await pressButton('Send suggestion');

  expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
});
