import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Pill } from '@/components/Pill';
import { findWindWarning } from '@/domain/forecast/forecast';
import { getZoneLabel } from '@/domain/time/dateTime';
import { describeError } from '@/services/errorDescriptions';

import type { Forecast } from './useForecast';

interface ForecastProps {
  forecast: Forecast;
}

/** Says why the day has no score. */
function MissingDataNotice({ forecast }: ForecastProps) {
  const { day, error, isOnline, isLoading, isDownloading, refresh } = forecast;
  if (isLoading || day.bestHour) return null;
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
        onPress={() => void refresh()}
      />
    </Notice>
  );
}

function WindWarningNotice({ forecast: { day, now, format } }: ForecastProps) {
  const warning = findWindWarning(day, now);
  if (!warning) return null;
  return (
    <Notice
      tone="caution"
      icon="warning"
      title={
        warning.start <= now ? 'Strong wind now' : `Strong wind from ${format.hour(warning.start)}`
      }
      message={`Up to ${format.quantity('speed', warning.maxWindKph)}. Take care on open water.`}
    />
  );
}

function SourceLabels({ forecast }: ForecastProps) {
  const { data, day, error, isOnline, isToday, now, spot } = forecast;
  const zoneLabel = getZoneLabel(isToday ? now : day.end - 1, spot.timeZone);
  const isSavedCopy = day.bestHour !== undefined && (!isOnline || error !== null);
  if (!isSavedCopy && !data?.isSample && zoneLabel === null) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {isSavedCopy && (
        <Pill
          icon="cloud-offline"
          label={isOnline ? 'Couldn’t update' : 'Offline'}
          tint="caution"
        />
      )}
      {data?.isSample && <Pill icon="flask" label="Sample weather" tint="tertiary" />}
      {zoneLabel !== null && <Pill icon="time" label={`Local time, ${zoneLabel}`} tint="primary" />}
    </View>
  );
}

/** What the reader must know before trusting the day's figures; nothing when all is well. */
export function ForecastStatus({ forecast }: ForecastProps) {
  return (
    <>
      <SourceLabels forecast={forecast} />
      <MissingDataNotice forecast={forecast} />
      <WindWarningNotice forecast={forecast} />
    </>
  );
}
