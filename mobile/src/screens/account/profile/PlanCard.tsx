import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Card } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { Text } from '@/components/Text';
import { formatQuota, getRemainingCount, type Quota } from '@/domain/identification/quota';
import { useAccountQuery, useActivePlan, useQuota } from '@/hooks/account/useAccount';
import { useReceipts } from '@/hooks/account/useReceipts';
import { describeError } from '@/services/errorDescriptions';
import { useSession } from '@/stores/sessionStore';

import { ActivationNotice } from '../ActivationNotice';
import { ActivePlanRow } from '../ActivePlanRow';
import { useDateFormat } from '../useDateFormat';

function QuotaMeter({ quota, isPremium }: { quota: Quota | undefined; isPremium: boolean }) {
  const { formatDayAndTime } = useDateFormat();
  return (
    <View className="gap-2 rounded-thumbnail bg-page p-3">
      <Text variant="caption">Identifications</Text>
      {quota ? (
        <>
          <Text variant="heading" className="-mt-1.5">
            {formatQuota(quota, isPremium)}
          </Text>
          <ProgressBar fraction={getRemainingCount(quota) / quota.limit} height={8} />
          <Text variant="caption">Resets on {formatDayAndTime(quota.windowEnd)}</Text>
        </>
      ) : (
        <Text>Connect to see your new allowance.</Text>
      )}
    </View>
  );
}

export function PlanCard() {
  const navigation = useNavigation();
  const session = useSession();
  const { data: account, isFetching, error, refetch } = useAccountQuery();
  const activePlan = useActivePlan();
  const quota = useQuota();
  const { unsentReceipt } = useReceipts();
  const { formatDay } = useDateFormat();

  if (!account) {
    if (session?.isExpired) return null;
    if (isFetching) return <Skeleton heights={[240]} label="Loading your plan" />;
    return (
      <Notice tone="error" title="Your plan couldn’t load" message={describeError(error).message}>
        <Button label="Try again" variant="surface" isCompact onPress={() => refetch()} />
      </Notice>
    );
  }

  const { periodEnd } = account.entitlement;
  return (
    <Card>
      {activePlan ? (
        <ActivePlanRow plan={activePlan} />
      ) : (
        <DetailRow
          icon="fish"
          title="Free plan"
          detail={
            periodEnd ? `Premium ended on ${formatDay(periodEnd)}` : 'Today’s forecast, with ads'
          }
        />
      )}
      <QuotaMeter quota={quota} isPremium={activePlan !== null} />
      {unsentReceipt !== null && !activePlan ? (
        <ActivationNotice />
      ) : (
        <Button
          label={activePlan ? 'See plans' : 'Get Premium'}
          variant={activePlan ? 'tinted' : 'primary'}
          isCompact
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Card>
  );
}
