import { useWindowDimensions, View } from 'react-native';

import { FishIllustration } from '@/components/fish/FishIllustration';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { getRemainingCount } from '@/domain/identification/quota';
import { getSpecies } from '@/domain/species/speciesLibrary';
import { useQuota } from '@/hooks/account/useAccount';

import { useDateFormat } from '../useDateFormat';
import { WaveBanner } from '../WaveBanner';

/** On a narrower screen or with larger text, the title needs the whole row. */
const MIN_ILLUSTRATED_WIDTH = 350;

export function PaywallBanner({ isPremium }: { isPremium: boolean }) {
  const { width, fontScale } = useWindowDimensions();
  const { formatDayAndTime } = useDateFormat();
  const quota = useQuota();
  const isExhausted = quota !== undefined && getRemainingCount(quota) === 0;
  const defaultTitle = isPremium ? 'You’re on\nPremium' : 'Plan the\nwhole week';
  return (
    <WaveBanner className="grow">
      <View className="min-h-11 flex-row items-center">
        <Pill label="Creel Premium" tint="caution" icon="star" size="large" />
      </View>
      <View className="my-1 grow justify-center gap-1">
        <View className="flex-row items-center">
          <Text
            variant={isExhausted ? 'subtitle' : 'display'}
            color="onBrand"
            role="heading"
            className="flex-1"
          >
            {isExhausted ? `You’ve used all ${quota.limit} identifications` : defaultTitle}
          </Text>
          {width / fontScale >= MIN_ILLUSTRATED_WIDTH && (
            <View className="-mb-5 -mr-3 items-center justify-center">
              <View className="absolute h-36 w-36 rounded-full bg-onBrand/10" />
              <View style={{ transform: [{ rotate: '8deg' }] }}>
                <FishIllustration species={getSpecies('thunnus-albacares')} width={width * 0.4} />
              </View>
            </View>
          )}
        </View>
        {isExhausted && (
          <View className="flex-row">
            <Pill
              label={`Resets on ${formatDayAndTime(quota.windowEnd)}`}
              tint="surface"
              icon="time"
            />
          </View>
        )}
      </View>
    </WaveBanner>
  );
}
