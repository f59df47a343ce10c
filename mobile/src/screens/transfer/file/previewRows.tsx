/** Rows that show how the records of a file were read. */
import { View } from 'react-native';

import { FishTile } from '@/components/fish/FishTile';
import { IconDisc } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { getCatchName, getCatchSpecies } from '@/domain/catch/catchNames';
import { formatSizes } from '@/domain/catch/catchSize';
import { formatCoordinates } from '@/domain/geo/geo';
import type { CatchRow } from '@/domain/import/csv/catchRows';
import type { Mapping } from '@/domain/import/csv/mapping';
import { resolveRowTime } from '@/domain/import/csv/rowTime';
import type { ImportedWaypoint, RowProblem } from '@/domain/import/records';
import { formatDate, formatTime, toLocalTime } from '@/domain/time/dateTime';
import type { Units } from '@/domain/units/units';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';

/** The file's own units where they are known, so that the preview can be checked against it. */
function getPreviewUnits({ lengthUnit, weightUnit }: Mapping, units: Units): Units {
  const length = lengthUnit === 'in' || lengthUnit === 'ft' ? 'in' : 'cm';
  const weight = weightUnit === 'lb' || weightUnit === 'oz' ? 'lb' : 'kg';
  return {
    ...units,
    length: lengthUnit ? length : units.length,
    weight: weightUnit ? weight : units.weight,
  };
}

export function CatchPreviewRow({ row, mapping }: { row: CatchRow; mapping: Mapping }) {
  const { locale } = useServices();
  const units = getPreviewUnits(mapping, useUnits());
  const { species: match, spot, bait } = row;
  const local = toLocalTime(resolveRowTime(row.time, spot?.timeZone), spot?.timeZone);
  const date = `${formatDate(local)} ${local.year}`;
  const time = row.time.hasClockTime
    ? `${date}, ${formatTime(local, locale.uses24HourClock())}`
    : date;
  const sizes = formatSizes(row, units).map(({ value }) => value);
  return (
    <View className="flex-row items-center gap-3">
      <FishTile species={match.species ? getCatchSpecies(match.species) : undefined} width={64} />
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" numberOfLines={1}>
          {match.species ? getCatchName(match.species) : match.name || 'No species'}
        </Text>
        <Text variant="caption">
          {[time, spot ? formatCoordinates(spot) : row.placeName].filter(Boolean).join(' · ')}
        </Text>
        {(sizes.length > 0 || bait !== null) && (
          <View className="flex-row flex-wrap gap-1">
            {sizes.length > 0 && <Pill size="small" tint="primary" label={sizes.join(' · ')} />}
            {bait !== null && <Pill size="small" label={bait} />}
          </View>
        )}
      </View>
    </View>
  );
}

export function WaypointPreviewRow({ waypoint }: { waypoint: ImportedWaypoint }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc name="flag" tint="caution" />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={2}>
          {waypoint.name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {[formatCoordinates(waypoint), waypoint.note.split('\n')[0]].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

export function ProblemRow({ problem: { line, message, isSkipped } }: { problem: RowProblem }) {
  return (
    <View className="flex-row items-start gap-3">
      <View>
        <Pill tint={isSkipped ? 'error' : 'caution'} label={`Line ${line}`} />
      </View>
      <Text className="flex-1 pt-0.5">{message}</Text>
    </View>
  );
}
