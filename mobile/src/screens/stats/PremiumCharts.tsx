import { useNavigation } from '@react-navigation/native';

import { FishIllustration } from '@/components/fish/FishIllustration';
import { Card } from '@/components/layout/Card';
import { DetailRow } from '@/components/layout/DetailRow';
import { getCatchName, getCatchSpecies } from '@/domain/catch/catchNames';
import type { Statistics } from '@/domain/statistics/statistics';
import { usePersonalBests } from '@/hooks/log/useCatches';
import { useUnits } from '@/hooks/useUnits';

import { formatRankedSize } from './formatRankedSize';
import { PressureChart } from './PressureChart';
import { RankingChart } from './RankingChart';
import { HourChart, MoonChart } from './TimeCharts';

function PersonalBestsLink() {
  const navigation = useNavigation();
  const units = useUnits();
  const [largest, ...others] = usePersonalBests().data ?? [];
  const otherSpecies = others.length > 0 ? ` and ${others.length} more species` : '';
  return (
    <Card className="p-3">
      <DetailRow
        icon="trophy"
        tint="caution"
        title="Personal bests"
        detail={
          largest
            ? `${getCatchName(largest)} ${formatRankedSize(largest, units)}${otherSpecies}`
            : 'Add a length or weight to set your first'
        }
        onPress={largest && (() => navigation.navigate('PersonalBests'))}
      />
    </Card>
  );
}

export function PremiumCharts({ statistics }: { statistics: Statistics }) {
  return (
    <>
      <RankingChart
        title="By species"
        groups={statistics.bySpecies}
        color="primary"
        getName={getCatchName}
        describeLeader={(name) => `Most: ${name}`}
        renderPicture={(value) => (
          <FishIllustration species={value ? getCatchSpecies(value) : undefined} width={56} />
        )}
      />
      <HourChart counts={statistics.countsByHour} />
      <RankingChart
        title="By bait"
        groups={statistics.byBait}
        color="chartTide"
        getName={String}
        describeLeader={(name) => `Most on ${name.toLowerCase()}`}
      />
      <PressureChart groups={statistics.byPressureTrend} />
      <MoonChart counts={statistics.countsByMoonPhase} />
      <PersonalBestsLink />
    </>
  );
}
