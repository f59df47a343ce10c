import { type ReactNode, useMemo } from 'react';

import { FishIllustration } from '@/components/fish/FishIllustration';
import { Card, SectionTitle } from '@/components/layout/Card';
import { Pill } from '@/components/Pill';
import { getCatchSpecies } from '@/domain/catch/catchNames';
import { MOON_PHASE_NAMES, type MoonPhase } from '@/domain/forecast/moon';
import type { AnnotatedCatch, CatchFilter } from '@/domain/statistics/annotatedCatch';
import {
  computeBreakdowns,
  computeSizeByBait,
  findLeadingGroup,
  type Group,
} from '@/domain/statistics/statistics';
import { formatHour, MONTH_NAMES } from '@/domain/time/dateTime';
import { formatQuantity, formatWeight } from '@/domain/units/units';
import { useServices } from '@/hooks/useServices';
import { useUnits } from '@/hooks/useUnits';

import { HourAxis, MonthAxis, MoonAxis } from './charts/axes';
import { BarList } from './charts/BarList';
import type { Bar } from './charts/bars';
import { ColumnChart } from './charts/ColumnChart';
import { Doughnut } from './charts/Doughnut';
import {
  getBaitName,
  getCapitalizedValue,
  getSpeciesName,
  getSpotName,
  getWindStrengthName,
} from './groupNames';

export type OpenCatches = (title: string, filter: CatchFilter) => void;

interface Chart {
  /** Follows "By" in the card's title. */
  subject: string;
  groups: Group[];
  getName: (group: Group) => string;
  /** The text of the pill that names the leading group. */
  describeLeader: (name: string, group: Group) => string;
  renderBars: (bars: Bar[]) => ReactNode;
  renderPicture?: (group: Group) => ReactNode;
}

function ChartCard({ chart, onOpen }: { chart: Chart; onOpen: OpenCatches }) {
  const { subject, groups, getName, describeLeader, renderBars, renderPicture } = chart;
  if (groups.every(({ value, catches }) => value === null || catches.length === 0)) return null;
  const leader = findLeadingGroup(groups);
  const bars = groups.map((group): Bar => {
    const name = group.value === null ? 'Unknown' : getName(group);
    return {
      name,
      value: group.catches.length,
      isUnknown: group.value === null,
      isLeading: group === leader,
      picture: renderPicture?.(group),
      onPress: () => onOpen(`By ${subject}: ${name}`, group.filter),
    };
  });
  return (
    <Card>
      <SectionTitle title={`By ${subject}`}>
        {leader && <Pill tint="success" label={describeLeader(getName(leader), leader)} />}
      </SectionTitle>
      {renderBars(bars)}
    </Card>
  );
}

interface ChartsProps {
  catches: AnnotatedCatch[];
  onOpen: OpenCatches;
}

function SizeByBaitCard({ catches, onOpen }: ChartsProps) {
  const units = useUnits();
  const { measurement, groups } = useMemo(() => computeSizeByBait(catches), [catches]);
  if (groups.length === 0) return null;
  const isWeight = measurement === 'weightKg';
  const bars = groups.map((group): Bar => ({
    name: `${getBaitName(group)} (${group.catches.length})`,
    value: group.mean,
    valueLabel: isWeight
      ? formatWeight(group.mean, units)
      : formatQuantity('length', group.mean, units),
    isUnknown: false,
    isLeading: false,
    onPress: () => onOpen(`Size by bait: ${getBaitName(group)}`, group.filter),
  }));
  return (
    <Card>
      <SectionTitle title="Size by bait" detail={isWeight ? 'Average weight' : 'Average length'} />
      <BarList bars={bars} color="caution" />
    </Card>
  );
}

/** A chart is left out when no catch has its attribute, as with the tide on a lake. */
export function PremiumCharts({ catches, onOpen }: ChartsProps) {
  const units = useUnits();
  const uses24HourClock = useServices().locale.uses24HourClock();
  const breakdowns = useMemo(() => computeBreakdowns(catches), [catches]);

  const catchCharts: Chart[] = [
    {
      subject: 'species',
      groups: breakdowns.bySpecies,
      getName: getSpeciesName,
      describeLeader: (name) => `Most: ${name}`,
      renderBars: (bars) => <BarList bars={bars} color="primary" />,
      renderPicture: (group) => (
        <FishIllustration species={getCatchSpecies(group.catches[0].record)} width={56} />
      ),
    },
    {
      subject: 'hour',
      groups: breakdowns.byHour,
      getName: ({ value }) => formatHour(Number(value), uses24HourClock),
      describeLeader: (name) => `Most at ${name}`,
      renderBars: (bars) => (
        <ColumnChart bars={bars} axis={<HourAxis uses24HourClock={uses24HourClock} />} />
      ),
    },
    {
      subject: 'bait',
      groups: breakdowns.byBait,
      getName: getBaitName,
      describeLeader: (name) => `Most on ${name.toLowerCase()}`,
      renderBars: (bars) => <BarList bars={bars} color="chartTide" />,
    },
  ];
  const conditionCharts: Chart[] = [
    {
      subject: 'spot',
      groups: breakdowns.bySpot,
      getName: getSpotName,
      describeLeader: (_name, { catches: [{ spot }] }) =>
        `Most ${spot?.kind === 'town' ? 'near' : 'at'} ${spot?.name}`,
      renderBars: (bars) => <BarList bars={bars} color="waypoint" />,
    },
    {
      subject: 'month',
      groups: breakdowns.byMonth,
      getName: ({ value }) => MONTH_NAMES[Number(value) - 1],
      describeLeader: (name) => `Most in ${name}`,
      renderBars: (bars) => <ColumnChart bars={bars} axis={<MonthAxis />} />,
    },
    {
      subject: 'tide',
      groups: breakdowns.byTideState,
      getName: getCapitalizedValue,
      describeLeader: (name) => `Most on a ${name.toLowerCase()} tide`,
      renderBars: (bars) => <BarList bars={bars} color="chartTide" />,
    },
    {
      subject: 'pressure',
      groups: breakdowns.byPressureTrend,
      getName: getCapitalizedValue,
      describeLeader: (name) => `Most when ${name.toLowerCase()}`,
      renderBars: (bars) => (
        <Doughnut
          bars={bars}
          sliceColors={['chartPressure', 'chartMinor', 'caution', 'iconMuted']}
        />
      ),
    },
    {
      subject: 'wind',
      groups: breakdowns.byWindStrength,
      getName: (group) => getWindStrengthName(group, units),
      describeLeader: (_name, { value }) => `Most when ${value}`,
      renderBars: (bars) => <BarList bars={bars} color="primary" />,
    },
    {
      subject: 'wind direction',
      groups: breakdowns.byWindDirection,
      getName: ({ value }) => `From ${value}`,
      describeLeader: (_name, { value }) => `Most from ${value}`,
      renderBars: (bars) => <BarList bars={bars} color="chartMinor" />,
    },
    {
      subject: 'moon phase',
      groups: breakdowns.byMoonPhase,
      getName: ({ value }) => MOON_PHASE_NAMES[value as MoonPhase],
      describeLeader: (name) => `Most at ${name.toLowerCase()}`,
      renderBars: (bars) => <ColumnChart bars={bars} axis={<MoonAxis />} />,
    },
  ];

  const renderChart = (chart: Chart) => (
    <ChartCard key={chart.subject} chart={chart} onOpen={onOpen} />
  );
  return (
    <>
      {catchCharts.map(renderChart)}
      <SizeByBaitCard catches={catches} onOpen={onOpen} />
      {conditionCharts.map(renderChart)}
    </>
  );
}
