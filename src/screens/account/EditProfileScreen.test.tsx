import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EditProfileScreen } from './EditProfileScreen';

const pressSave = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));

test('a new handle is saved with the rest of the profile, and the screen closes', async () => {
  const { api, onGoBack } = await renderScreen(EditProfileScreen);

  fireEvent.changeText(screen.getByLabelText('Handle'), 'remy_2');
  pressSave();

  await waitFor(() => expect(onGoBack).toHaveBeenCalledTimes(1));
  expect(api.requests.find(({ url }) => url === '/profile')?.body).toEqual({
    handle: 'remy_2',
    discipline: 'skateboard',
    homeCountry: 'US',
    homeStateId: 'US-CA',
    homeCityId: 5368361,
  });
});

test('another country clears the state and the city', async () => {
  const { api } = await renderScreen(EditProfileScreen);

  fireEvent.press(screen.getByRole('button', { name: /^Home country/ }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Albania' }));
  pressSave();

  await waitFor(() =>
    expect(api.requests.find(({ url }) => url === '/profile')?.body).toMatchObject({
      homeCountry: 'AL',
      homeStateId: null,
      homeCityId: null,
    }),
  );
});
