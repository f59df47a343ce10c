import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { TextField } from '@/components/controls/TextField';
import { listRecentBaits } from '@/database/catchQueries';
import { getTextKey } from '@/domain/catch/catch';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';

import { SuggestionRow } from './fieldParts';
import type { CatchFormProps } from './useCatchForm';

const MAX_SUGGESTION_COUNT = 8;

export function BaitField({ form }: CatchFormProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'bait' });
  const { data: recentBaits = [] } = useLiveQuery(['recentBaits'], listRecentBaits);
  const typedKey = getTextKey(field.value);
  const suggestions = recentBaits
    .filter((bait) => bait !== field.value && getTextKey(bait).includes(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View className="gap-2">
      <TextField
        label="Bait"
        placeholder="Bait, lure or fly"
        returnKeyType="done"
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
      />
      {suggestions.length > 0 && (
        <SuggestionRow>
          {suggestions.map((bait) => (
            <Chip key={bait} label={bait} onPress={() => field.onChange(bait)} />
          ))}
        </SuggestionRow>
      )}
    </View>
  );
}
