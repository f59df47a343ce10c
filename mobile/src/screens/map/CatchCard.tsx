import { useNavigation } from '@react-navigation/native';

import { CatchThumbnail } from '@/components/catch/CatchThumbnail';
import { Text } from '@/components/Text';
import type { Catch } from '@/domain/catch/catch';
import { getCatchName } from '@/domain/catch/catchNames';
import type { Coordinates } from '@/domain/geo/geo';
import { formatQuantity, formatWeight } from '@/domain/units/units';
import { useCatchTimeFormatter } from '@/hooks/log/useCatchTimeFormatter';
import { useSpotFinder } from '@/hooks/log/useSpotFinder';
import { useOpenForecast } from '@/hooks/useOpenForecast';
import { useUnits } from '@/hooks/useUnits';

import { MapCard, PinActions } from './MapCard';
import { appendOffset, getSpotName } from './positionText';

interface CatchCardProps {
  record: Catch;
  position: Coordinates | null;
  onClose: () => void;
}

export function CatchCard({ record, position, onClose }: CatchCardProps) {
  const navigation = useNavigation();
  const openForecast = useOpenForecast();
  const units = useUnits();
  const formatCatchTime = useCatchTimeFormatter();
  const { findSpot } = useSpotFinder();
  const name = getCatchName(record);
  const details = [
    formatCatchTime(record),
    record.lengthCm !== null && formatQuantity('length', record.lengthCm, units),
    record.weightKg !== null && formatWeight(record.weightKg, units),
    record.bait,
  ];

  function showForecast() {
    const { lat, lon, timeZone } = record;
    openForecast({ lat, lon, timeZone, name: getSpotName(findSpot, record) });
  }

  return (
    <MapCard
      picture={<CatchThumbnail record={record} width={60} height={48} />}
      title={name}
      subtitle={appendOffset('Catch', position, record, units)}
      onClose={onClose}
    >
      <Text numberOfLines={2}>{details.filter(Boolean).join(' · ')}</Text>
      <PinActions
        position={record}
        name={name}
        onForecast={showForecast}
        onOpen={() => navigation.navigate('CatchDetail', { catchId: record.id })}
      />
    </MapCard>
  );
}
