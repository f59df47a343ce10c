import { useController, useFormState } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { TextField } from '@/components/controls/TextField';
import { changeWeightAmount } from '@/domain/catch/measurementInput';
import type { Units } from '@/domain/units/units';

import type { CatchFormProps } from './useCatchForm';

const NUMBER_INPUT_PROPS = { inputMode: 'decimal', maxLength: 20 } as const;
/** The decimal keypad has neither the space nor the slash of "15 3/4". */
const FRACTION_INPUT_PROPS = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad',
  autoCorrect: false,
  maxLength: 20,
} as const;

export function SizeFields({ form: { control }, units }: CatchFormProps & { units: Units }) {
  const { field: length } = useController({ control, name: 'length' });
  const { field: weight } = useController({ control, name: 'weight' });
  const { errors } = useFormState({ control, name: ['length', 'weight'] });
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-4">
      <View className="min-w-[100px] flex-1">
        <TextField
          {...(units.length === 'in' ? FRACTION_INPUT_PROPS : NUMBER_INPUT_PROPS)}
          label="Length"
          suffix={units.length}
          value={length.value}
          onChangeText={length.onChange}
          error={errors.length?.message}
        />
      </View>
      <View className={`flex-1 flex-row gap-2 ${units.weight === 'lb' ? 'min-w-[220px]' : ''}`}>
        <View className="flex-1">
          <TextField
            {...NUMBER_INPUT_PROPS}
            label="Weight"
            suffix={units.weight}
            value={weight.value.amount}
            onChangeText={(amount) => weight.onChange(changeWeightAmount(weight.value, amount))}
            error={errors.weight?.message ?? errors.weight?.amount?.message}
          />
        </View>
        {units.weight === 'lb' && (
          <View className="flex-1">
            <TextField
              {...NUMBER_INPUT_PROPS}
              label="Ounces"
              suffix="oz"
              value={weight.value.ounces}
              onChangeText={(ounces) => weight.onChange({ ...weight.value, ounces })}
              error={errors.weight?.ounces?.message}
            />
          </View>
        )}
      </View>
    </View>
  );
}
