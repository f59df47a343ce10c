import { View } from 'react-native';

import { DetailRow } from '@/components/layout/DetailRow';
import { PREMIUM_QUOTA_LIMIT } from '@/domain/identification/quota';

export function BenefitList() {
  return (
    <View className="gap-1.5">
      <DetailRow
        icon="calendar"
        title="Full 7-day forecast"
        detail="Pick the best day before you go"
      />
      <DetailRow
        icon="scan"
        tint="secondary"
        title={`${PREMIUM_QUOTA_LIMIT} identifications`}
        detail="In each renewal period"
      />
      <DetailRow
        icon="stats-chart"
        tint="tertiary"
        title="Complete catch statistics"
        detail="By bait, hour, moon and pressure"
      />
      <DetailRow
        icon="shield-checkmark"
        tint="success"
        title="Precise pin privacy"
        detail="Share a catch, keep the spot"
      />
      <DetailRow icon="eye-off" tint="caution" title="No ads" detail="Anywhere in the app" />
    </View>
  );
}
