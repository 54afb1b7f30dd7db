import { pressButton } from '@dev/testing/pressButton';
import { queryConfetti } from '@dev/testing/queryConfetti';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { type Billing, BillingError } from '@/lib/billing/billing';
import { serverBilling } from '@/lib/billing/serverBilling';
import { PaywallScreen } from './PaywallScreen';

const PRO = { isPro: true, proUntil: '2099-06-15T20:00:00Z' };

function renderPaywall(billing: Partial<Billing> = {}, params?: object) {
  return renderScreen(PaywallScreen, {
    params,
    dependencies: { billing: { ...serverBilling, ...billing } },
  });
}

test('leads with the benefit that was locked', async () => {
  await renderPaywall({}, { benefit: 'offlineMaps' });

  const [firstBenefit] = screen.getAllByText(/Offline maps|session history/);

  expect(firstBenefit).toHaveTextContent('Offline maps for any country');
});

test('lists the benefits as usual for an unknown one in a link', async () => {
  await renderPaywall({}, { benefit: 'unknown' });

  expect(screen.queryByText(/paywall\./)).toBeNull();
  expect(screen.getByText('Your whole session history')).toBeOnTheScreen();
});

test('preselects the annual plan and shows its saving', async () => {
  await renderPaywall();

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
    'AnnualSave 37%$29.99$2.50 a month',
  );
});

test('buys the chosen plan and returns to the locked screen', async () => {
  const purchase = jest.fn(async () => PRO);
  const { onGoBack } = await renderPaywall({ purchase });

  fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await pressButton('Continue · $3.99 a month');

  await waitFor(() => expect(onGoBack).toHaveBeenCalledTimes(1));
  expect(purchase).toHaveBeenCalledWith('monthly');
});

test('production billing refuses a purchase and says why', async () => {
  const { onGoBack } = await renderPaywall();

  await pressButton(/^Continue/);

  expect(await screen.findByText(/can’t be bought in this version/)).toBeOnTheScreen();
  expect(onGoBack).not.toHaveBeenCalled();
});

test('a declined purchase can be tried again', async () => {
  const purchase = jest
    .fn()
    .mockRejectedValueOnce(new BillingError('purchase_declined'))
    .mockResolvedValue(PRO);
  await renderPaywall({ purchase });
  await pressButton(/^Continue/);
  await screen.findByText(/payment was declined/);

  await pressButton(/^Continue/);

  expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
});

test('Restore finds Pro that the server holds', async () => {
  const { account } = await renderPaywall();
  account.user = { ...account.user, ...PRO };

  await pressButton('Restore purchases');

  expect(await screen.findByText('Pro is restored')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await renderPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/no Pro subscription to restore/)).toBeOnTheScreen();
});

test('a Pro rider sees their end date and no plans', async () => {
  await renderScreen(PaywallScreen, { me: PRO });

  expect(screen.getByText('You have Pro until Jun 15, 2099.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a purchase is celebrated', async () => {
  await renderPaywall({ purchase: async () => PRO });

  await pressButton(/^Continue/);

  await screen.findByText('Welcome to Pro');
  expect(queryConfetti()).not.toBeNull();
});
