import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time/dateTime';
import { cachedAccount } from '@/services/accounts/accountStorage';
import { createAccountServices } from '@/services/accounts/createAccountServices';

import { getFakeAccount, getSession, resumeAt } from './support/accounts';
import { createTestServices, TEST_NOW, type TestServices } from './support/createTestServices';
import { pressButton, renderApp, restartApp } from './support/renderApp';

const NEXT_WEEK = TEST_NOW + 7 * DAY_MS;
const NEXT_MONTH = Date.parse('2027-06-01T00:00:00Z');

async function openPaywall() {
  await pressButton('Profile');
  await pressButton(/^(Get Premium|See plans)$/);
}

async function buyPlan(plan: 'annual' | 'weekly') {
  await openPaywall();
  if (plan === 'weekly') fireEvent.press(await screen.findByRole('radio', { name: /Weekly/ }));
  await pressButton(plan === 'annual' ? 'Start my free trial' : 'Start the weekly plan');
  await screen.findByText('25 of 25 left this period');
}

async function setUsedCount(services: TestServices, usedCount: number) {
  getFakeAccount(services).quota.used = usedCount;
  await restartApp(services);
  await pressButton('Profile');
  await screen.findByText(new RegExp(`^${getFakeAccount(services).quota.limit - usedCount} of`));
}

async function restartOffline(services: TestServices) {
  await waitFor(async () => expect(await cachedAccount.read(getSession().userId)).not.toBeNull());
  await act(async () => services.network.setOnline(false));
  await restartApp(services);
  await pressButton('Profile');
}

describe('buying', () => {
  test('the annual plan starts a trial with 25 identifications', async () => {
    await renderApp({ login: 'free_exhausted' });

    await buyPlan('annual');

    expect(screen.getByText(/^Free trial until 1[89] May/)).toBeOnTheScreen();
  });

  test('a cancelled purchase says that nothing was charged', async () => {
    const { billing } = await renderApp({ login: 'free' });
    billing.setPurchaseOutcome('cancel');
    await openPaywall();

    await pressButton('Start my free trial');

    expect(await screen.findByText('You haven’t been charged.')).toBeOnTheScreen();
  });

  test('a failed payment is shown and grants nothing', async () => {
    const services = await renderApp({ login: 'free' });
    services.billing.setPurchaseOutcome('failure');
    await openPaywall();

    await pressButton('Start my free trial');

    expect(await screen.findByText(/couldn’t take the payment/)).toBeOnTheScreen();
    expect(getFakeAccount(services).quota.limit).toBe(3);
  });

  test('a purchase whose receipt could not be sent activates on reconnecting', async () => {
    const { network } = await renderApp({ login: 'free' });
    await openPaywall();
    await screen.findByText('Start my free trial');
    await act(async () => network.setOnline(false));
    await pressButton('Start my free trial');
    await screen.findByText(/Your purchase went through/);

    await act(async () => network.setOnline(true));

    expect(await screen.findByText('You’re on Premium')).toBeOnTheScreen();
  });

  test('restoring does not refill the allowance', async () => {
    const services = await renderApp({ login: 'free' });
    await buyPlan('weekly');
    await setUsedCount(services, 7);
    await pressButton('See plans');

    await pressButton('Restore purchases');

    await screen.findByText('Purchase restored');
    await pressButton('Close');
    expect(await screen.findByText('18 of 25 left this period')).toBeOnTheScreen();
  });

  test('restoring without a purchase says so', async () => {
    await renderApp({ login: 'free' });
    await openPaywall();

    await pressButton('Restore purchases');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('offers', () => {
  test('a premium user at zero sees the plan and the reset date, and cannot buy that plan', async () => {
    const services = await renderApp({ login: 'premium' });
    await setUsedCount(services, 25);

    await pressButton('See plans');

    await screen.findByText('You’ve used all 25 identifications');
    expect(screen.getByText(/^Resets on 1[01] May 2028/)).toBeOnTheScreen();
    expect(screen.getByText('Annual plan')).toBeOnTheScreen();
    await screen.findByRole('radio', { name: /Weekly/ });
    expect(screen.queryByRole('radio', { name: /Annual/ })).toBeNull();
  });

  test('the production services show that plans are unavailable', async () => {
    const services = createTestServices();
    Object.assign(services.billing, createAccountServices('').billing);
    await renderApp({ services, login: 'free' });

    await openPaywall();

    expect(await screen.findByText('Plans are unavailable')).toBeOnTheScreen();
  });

  test('plans that failed to load can be retried', async () => {
    const { billing } = await renderApp({ login: 'free' });
    billing.setStoreState('unreachable');
    await openPaywall();
    await screen.findByText('Plans couldn’t load');
    billing.setStoreState('available');

    await pressButton('Try again');

    expect(await screen.findByText('Start my free trial')).toBeOnTheScreen();
  });
});

describe('the end of a window', () => {
  test('a new month gives three identifications', async () => {
    const services = await renderApp({ login: 'free_exhausted' });
    await pressButton('Profile');
    await screen.findByText('0 of 3 left this month');

    await resumeAt(services, NEXT_MONTH);

    expect(await screen.findByText('3 of 3 left this month')).toBeOnTheScreen();
  });

  test('offline, last month’s allowance is not shown as used up', async () => {
    const services = await renderApp({ login: 'free_exhausted' });
    await restartOffline(services);
    await screen.findByText('0 of 3 left this month');

    await resumeAt(services, NEXT_MONTH);

    expect(await screen.findByText('Connect to see your new allowance.')).toBeOnTheScreen();
  });

  test('a renewal starts at 25', async () => {
    const services = await renderApp({ login: 'free' });
    await buyPlan('weekly');
    await setUsedCount(services, 25);

    await resumeAt(services, NEXT_WEEK);

    expect(await screen.findByText('25 of 25 left this period')).toBeOnTheScreen();
  });

  test('the trial turns into a paid year', async () => {
    const services = await renderApp({ login: 'free' });
    await buyPlan('annual');

    await resumeAt(services, NEXT_WEEK);

    expect(await screen.findByText(/^Renews on 1[78] May 2028/)).toBeOnTheScreen();
  });

  test('after expiry the month’s earlier free identifications still count', async () => {
    const services = await renderApp({ login: 'free_exhausted' });
    await buyPlan('weekly');
    await services.billing.cancelRenewal(getSession().userId);

    await resumeAt(services, NEXT_WEEK);

    expect(await screen.findByText('0 of 3 left this month')).toBeOnTheScreen();
  });

  test('an expired trial is not offered again', async () => {
    const services = await renderApp({ login: 'free' });
    await buyPlan('annual');
    await services.billing.cancelRenewal(getSession().userId);
    await resumeAt(services, NEXT_WEEK);

    await pressButton('Get Premium');

    expect(await screen.findByText('Start the annual plan')).toBeOnTheScreen();
  });

  test('cached premium holds offline until the period ends', async () => {
    const services = await renderApp({ login: 'premium' });
    await restartOffline(services);
    await screen.findByText('Annual plan');

    await resumeAt(services, TEST_NOW + 365 * DAY_MS);

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });
});
