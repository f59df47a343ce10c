export type PlanId = 'weekly' | 'annual';

export const PLANS: Record<PlanId, { name: string; periodName: string }> = {
  annual: { name: 'Annual', periodName: 'year' },
  weekly: { name: 'Weekly', periodName: 'week' },
};

/** A plan as the store sells it. */
export interface PlanOffer {
  id: PlanId;
  /** In the store's currency and format, such as "$39.99". */
  price: string;
  /** Zero for a plan without a trial. */
  trialDayCount: number;
}

export interface Entitlement {
  status: 'free' | 'trial' | 'premium' | 'expired';
  /** The last plan, also when it has expired. */
  plan: PlanId | 'none';
  periodStart: string | null;
  periodEnd: string | null;
  willRenew: boolean;
  isTrialAvailable: boolean;
}

export interface ActivePlan {
  id: PlanId;
  isTrial: boolean;
  willRenew: boolean;
  periodEnd: string;
}

/** Null from `periodEnd` on, so that a cached entitlement lapses without the server. */
export function getActivePlan(entitlement: Entitlement, now: number): ActivePlan | null {
  const { status, plan, periodEnd, willRenew } = entitlement;
  if (status === 'expired' || plan === 'none' || periodEnd === null) return null;
  if (now >= Date.parse(periodEnd)) return null;
  return { id: plan, isTrial: status === 'trial', willRenew, periodEnd };
}

/** The offers that an account can take: not the plan that it owns, and no second trial. */
export function getEligibleOffers(
  offers: PlanOffer[],
  ownedPlanId: PlanId | undefined,
  isTrialAvailable: boolean,
): PlanOffer[] {
  const canStartTrial = isTrialAvailable && ownedPlanId === undefined;
  return offers
    .filter((offer) => offer.id !== ownedPlanId)
    .map((offer) => (canStartTrial ? offer : { ...offer, trialDayCount: 0 }));
}

export function formatOfferTerms({ id, price, trialDayCount }: PlanOffer): string {
  const charge = `${price} a ${PLANS[id].periodName}`;
  return trialDayCount > 0
    ? `Free for ${trialDayCount} days, then ${charge}. Cancel any time.`
    : `Renews at ${charge}. Cancel any time.`;
}
