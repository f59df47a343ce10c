import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/Text';
import { formatOfferTerms, type PlanId, type PlanOffer, PLANS } from '@/domain/account/plans';

import { PlanOption } from './PlanOption';

interface PlanPickerProps {
  /** At least one. */
  offers: PlanOffer[];
  needsSignIn: boolean;
  isPremium: boolean;
  isPurchasing: boolean;
  isDisabled: boolean;
  onPurchase: (offer: PlanOffer) => void;
}

export function PlanPicker(props: PlanPickerProps) {
  const { offers, needsSignIn, isPremium, isPurchasing, isDisabled, onPurchase } = props;
  const [selectedId, setSelectedId] = useState<PlanId>();
  const selected = offers.find((offer) => offer.id === selectedId) ?? offers[0];

  function getButtonLabel(): string {
    if (isPurchasing) return 'Waiting for the store';
    if (needsSignIn) return 'Sign in to continue';
    if (selected.trialDayCount > 0) return 'Start my free trial';
    const planName = PLANS[selected.id].name.toLowerCase();
    return isPremium ? `Switch to the ${planName} plan` : `Start the ${planName} plan`;
  }

  return (
    <View className="gap-2.5">
      <View role="radiogroup" className="gap-2.5">
        {offers.map((offer) => (
          <PlanOption
            key={offer.id}
            offer={offer}
            isSelected={offer === selected}
            isDisabled={isPurchasing || isDisabled}
            onPress={() => setSelectedId(offer.id)}
          />
        ))}
      </View>
      <Button
        label={getButtonLabel()}
        variant={isPremium ? 'tinted' : 'primary'}
        className="mt-1"
        isLoading={isPurchasing}
        isDisabled={isDisabled}
        onPress={() => onPurchase(selected)}
      />
      <Text variant="caption" className="text-center">
        {formatOfferTerms(selected)}
      </Text>
    </View>
  );
}
