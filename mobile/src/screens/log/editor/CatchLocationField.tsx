import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { LocationField } from '@/components/map/LocationField';
import { Text } from '@/components/Text';
import { getLatestCatch } from '@/database/catchQueries';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';

import type { CatchFormProps } from './useCatchForm';

export function CatchLocationField({ form }: CatchFormProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'location' });
  const latestCatch = useLiveQuery(['latestCatch'], getLatestCatch);
  return (
    <View className="gap-1.5">
      <Text variant="link" color="text">
        Location
      </Text>
      {/* The map reads `initialCenter` once, on mount. */}
      {latestCatch.isFetched && (
        <LocationField
          value={field.value}
          error={fieldState.error?.message}
          initialCenter={latestCatch.data}
          onChange={field.onChange}
          // The fix becomes the default, so that it alone does not count as an unsaved change.
          onInitialFix={(defaultValue) => form.resetField('location', { defaultValue })}
        />
      )}
    </View>
  );
}
