import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { PRIVACY_OPTIONS } from '@/components/catch/privacyOptions';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { MiniMap } from '@/components/map/MiniMap';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import type { Catch } from '@/domain/catch/catch';
import { formatCoordinates } from '@/domain/geo/geo';
import { useIsPremium } from '@/hooks/account/useAccount';
import { useOpenForecast } from '@/hooks/useOpenForecast';

export function LocationCard({ record, spotName }: { record: Catch; spotName: string | null }) {
  const navigation = useNavigation();
  const { label, icon } = PRIVACY_OPTIONS[useIsPremium() ? record.privacy : 'hidden'];

  const openForecast = useOpenForecast();
  const { lat, lon, timeZone } = record;

  function showOnMap() {
    navigation.navigate('Tabs', { screen: 'Map', params: { catchId: record.id } }, { pop: true });
  }

  return (
    <Card className="">
      <Pressable
        role="button"
        aria-label="Show on map"
        className="h-40 overflow-hidden rounded-t-card active:opacity-70"
        onPress={showOnMap}
      >
        <MiniMap coordinates={record} />
      </Pressable>
      <View className="flex-row flex-wrap items-center justify-between gap-2 py-2.5 pl-4 pr-3">
        <Text selectable variant="caption" color="text">
          {formatCoordinates(record)}
        </Text>
        <Pill icon={icon} label={`${label} when shared`} />
      </View>
      <Button
        isCompact
        variant="tinted"
        icon="partly-sunny"
        label="Forecast here"
        className="mx-3 mb-3"
        onPress={() =>
          openForecast({ name: spotName ?? formatCoordinates(record), lat, lon, timeZone })
        }
      />
    </Card>
  );
}
