import type { Entitlement } from '@/domain/account/plans';
import { FREE_QUOTA_LIMIT, PREMIUM_QUOTA_LIMIT, type Quota } from '@/domain/identification/quota';
import type { Clock } from '@/domain/sources';
import type { UnitPreset } from '@/domain/units/presets';
import type { Account } from '@/services/accounts/types';

import type { FakeSubscription } from '../accounts/fakeBilling';
import { FakeApiError } from './types';

function getUtcMonthStart(epochMs: number, monthOffset: number): string {
  const date = new Date(epochMs);
  return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset)).toISOString();
}

export class FakeAccount {
  readonly userId = crypto.randomUUID();
  readonly email: string;
  units: UnitPreset | null = null;
  private readonly clock: Clock;
  private subscription: FakeSubscription | null = null;
  private hasUsedTrial = false;
  private readonly quotasByWindow: Map<string, Quota>;

  /** The used counts of `deletedAccount`, which had the same address, carry over. */
  constructor(email: string, clock: Clock, deletedAccount?: FakeAccount) {
    this.quotasByWindow = new Map(deletedAccount?.quotasByWindow);
    this.email = email;
    this.clock = clock;
  }

  /** The quota of the current window. Changes to `used` persist. */
  get quota(): Quota {
    const window = this.getQuotaWindow();
    const key = `${window.limit} ${window.windowStart}`;
    const quota = Object.assign(this.quotasByWindow.get(key) ?? { used: 0 }, window);
    this.quotasByWindow.set(key, quota);
    return quota;
  }

  recordPurchase(purchase: FakeSubscription): void {
    const isSamePeriod = purchase.periodStart === this.subscription?.periodStart;
    if (purchase.isTrial && this.hasUsedTrial && !isSamePeriod) {
      throw new FakeApiError(409, 'trial_used');
    }
    this.subscription = purchase;
    this.hasUsedTrial ||= purchase.isTrial;
  }

  toResponse(): Account {
    const { userId: id, email, units, quota } = this;
    return { id, email, units, quota, entitlement: this.getEntitlement() };
  }

  private getActiveSubscription(): FakeSubscription | null {
    const { subscription } = this;
    return subscription && this.clock.now() < Date.parse(subscription.periodEnd)
      ? subscription
      : null;
  }

  private getQuotaWindow(): Omit<Quota, 'used'> {
    const active = this.getActiveSubscription();
    const now = this.clock.now();
    return {
      limit: active ? PREMIUM_QUOTA_LIMIT : FREE_QUOTA_LIMIT,
      windowStart: active?.periodStart ?? getUtcMonthStart(now, 0),
      windowEnd: active?.periodEnd ?? getUtcMonthStart(now, 1),
    };
  }

  private getStatus(): Entitlement['status'] {
    const active = this.getActiveSubscription();
    if (active) return active.isTrial ? 'trial' : 'premium';
    return this.subscription ? 'expired' : 'free';
  }

  private getEntitlement(): Entitlement {
    return {
      status: this.getStatus(),
      plan: this.subscription?.plan ?? 'none',
      periodStart: this.subscription?.periodStart ?? null,
      periodEnd: this.subscription?.periodEnd ?? null,
      willRenew: this.getActiveSubscription()?.willRenew ?? false,
      isTrialAvailable: !this.hasUsedTrial,
    };
  }
}
