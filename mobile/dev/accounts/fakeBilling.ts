import type { PlanId, PlanOffer } from '@/domain/account/plans';
import type { Clock } from '@/domain/sources';
import { DAY_MS } from '@/domain/time/dateTime';
import { defineAccountValue } from '@/services/accounts/accountStorage';
import type { Billing, Receipt } from '@/services/accounts/types';

/** As JSON, this is the receipt that the dev server's verifier accepts. */
export interface FakeSubscription {
  subscriptionId: string;
  plan: PlanId;
  isTrial: boolean;
  willRenew: boolean;
  periodStart: string;
  periodEnd: string;
}

/** `pending` never answers; `unavailable` sells nothing. */
export type StoreState = 'available' | 'unavailable' | 'unreachable' | 'pending';
export type PurchaseOutcome = 'success' | 'cancel' | 'failure' | 'pending';

const OFFERS: PlanOffer[] = [
  { id: 'annual', price: '$39.99', trialDayCount: 7 },
  { id: 'weekly', price: '$3.99', trialDayCount: 0 },
];
const PERIOD_DAY_COUNTS: Record<PlanId, number> = { weekly: 7, annual: 365 };

const storedSubscription = defineAccountValue<FakeSubscription>('fakeSubscription.v1');

function createPeriod(start: number, dayCount: number) {
  return {
    periodStart: new Date(start).toISOString(),
    periodEnd: new Date(start + dayCount * DAY_MS).toISOString(),
  };
}

/** The period that contains `now`, after any renewals; null when the subscription has lapsed. */
function renewUntil(subscription: FakeSubscription, now: number): FakeSubscription | null {
  const periodEnd = Date.parse(subscription.periodEnd);
  if (now < periodEnd) return subscription;
  if (!subscription.willRenew) return null;
  const nextPeriod = createPeriod(periodEnd, PERIOD_DAY_COUNTS[subscription.plan]);
  return renewUntil({ ...subscription, ...nextPeriod, isTrial: false }, now);
}

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

export function createFakeBilling(clock: Clock) {
  let storeState: StoreState = 'available';
  let purchaseOutcome: PurchaseOutcome = 'success';

  async function getReceipt(userId: string): Promise<Receipt | null> {
    const stored = await storedSubscription.read(userId);
    const current = stored && renewUntil(stored, clock.now());
    return current && JSON.stringify(current);
  }

  const billing: Billing = {
    async getPlans() {
      if (storeState === 'pending') return waitForever();
      if (storeState === 'unreachable') throw new Error('The fake store is unreachable.');
      return storeState === 'available' ? OFFERS : [];
    },
    async purchase({ id, trialDayCount }, userId) {
      if (purchaseOutcome === 'pending') return waitForever();
      if (purchaseOutcome === 'failure') throw new Error('The fake store declined the payment.');
      if (purchaseOutcome === 'cancel') return null;
      await storedSubscription.write(userId, {
        subscriptionId: `fake-${userId}`,
        plan: id,
        isTrial: trialDayCount > 0,
        willRenew: true,
        ...createPeriod(clock.now(), trialDayCount || PERIOD_DAY_COUNTS[id]),
      });
      return getReceipt(userId);
    },
    restore: getReceipt,
    getEntitlement: getReceipt,
  };

  return {
    ...billing,
    setStoreState: (state: StoreState) => void (storeState = state),
    setPurchaseOutcome: (outcome: PurchaseOutcome) => void (purchaseOutcome = outcome),
    /** Premium then lasts to the end of the current period. */
    async cancelRenewal(userId: string) {
      const receipt = await getReceipt(userId);
      if (!receipt) return;
      await storedSubscription.write(userId, { ...JSON.parse(receipt), willRenew: false });
    },
    expireSubscription: storedSubscription.remove,
  };
}

export type FakeBilling = ReturnType<typeof createFakeBilling>;
