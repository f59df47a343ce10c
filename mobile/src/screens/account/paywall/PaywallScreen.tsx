import { useQuery } from '@tanstack/react-query';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { useBottomPadding } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { getEligibleOffers } from '@/domain/plans';
import { useAccountQuery, useActivePlan } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/stores/sessionStore';

import { ActivePlanRow } from '../ActivePlanRow';
import { LegalLinks } from '../documents/LegalLinks';
import { BenefitList } from './BenefitList';
import { ExhaustedQuotaNotice } from './ExhaustedQuotaNotice';
import { PaywallBanner } from './PaywallBanner';
import { PlanPicker } from './PlanPicker';
import { PlansUnavailable } from './PlansUnavailable';
import { PurchaseNotice } from './PurchaseNotice';
import { usePurchase } from './usePurchase';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { billing } = useServices();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const session = useSession();
  const accountQuery = useAccountQuery();
  const activePlan = useActivePlan();
  const { purchase, restore, isPurchasing, isRestoring, result, error } = usePurchase();
  const plans = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), gcTime: 0 });

  const needsSignIn = session === null || session.isExpired === true;
  const openSignIn = () => navigation.navigate('SignIn');
  // Without the account, a used trial or an owned plan could be offered.
  const requiredQueries = needsSignIn ? [plans] : [plans, accountQuery];
  const missingQueries = requiredQueries.filter((query) => query.data === undefined);

  function renderOffers() {
    if (missingQueries.some((query) => query.isFetching)) {
      return <Skeleton heights={[70, 70, 52]} label="Loading plans" />;
    }
    if (missingQueries.length > 0) {
      return (
        <Notice tone="error" title="Plans couldn’t load" message="Check your signal and try again.">
          <Button
            label="Try again"
            variant="white"
            isCompact
            onPress={() => missingQueries.forEach((query) => query.refetch())}
          />
        </Notice>
      );
    }
    const isTrialAvailable = accountQuery.data?.entitlement.isTrialAvailable ?? true;
    const offers = getEligibleOffers(plans.data ?? [], activePlan?.id, isTrialAvailable);
    if (offers.length === 0) return activePlan ? null : <PlansUnavailable />;
    return (
      <PlanPicker
        offers={offers}
        needsSignIn={needsSignIn}
        isPremium={activePlan !== null}
        isPurchasing={isPurchasing}
        isDisabled={isRestoring}
        onPurchase={needsSignIn ? openSignIn : purchase}
      />
    );
  }

  return (
    <View className="flex-1 bg-white">
      <ScrollView bounces={false} contentContainerClassName="grow">
        <PaywallBanner title={activePlan ? 'You’re on\nPremium' : 'Plan the\nwhole week'} />
        <View className="grow gap-3 px-6 pt-1" style={{ paddingBottom: paddingBottom - 8 }}>
          <ExhaustedQuotaNotice />
          <BenefitList />
          <View className="mt-auto gap-3">
            {activePlan && (
              <View className="rounded-card border border-cautionBorder bg-cautionTint p-3">
                <ActivePlanRow plan={activePlan} />
              </View>
            )}
            <PurchaseNotice result={result} error={error} isPremium={activePlan !== null} />
            {renderOffers()}
          </View>
          <View className="-mx-3 -mt-2 flex-row flex-wrap justify-center">
            <Button
              label="Restore purchases"
              variant="link"
              isLoading={isRestoring}
              isDisabled={isPurchasing}
              onPress={needsSignIn ? openSignIn : restore}
            />
            <LegalLinks />
          </View>
        </View>
      </ScrollView>
      <View className="absolute right-4" style={{ top: insets.top + 4 }}>
        <IconButton icon="close" label="Close" onPress={navigation.goBack} />
      </View>
    </View>
  );
}
