import { chooseOptions, listWrites, renderWithPark } from '@dev/testing/community';
import { pressButton } from '@dev/testing/pressButton';
import { screen, waitFor } from '@testing-library/react-native';
import { ReportProblemScreen } from './ReportProblemScreen';

function renderForm(targetType: string) {
  return renderWithPark(ReportProblemScreen, { params: { targetType, targetId: 'target-1' } });
}

test('sends the reason for the target, then closes', async () => {
  const { api, onGoBack } = await renderForm('photo');

  await chooseOptions(/Privacy/);
  await pressButton('Send report');

  await waitFor(() => expect(onGoBack).toHaveBeenCalledTimes(1));
  expect(listWrites(api)).toMatchObject([
    { body: { targetType: 'photo', targetId: 'target-1', reason: 'privacy' } },
  ]);
});

test('“Something else” needs details', async () => {
  await renderForm('review');

  await chooseOptions(/Something else/);
  await pressButton('Send report');

  expect(await screen.findByText('Fill this in to continue.')).toBeOnTheScreen();
});

test('wrong details lead to Suggest an edit', async () => {
  const { onNavigate } = await renderForm('park');

  await chooseOptions(/Wrong details/);
  await pressButton(/Suggest an edit/);

  expect(onNavigate).toHaveBeenCalledWith('SuggestEdit', { parkId: 'target-1' });
});
