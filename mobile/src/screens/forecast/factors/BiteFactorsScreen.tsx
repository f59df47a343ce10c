import { View } from 'react-native';

import { ProgressBar } from '@/components/feedback/ProgressBar';
import { IconDisc } from '@/components/Icon';
import { Card, SectionTitle } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { FACTOR_NAMES, FACTOR_WEIGHTS, getBiteRating } from '@/domain/forecast/biteScore';
import { hasScore } from '@/domain/forecast/forecast';
import { formatNumber } from '@/domain/units/units';
import type { ScreenProps } from '@/navigation/routes';

import { BiteChart } from '../BiteChart';
import { DayDetailScreen } from '../DayDetailScreen';
import { ScoreRing } from '../ScoreRing';
import type { DayViewProps } from '../useDayCursor';
import { describeFactors, type FactorDescription } from './factorDescriptions';

interface FactorRowProps extends FactorDescription {
  factor: number;
  weight: number;
}

function FactorRow({ title, detail, icon, tint, factor, weight }: FactorRowProps) {
  const points = `${formatNumber(factor * weight, 1)} of ${weight}`;
  return (
    <View
      accessible
      aria-label={`${title}, ${points} points. ${detail}`}
      className="flex-row items-center gap-3"
    >
      <IconDisc name={icon} tint={tint} />
      <View className="flex-1 gap-1">
        <View>
          <View className="flex-row items-baseline justify-between gap-2">
            <Text variant="rowTitle">{title}</Text>
            <Text variant="label" color={factor === 1 ? 'successText' : 'text'}>
              {points}
            </Text>
          </View>
          <Text variant="caption">{detail}</Text>
        </View>
        <ProgressBar fraction={factor} color={factor === 1 ? 'success' : 'primary'} />
      </View>
    </View>
  );
}

function FactorsCard({ forecast, cursor: { reading } }: DayViewProps) {
  if (!hasScore(reading)) return null;
  const descriptions = describeFactors(forecast, reading);
  return (
    <Card>
      <SectionTitle title="Five factors" detail="points out of 100" />
      {FACTOR_NAMES.map((name) => (
        <FactorRow
          key={name}
          {...descriptions[name]}
          factor={reading.factors[name]}
          weight={FACTOR_WEIGHTS[name]}
        />
      ))}
    </Card>
  );
}

function ScoreDetail(props: DayViewProps) {
  const { reading, isNow, timeLabel } = props.cursor;
  const rating = reading.score === null ? 'No score' : getBiteRating(reading.score);
  const isBestHour = reading === props.forecast.day.bestHour;
  const caption = isNow ? 'The score of this minute' : 'The score of this hour';
  return (
    <>
      <Card className="gap-2 px-4 py-3">
        <View className="flex-row items-center gap-3">
          <ScoreRing score={reading.score} size={72} />
          <View className="flex-1">
            <Text variant="subtitle" role="heading">
              {isNow ? `${rating} now` : `${rating} at ${timeLabel}`}
            </Text>
            <Text variant="caption">
              {isBestHour ? 'The best hour sets the day’s score' : caption}
            </Text>
          </View>
        </View>
        <BiteChart {...props} />
      </Card>
      <FactorsCard {...props} />
    </>
  );
}

export function BiteFactorsScreen({ route }: ScreenProps<'BiteFactors'>) {
  return <DayDetailScreen title="Bite score" time={route.params?.time} Content={ScoreDetail} />;
}
