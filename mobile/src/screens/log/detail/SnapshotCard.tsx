import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Card, SectionTitle } from '@/components/layout/Card';
import { MoonIcon } from '@/components/MoonIcon';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { getSnapshot } from '@/database/snapshots';
import type { Catch } from '@/domain/catch/catch';
import type { Snapshot } from '@/domain/catch/snapshot';
import { getMoon, isWaxing, MOON_PHASE_NAMES, type MoonPhase } from '@/domain/forecast/moon';
import { formatQuantity } from '@/domain/units/units';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useUnits } from '@/hooks/useUnits';

const PRESSURE_TRENDS = {
  rising: { label: 'Rising', icon: 'trending-up' },
  steady: { label: 'Steady', icon: 'arrow-forward' },
  falling: { label: 'Falling', icon: 'trending-down' },
  unknown: { label: 'Pressure', icon: 'speedometer' },
} as const;

const TIDE_LABELS = { rising: 'Rising', falling: 'Falling', high: 'High', low: 'Low' };

interface ReadingProps {
  value: string;
  caption: string;
  /** The icon. */
  children: ReactNode;
}

/** Three to a row; fewer when large text needs the room. */
function Reading({ value, caption, children }: ReadingProps) {
  return (
    <View accessible className="min-w-[33%] flex-row items-center gap-1.5 pr-2">
      <View className="w-5 items-center">{children}</View>
      <View>
        <Text variant="rowTitle">{value}</Text>
        <Text variant="caption">{caption}</Text>
      </View>
    </View>
  );
}

function WeatherReadings({ snapshot }: { snapshot: Snapshot }) {
  const units = useUnits();
  const { tempC, pressureMb, pressureTrend, windKph, windDir, cloudPct, tideState } = snapshot;
  const trend = PRESSURE_TRENDS[pressureTrend ?? 'unknown'];
  return (
    <>
      {tempC !== null && (
        <Reading value={formatQuantity('temperature', tempC, units)} caption="Air">
          <Icon name="thermometer" color="waypoint" />
        </Reading>
      )}
      {pressureMb !== null && (
        <Reading value={formatQuantity('pressure', pressureMb, units)} caption={trend.label}>
          <Icon name={trend.icon} color="chartPressure" />
        </Reading>
      )}
      {windKph !== null && (
        <Reading
          value={formatQuantity('speed', windKph, units)}
          caption={windDir === null ? 'Wind' : `From ${windDir}`}
        >
          <Icon name="navigate" color="chartTide" />
        </Reading>
      )}
      {cloudPct !== null && (
        <Reading value={`${cloudPct}%`} caption="Cloud">
          <Icon name="cloud" color="iconMuted" />
        </Reading>
      )}
      {tideState !== null && tideState !== 'none' && (
        <Reading value={TIDE_LABELS[tideState]} caption="Tide">
          <Icon name="water" color="chartTide" />
        </Reading>
      )}
    </>
  );
}

/** Short enough for a third of the card. */
function getMoonCaption(phase: MoonPhase): string {
  if (phase === 'new' || phase === 'full') return MOON_PHASE_NAMES[phase];
  return isWaxing(phase) ? 'Waxing' : 'Waning';
}

function describeMissingWeather(status: 'pending' | 'unavailable', isOnline: boolean): string {
  if (status === 'unavailable') return 'Creel has no weather records for this date.';
  return isOnline
    ? 'The weather for this time and place will fill in by itself.'
    : 'The weather for this time and place will fill in when you’re back online.';
}

export function SnapshotCard({ record }: { record: Catch }) {
  const isOnline = useIsOnline();
  const { data: snapshot } = useLiveQuery(['snapshot', record.id], (database) =>
    getSnapshot(database, record.id),
  );
  const moon = getMoon(record.caughtAt);
  return (
    <Card className="gap-2.5 px-4 py-3.5">
      <SectionTitle title="Weather at the catch">
        {snapshot?.status === 'pending' && <Pill tint="caution" icon="time" label="Pending" />}
        {snapshot?.status === 'unavailable' && <Pill label="Unavailable" />}
      </SectionTitle>
      {snapshot && snapshot.status !== 'ok' && (
        <Text color="textMuted">{describeMissingWeather(snapshot.status, isOnline)}</Text>
      )}
      <View className="flex-row flex-wrap gap-y-2.5">
        {snapshot && <WeatherReadings snapshot={snapshot} />}
        <Reading value={`${moon.illumination}%`} caption={getMoonCaption(moon.phase)}>
          <MoonIcon {...moon} size={20} isSouthernHemisphere={record.lat < 0} />
        </Reading>
      </View>
    </Card>
  );
}
