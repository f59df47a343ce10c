import { DetailRow } from '@/components/layout/DetailRow';
import { type ActivePlan, PLANS } from '@/domain/account/plans';

import { useDateFormat } from './useDateFormat';

function describePeriodEnd({ isTrial, willRenew }: ActivePlan, day: string): string {
  if (!willRenew) return `Cancelled. Premium lasts until ${day}`;
  return isTrial ? `Free trial until ${day}, then it renews` : `Renews on ${day}`;
}

export function ActivePlanRow({ plan }: { plan: ActivePlan }) {
  const { formatDay } = useDateFormat();
  return (
    <DetailRow
      icon="star"
      tint="caution"
      title={`${PLANS[plan.id].name} plan`}
      detail={describePeriodEnd(plan, formatDay(plan.periodEnd))}
    />
  );
}
