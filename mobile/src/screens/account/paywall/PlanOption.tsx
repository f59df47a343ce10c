import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { type PlanOffer, PLANS } from '@/domain/account/plans';
import { PREMIUM_QUOTA_LIMIT } from '@/domain/identification/quota';

interface PlanOptionProps {
  offer: PlanOffer;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({ offer, isSelected, isDisabled, onPress }: PlanOptionProps) {
  const { name, periodName } = PLANS[offer.id];
  const hasTrial = offer.trialDayCount > 0;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-[70px] flex-row items-center gap-2.5 rounded-card border-2 px-3 py-3.5 active:opacity-70 ${isSelected ? 'border-primary bg-surfaceTinted' : 'border-border bg-surface'} ${hasTrial ? 'mt-3' : ''}`}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'primary' : 'textMuted'}
        size={24}
      />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="heading">{name}</Text>
          <Text variant="heading">{offer.price}</Text>
        </View>
        <View className="flex-row justify-between gap-2">
          <Text variant="caption" className="flex-1">
            {PREMIUM_QUOTA_LIMIT} identifications a {periodName}
          </Text>
          <Text variant="caption" className="shrink-0">
            per {periodName}
          </Text>
        </View>
      </View>
      {hasTrial && (
        <View className="absolute -top-3.5 left-11 min-h-6 justify-center rounded-full bg-successText px-2.5">
          <Text variant="label" color="onPrimary">
            {offer.trialDayCount}-day free trial
          </Text>
        </View>
      )}
    </Pressable>
  );
}
