import { Pressable, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/Text';
import { LENGTH_STEPS, stepLength } from '@/domain/catch/sameAgain';
import { formatQuantity } from '@/domain/units/units';
import { useUnits } from '@/hooks/useUnits';

interface LengthStepperProps {
  /** Null until the angler sets one, so that the previous fish's length is never saved unasked. */
  lengthCm: number | null;
  /** The length from which the first step goes. */
  startLengthCm: number;
  onChange: (lengthCm: number | null) => void;
}

export function LengthStepper({ lengthCm, startLengthCm, onChange }: LengthStepperProps) {
  const units = useUnits();
  const { small, large } = LENGTH_STEPS[units.length];
  const roundedStartCm = stepLength(startLengthCm, 0, units);
  return (
    <View className="gap-2 rounded-card bg-surfaceTinted p-3">
      <View className="flex-row flex-wrap items-center justify-between pl-1">
        <Text
          variant={lengthCm === null ? 'subtitle' : 'score'}
          color={lengthCm === null ? 'textMuted' : 'primaryStrong'}
          aria-live="polite"
        >
          {lengthCm === null ? 'No length' : formatQuantity('length', lengthCm, units)}
        </Text>
        <Button
          variant="link"
          label={
            lengthCm === null ? `Use ${formatQuantity('length', roundedStartCm, units)}` : 'Clear'
          }
          onPress={() => onChange(lengthCm === null ? roundedStartCm : null)}
        />
      </View>
      <View className="flex-row gap-2">
        {[-large, -small, small, large].map((step) => (
          <Pressable
            key={step}
            role="button"
            aria-label={`${step < 0 ? 'Shorter' : 'Longer'} by ${Math.abs(step)} ${units.length}`}
            className="h-16 flex-1 items-center justify-center rounded-control border border-border bg-surface active:opacity-70"
            onPress={() => onChange(stepLength(lengthCm ?? startLengthCm, step, units))}
          >
            <Text variant="title" color="primary" maxFontSizeMultiplier={1.2}>
              {`${step < 0 ? '−' : '+'}${Math.abs(step) === 0.25 ? '¼' : Math.abs(step)}`}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
