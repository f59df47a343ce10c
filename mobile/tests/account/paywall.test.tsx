import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time/dateTime';
import { cachedAccount } from '@/services/accounts/accountStorage';
import { createAccountServices } from '@/services/accounts/createAccountServices';
import { STORE_PROMPT_TIMEOUT_MS, STORE_TIMEOUT_MS } from '@/services/accounts/storeTimeout';
import { saveSession } from '@/stores/sessionStore';

import { getFakeAccount, getSession, resumeAt } from '../support/accounts';
import { createTestServices, TEST_NOW, type TestServices } from '../support/createTestServices';
import { pressButton, renderApp, restartApp } from '../support/renderApp';

const NEXT_WEEK = TEST_NOW + 7 * DAY_MS;
const NEXT_MONTH = Date.parse('2027-06-01T00:00:00Z');
/** Leaves time for the backoff of two retries. */
const RETRY_WAIT = { timeout: 25_000 };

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

  test('a cancelled purchase shows the no-charge notice', async () => {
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

  test('restoring does not refill the quota', async () => {
    const services = await renderApp({ login: 'free' });
    await buyPlan('weekly');
    await setUsedCount(services, 7);
    await pressButton('See plans');

    await pressButton('Restore purchases');

    await screen.findByText('Purchase restored');
    await pressButton('Close');
    expect(await screen.findByText('18 of 25 left this period')).toBeOnTheScreen();
  });

  test('restoring without a purchase shows the empty result', async () => {
    await renderApp({ login: 'free' });
    await openPaywall();

    await pressButton('Restore purchases');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('a receipt upload that fails', () => {
  /** Buys the trial while the first `failureCount` uploads get a 503. */
  async function buyWithFailingUploads(failureCount: number) {
    const services = await renderApp({ login: 'free' });
    let uploadCount = 0;
    services.api.setInterceptor(async (request, respond) => {
      const isFailing = request.url.endsWith('/receipt') && ++uploadCount <= failureCount;
      return isFailing ? Response.json({ code: 'server_busy' }, { status: 503 }) : respond();
    });
    await openPaywall();
    await pressButton('Start my free trial');
    await screen.findByText('Nearly there');
    return services;
  }

  test('is retried without any action of the user', async () => {
    await buyWithFailingUploads(2);

    expect(await screen.findByText('You’re on Premium', {}, RETRY_WAIT)).toBeOnTheScreen();
  });

  test('leaves no offer on the paywall', async () => {
    await buyWithFailingUploads(Infinity);

    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('leaves no offer on Profile after a restart', async () => {
    const services = await buyWithFailingUploads(Infinity);

    await restartApp(services);
    await pressButton('Profile');

    await screen.findByText('Nearly there');
    expect(screen.queryByRole('button', { name: 'Get Premium' })).toBeNull();
  });

  test('is dropped when the server refuses the receipt', async () => {
    const services = await buyWithFailingUploads(Infinity);
    services.api.setInterceptor(async () =>
      Response.json({ code: 'receipt_in_use' }, { status: 409 }),
    );

    await resumeAt(services, TEST_NOW);

    await waitFor(() => expect(screen.queryByText('Nearly there')).toBeNull());
  });
});

describe('a store that does not answer', () => {
  afterEach(() => jest.mocked(AbortSignal.timeout).mockRestore());

  /** Returns a function that ends every pending timeout of `timeoutMs`. */
  function mockTimeout(timeoutMs: number) {
    const controller = new AbortController();
    jest
      .spyOn(AbortSignal, 'timeout')
      .mockImplementation((ms) => (ms === timeoutMs ? controller : new AbortController()).signal);
    return () => act(async () => controller.abort());
  }

  test('times out while the plans load', async () => {
    const elapseTimeout = mockTimeout(STORE_TIMEOUT_MS);
    const { billing } = await renderApp({ login: 'free' });
    billing.setStoreState('pending');
    await openPaywall();
    await screen.findByLabelText('Loading plans');

    await elapseTimeout();

    expect(await screen.findByText('Plans couldn’t load')).toBeOnTheScreen();
  });

  async function buyUntilTimeout() {
    const elapseTimeout = mockTimeout(STORE_PROMPT_TIMEOUT_MS);
    const { billing } = await renderApp({ login: 'free' });
    const { purchase } = billing;
    let finishPurchase = () => {};
    billing.purchase = (...parameters) =>
      new Promise((resolve) => (finishPurchase = () => resolve(purchase(...parameters))));
    await openPaywall();
    await pressButton('Start my free trial');
    await screen.findByText('Waiting for the store');
    await elapseTimeout();
    return finishPurchase;
  }

  test('times out during a purchase', async () => {
    await buyUntilTimeout();

    expect(await screen.findByText(/The store didn’t answer/)).toBeOnTheScreen();
  });

  test('activates a purchase that finishes after the timeout', async () => {
    const finishPurchase = await buyUntilTimeout();

    await act(async () => finishPurchase());

    expect(await screen.findByText('You’re on Premium', {}, RETRY_WAIT)).toBeOnTheScreen();
  });
});

test('premium that version 1.0 cached holds offline', async () => {
  const services = createTestServices({ isOnline: false });
  const login = services.api.accounts.createTestLogin('free');
  await saveSession(services.secureStore, login);
  const period = { start: '2027-05-01T00:00:00Z', end: '2028-05-01T00:00:00Z' };
  const account = {
    id: login.userId,
    email: login.email,
    units: null,
    entitlement: {
      status: 'premium',
      plan: 'annual',
      periodStart: period.start,
      periodEnd: period.end,
      willRenew: true,
      isTrialAvailable: true,
    },
    quota: { used: 2, limit: 25, windowStart: period.start, windowEnd: period.end },
  };
  await AsyncStorage.setItem(`creel.${login.userId}.account.v1`, JSON.stringify(account));
  await renderApp({ services });

  await pressButton('Profile');

  expect(await screen.findByText('Annual plan')).toBeOnTheScreen();
});

describe('offers', () => {
  test('a premium user at zero sees the reset date', async () => {
    const services = await renderApp({ login: 'premium' });
    await setUsedCount(services, 25);

    await pressButton('See plans');

    await screen.findByText('You’ve used all 25 identifications');
    expect(screen.getByText(/^Resets on 1[01] May 2028/)).toBeOnTheScreen();
  });

  test('a premium user is not offered the owned plan', async () => {
    await renderApp({ login: 'premium' });

    await openPaywall();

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

  test('offline, last month’s quota is not shown as used up', async () => {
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
