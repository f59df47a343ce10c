import {
  type Entitlement,
  formatOfferTerms,
  getActivePlan,
  getEligibleOffers,
  type PlanOffer,
} from './plans';

const PERIOD_END = '2027-05-18T00:00:00Z';
const TRIAL: Entitlement = {
  status: 'trial',
  plan: 'annual',
  periodStart: '2027-05-11T00:00:00Z',
  periodEnd: PERIOD_END,
  willRenew: true,
  isTrialAvailable: false,
};
const ANNUAL: PlanOffer = { id: 'annual', price: '$39.99', trialDayCount: 7 };
const WEEKLY: PlanOffer = { id: 'weekly', price: '$3.99', trialDayCount: 0 };

test('a trial is an active plan', () => {
  expect(getActivePlan(TRIAL, Date.parse(PERIOD_END) - 1)).toMatchObject({
    id: 'annual',
    isTrial: true,
  });
});

test('a cached plan lapses at periodEnd', () => {
  expect(getActivePlan(TRIAL, Date.parse(PERIOD_END))).toBeNull();
});

test('a slow phone clock does not reactivate a plan that the server has expired', () => {
  expect(getActivePlan({ ...TRIAL, status: 'expired' }, 0)).toBeNull();
});

test('the owned plan is not offered', () => {
  expect(getEligibleOffers([ANNUAL, WEEKLY], 'annual', false)).toEqual([WEEKLY]);
});

test('an account that has had its trial is offered none', () => {
  expect(getEligibleOffers([ANNUAL], undefined, false)).toEqual([{ ...ANNUAL, trialDayCount: 0 }]);
});

test('a subscriber who switches plan is offered no trial', () => {
  expect(getEligibleOffers([ANNUAL], 'weekly', true)).toEqual([{ ...ANNUAL, trialDayCount: 0 }]);
});

test.each([
  [ANNUAL, 'Free for 7 days, then $39.99 a year. Cancel any time.'],
  [WEEKLY, 'Renews at $3.99 a week. Cancel any time.'],
])('the terms of an offer state its price and period', (offer, expected) => {
  expect(formatOfferTerms(offer)).toBe(expected);
});
