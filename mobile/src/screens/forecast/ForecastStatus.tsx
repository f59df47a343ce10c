import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Pill } from '@/components/Pill';
import { findWindWarning, summarizeDay } from '@/domain/forecast/forecast';
import { findOutdatedRun } from '@/domain/forecast/forecastData';
import { getDistanceKm } from '@/domain/geo/geo';
import { getZoneLabel } from '@/domain/time/dateTime';
import { describeError } from '@/services/errorDescriptions';

import type { Forecast } from './useForecast';

interface ForecastProps {
  forecast: Forecast;
}

/** Explains why the period has no score. */
function MissingDataNotice({ forecast }: ForecastProps) {
  const { period, error, isOnline, isLoading, isDownloading, refresh } = forecast;
  if (isLoading || period.bestHour) return null;
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline"
        title="Connect to load forecast"
        message="Bite windows, sun and moon work without a signal. Scores, weather and tides need one."
      />
    );
  }
  const content = error
    ? ({
        tone: 'error',
        title: 'The forecast didn’t load',
        message: describeError(error).message,
      } as const)
    : ({
        icon: 'cloudy',
        title: 'No weather for this day yet',
        message: 'The bite score needs wind and pressure. Check again in a little while.',
      } as const);
  return (
    <Notice {...content}>
      <Button
        label="Try again"
        variant="surface"
        isCompact
        isLoading={isDownloading}
        onPress={refresh}
      />
    </Notice>
  );
}

function WindWarningNotice({ forecast: { period, now, format } }: ForecastProps) {
  const warning = findWindWarning(period, now);
  if (!warning) return null;
  return (
    <Notice
      tone="caution"
      icon="warning"
      title={
        warning.start <= now
          ? 'Strong wind now'
          : `Strong wind from ${format.formatHour(warning.start)}`
      }
      message={`Up to ${format.formatQuantity('speed', warning.maxWindKph)}. Take care on open water.`}
    />
  );
}

function OutdatedRunNotice({ forecast: { data, period, format } }: ForecastProps) {
  const runTime = data && findOutdatedRun(data);
  if (runTime === undefined || !period.bestHour) return null;
  return (
    <Notice
      tone="caution"
      icon="hourglass"
      title="The weather is out of date"
      message={`It was forecast on ${format.formatDate(runTime)}, so wind, rain and scores may be off. Tides and windows are not affected.`}
    />
  );
}

function SourceLabels({ forecast }: ForecastProps) {
  const { data, period, error, isOnline, isToday, now, spot, format } = forecast;
  const zoneLabel = getZoneLabel(isToday ? now : period.end - 1, spot.timeZone);
  const isSavedCopy = period.bestHour !== undefined && (!isOnline || error !== null);
  const distanceKm = data ? getDistanceKm(data.position, spot) : 0;
  const { isPartial, scoredHourCount } = summarizeDay(period);
  const hasLabel =
    isSavedCopy || distanceKm > 0 || isPartial || data?.isSample || zoneLabel !== null;
  if (!hasLabel) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {isSavedCopy && (
        <Pill
          icon="cloud-offline"
          label={isOnline ? 'Couldn’t update' : 'Offline'}
          tint="caution"
        />
      )}
      {distanceKm > 0 && (
        <Pill
          icon="location"
          label={`Saved for ${format.formatDistance(distanceKm)} away`}
          tint="caution"
        />
      )}
      {isPartial && (
        <Pill
          icon="cloudy"
          label={`Weather for ${scoredHourCount} of ${period.hours.length} hours`}
          tint="caution"
        />
      )}
      {data?.isSample && <Pill icon="flask" label="Sample weather" tint="tertiary" />}
      {zoneLabel !== null && <Pill icon="time" label={`Local time, ${zoneLabel}`} tint="primary" />}
    </View>
  );
}

/** The labels and notices that qualify the period's values; empty for current, complete data. */
export function ForecastStatus({ forecast }: ForecastProps) {
  return (
    <>
      <SourceLabels forecast={forecast} />
      <MissingDataNotice forecast={forecast} />
      <OutdatedRunNotice forecast={forecast} />
      <WindWarningNotice forecast={forecast} />
    </>
  );
}
