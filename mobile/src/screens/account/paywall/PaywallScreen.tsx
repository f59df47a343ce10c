import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Notice } from '@/components/feedback/Notice';
import { Skeleton } from '@/components/feedback/Skeleton';
import { useBottomPadding } from '@/components/layout/Screen';
import { getEligibleOffers } from '@/domain/account/plans';
import { hasErrorCode } from '@/domain/errors';
import { useAccountQuery, useActivePlan } from '@/hooks/account/useAccount';
import { useIsNarrowScreen } from '@/hooks/useScreenSize';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { STORE_TIMEOUT_MS, withStoreTimeout } from '@/services/accounts/storeTimeout';
import { useIsSignedIn } from '@/stores/sessionStore';

import { ActivePlanRow } from '../ActivePlanRow';
import { BannerPage } from '../BannerPage';
import { LegalLinks } from '../documents/LegalLinks';
import { BenefitList } from './BenefitList';
import { PaywallBanner } from './PaywallBanner';
import { PlanPicker } from './PlanPicker';
import { PlansUnavailable } from './PlansUnavailable';
import { PurchaseNotice } from './PurchaseNotice';
import { usePurchase } from './usePurchase';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { billing } = useServices();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isNarrowScreen = useIsNarrowScreen();
  const accountQuery = useAccountQuery();
  const activePlan = useActivePlan();
  const { purchase, restore, isPurchasing, isRestoring, isActivationDelayed, result, error } =
    usePurchase();
  // Keyed by the route, so that reopening asks the store again even if the last request is pending.
  const plans = useQuery({
    queryKey: ['plans', route.key],
    queryFn: () => withStoreTimeout(billing.getPlans(), STORE_TIMEOUT_MS),
  });

  const needsSignIn = !useIsSignedIn();
  const openSignIn = () => navigation.navigate('SignIn');
  // Without the account, a used trial or an owned plan could be offered.
  const requiredQueries = needsSignIn ? [plans] : [plans, accountQuery];
  const missingQueries = requiredQueries.filter((query) => query.data === undefined);

  const isLatePurchase = activePlan !== null && hasErrorCode(error, 'store_timeout');

  function renderOffers() {
    // The store has charged already, so another offer would invite a second purchase.
    if (isActivationDelayed) {
      if (needsSignIn) return <Button label="Sign in to continue" onPress={openSignIn} />;
      return <Button label="Try again" icon="refresh" isDisabled={isRestoring} onPress={restore} />;
    }
    if (result === 'scheduled') return null;
    if (missingQueries.some((query) => query.isFetching)) {
      return <Skeleton heights={[82, 70, 80]} label="Loading plans" />;
    }
    if (missingQueries.length > 0) {
      return (
        <Notice tone="error" title="Plans couldn’t load" message="Check your signal and try again.">
          <Button
            label="Try again"
            variant="surface"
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
    <View className="flex-1">
      <BannerPage>
        <PaywallBanner isPremium={activePlan !== null} />
        <View
          className={`gap-3 pt-1 ${isNarrowScreen ? 'px-4' : 'px-6'}`}
          style={{ paddingBottom: paddingBottom - 8 }}
        >
          <BenefitList />
          <View className="gap-3">
            {activePlan && (
              <View className="rounded-card border border-cautionBorder bg-cautionSurface p-3">
                <ActivePlanRow plan={activePlan} />
              </View>
            )}
            <PurchaseNotice
              result={result}
              error={isLatePurchase ? null : error}
              isActivationDelayed={isActivationDelayed}
            />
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
      </BannerPage>
      <View className="absolute right-4" style={{ top: insets.top + 4 }}>
        <IconButton icon="close" label="Close" onPress={navigation.goBack} />
      </View>
    </View>
  );
}
