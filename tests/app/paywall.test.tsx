import { screen } from '@testing-library/react-native';
import { unavailableBillingService } from '../../services/billing/unavailableBillingService';
import { buildAnnouncement } from '../support/records';
import {
  changeConnection,
  openFromMore,
  pressButton,
  pressRadio,
  pressTab,
  pressText,
  renderApp,
} from '../support/renderApp';
import { createTestServices, storeFollows } from '../support/testServices';

const neverResolve = () => new Promise(() => undefined);

function renderWithFiveFollows() {
  const services = createTestServices({
    announcements: [buildAnnouncement({ title: 'Kros finali', federationId: 'atletizm' })],
  });
  storeFollows(services, ['yuzme', 'voleybol', 'gures', 'boks', 'judo']);
  return renderApp(services);
}

async function openPaywall(billingOverrides = {}) {
  const services = createTestServices();
  Object.assign(services.billingService, billingOverrides);
  await renderApp(services);
  await openFromMore(/^Premium/);
  return services;
}

test('acceptance check 1: a sixth star opens the Paywall and the counter stays 5/5', async () => {
  await renderApp(createTestServices());
  await openFromMore(/Federations/);
  for (const branchName of ['Atıcılık', 'Atletizm', 'Badminton', 'Basketbol', 'Bilardo'])
    await pressButton(`Follow ${branchName}`);

  await pressButton('Follow Binicilik');
  expect(screen.getByText('The whole field is yours')).toBeOnTheScreen();
  await pressButton('Close');

  expect(screen.getByText('5/5 followed')).toBeOnTheScreen();
});

test('acceptance check 2: after a sandbox purchase a sixth star is accepted and no ad is shown', async () => {
  const { adService } = await renderWithFiveFollows();
  await openFromMore(/^Premium/);
  await pressButton('Get Premium');
  await pressButton('Continue');

  await pressTab('Feed');
  await pressText('Kros finali');
  await pressButton('Follow Atletizm');

  expect(screen.getByRole('button', { name: 'Unfollow Atletizm' })).toBeOnTheScreen();
  expect(adService.shownCount).toBe(0);
});

test('a purchase completes the star that opened the Paywall', async () => {
  await renderWithFiveFollows();
  await pressText('Kros finali');
  await pressButton('Follow Atletizm');

  await pressButton('Get Premium');
  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Unfollow Atletizm' })).toBeOnTheScreen();
});

test('buys the selected plan', async () => {
  await openPaywall();

  await pressRadio(/Monthly/);
  await pressButton('Get Premium');

  expect(screen.getByText('Active until 1 April 2027')).toBeOnTheScreen();
});

test('sends the receipt to the server', async () => {
  const { installApi } = await openPaywall();

  await pressButton('Get Premium');

  expect(installApi.receipts).toEqual([expect.stringContaining('yearly')]);
});

test('shows the renewal terms with the plans', async () => {
  await openPaywall();

  expect(screen.getByText(/renews automatically/)).toBeOnTheScreen();
});

test.each([
  ['cancel', 'Purchase cancelled'],
  ['fail', 'The purchase did not complete'],
])('stays open with a message after the outcome "%s"', async (outcome, expected) => {
  const { sandboxStore } = await openPaywall();
  sandboxStore.nextOutcome = outcome;

  await pressButton('Get Premium');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('disables the button during a purchase', async () => {
  await openPaywall({ purchase: neverResolve });

  await pressButton('Get Premium');

  expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeDisabled();
});

test('Restore unlocks a purchase made on another phone', async () => {
  const { billingService } = await openPaywall();
  await billingService.purchase('yearly');

  await pressButton('Restore');

  expect(screen.getByText('Premium is on')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('shows skeletons while the plans load', async () => {
  await openPaywall({ getPlans: neverResolve });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('offers a retry when the plans fail to load', async () => {
  await openPaywall({ getPlans: () => Promise.reject(new Error('Store is unreachable')) });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('says that premium is not on sale with the production billing service', async () => {
  await openPaywall(unavailableBillingService);

  expect(screen.getByText('Premium is not on sale right now')).toBeOnTheScreen();
});

test('shows the offline state', async () => {
  await changeConnection(await openPaywall(), false);

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('tells a subscriber that premium is already active', async () => {
  await openPaywall({ getEntitlement: async () => ({ premium: true }) });

  expect(screen.getByText('You have Premium')).toBeOnTheScreen();
});

test('after a reinstall, a subscriber can still restore so that the server learns of the purchase', async () => {
  const services = createTestServices();
  await services.billingService.purchase('yearly');
  services.billingService.getEntitlement = async () => ({ premium: true });
  await renderApp(services);
  await openFromMore(/^Premium/);

  await pressButton('Restore');

  expect(services.installApi.receipts).toHaveLength(1);
});
