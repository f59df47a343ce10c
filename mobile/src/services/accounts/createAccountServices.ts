import { AppError } from '@/domain/errors';

import { createAppleSignIn } from './appleSignIn';
import type { AccountServices, Billing } from './types';

const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: () => Promise.reject(new AppError('purchase_failed')),
  restore: async () => null,
  getEntitlement: async () => null,
};

/** No billing or ad vendor is connected; docs/accounts.md describes how to connect one. */
export function createAccountServices(baseUrl: string): AccountServices {
  return {
    billing: unavailableBilling,
    appleSignIn: createAppleSignIn(baseUrl),
    AdBanner: () => null,
  };
}
