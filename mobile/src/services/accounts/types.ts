import type { ComponentType } from 'react';

import type { PlanOffer } from '@/domain/account/plans';

import type { ApiClient, Schemas } from '../api/client';

export type Account = Schemas['Account'];
export type Login = Schemas['SignIn'];

/** The store's proof of a subscription period. Only the server interprets it. */
export type Receipt = string;

/** The phone's app store. `userId` tags a purchase, so that it unlocks no other account. */
export interface Billing {
  /** Empty when the store sells nothing. */
  getPlans(): Promise<PlanOffer[]>;
  /** Null when the user cancels; rejects when the payment fails. */
  purchase(plan: PlanOffer, userId: string): Promise<Receipt | null>;
  /** Asks the store, which may prompt for its password. Null without an active subscription. */
  restore(userId: string): Promise<Receipt | null>;
  /** The current period, without any prompt. Null without an active subscription. */
  getEntitlement(userId: string): Promise<Receipt | null>;
}

export interface AppleSignIn {
  isAvailable(api: ApiClient): Promise<boolean>;
  /** Null when the user cancels. */
  signIn(api: ApiClient): Promise<Login | null>;
}

export interface AccountServices {
  billing: Billing;
  appleSignIn: AppleSignIn;
  /** Renders nothing, and takes no space, while it has no ad. */
  AdBanner: ComponentType;
  /** Extra content at the end of Profile. */
  ProfileFooter?: ComponentType;
}
