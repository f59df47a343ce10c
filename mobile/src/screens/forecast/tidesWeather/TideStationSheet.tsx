import { ScrollView, View } from 'react-native';

import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { Notice } from '@/components/feedback/Notice';
import { Text } from '@/components/Text';
import { applyStationChoice } from '@/domain/forecast/location';
import { describeError } from '@/services/errorDescriptions';

import { useStationChoices } from '../location/useForecastSpot';
import { type OptionContent, OptionRow } from '../OptionRow';
import type { Forecast } from '../useForecast';
import { useForecastDownload } from '../useForecastData';

const TITLE = 'Tide station';

interface StationOption extends OptionContent {
  stationId: string | null;
}

const AUTOMATIC_OPTION: StationOption = {
  stationId: null,
  icon: 'navigate',
  tint: 'primary',
  name: 'Automatic',
  detail: 'Nearest first, official preferred',
};

function listOptions({ data, format }: Forecast): StationOption[] {
  const stations = [...(data?.nearbyStations ?? [])];
  const selectedStation = data?.tideStation;
  if (selectedStation && !stations.some(({ id }) => id === selectedStation.id)) {
    stations.push(selectedStation);
  }
  return [
    AUTOMATIC_OPTION,
    ...stations.map(({ id, name, distanceKm, isOfficial }): StationOption => ({
      stationId: id,
      icon: 'water',
      tint: 'secondary',
      name,
      detail: `${format.formatDistance(distanceKm)} away · ${isOfficial ? 'Official' : 'Tide gauge'}`,
    })),
  ];
}

interface TideStationSheetProps {
  forecast: Forecast;
  onClose: () => void;
}

export function TideStationSheet({ forecast, onClose }: TideStationSheetProps) {
  const { request, now, isOnline } = forecast;
  const download = useForecastDownload(now);
  const stationChoices = useStationChoices();

  /** The choice is saved only with its tides, so that it never names a station without data. */
  async function chooseStation(stationId: string | null) {
    if (stationId !== request.stationId) {
      const data = await download.mutateAsync({ ...request, stationId }).catch(() => null);
      if (!data) return;
      const choice = { position: request.position, stationId };
      stationChoices.updateValue((choices) => applyStationChoice(choices, choice));
    }
    onClose();
  }

  return (
    <BottomSheet title={TITLE} onClose={onClose}>
      <ScrollView contentContainerClassName="gap-3 px-4">
        <Text color="textMuted" className="px-1">
          Tides differ between a beach, an inlet and a creek. Pick the station on your water.
        </Text>
        {!isOnline && <Notice icon="cloud-offline" title="Connect to change the station" />}
        {isOnline && download.error && (
          <Notice
            tone="error"
            title="That station’s tides didn’t load"
            message={describeError(download.error).message}
          />
        )}
        <View role="radiogroup" aria-label={TITLE}>
          {listOptions(forecast).map(({ stationId, ...content }) => (
            <OptionRow
              key={String(stationId)}
              {...content}
              isSelected={stationId === request.stationId}
              isLoading={download.isPending && download.variables.stationId === stationId}
              isDisabled={!isOnline || download.isPending}
              onPress={() => chooseStation(stationId)}
            />
          ))}
        </View>
      </ScrollView>
    </BottomSheet>
  );
}
