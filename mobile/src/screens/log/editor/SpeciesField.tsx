import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { FieldError } from '@/components/controls/TextField';
import { FishTile } from '@/components/fish/FishTile';
import { Icon } from '@/components/Icon';
import { SpeciesPicker } from '@/components/species/SpeciesPicker';
import { Text } from '@/components/Text';
import { listRecentSpecies } from '@/database/catchQueries';
import { type CatchSpecies, isUnidentified } from '@/domain/catch/catch';
import { getCatchName, getCatchSpecies } from '@/domain/catch/catchNames';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';

import { FieldButton, FieldGroup, SuggestionRow } from './fieldParts';
import type { CatchFormProps } from './useCatchForm';

const RECENT_SPECIES_COUNT = 6;

export function SpeciesField({ form }: CatchFormProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'species' });
  const [isPicking, setIsPicking] = useState(false);
  const { data: recentSpecies = [] } = useLiveQuery(['recentSpecies'], (database) =>
    listRecentSpecies(database, RECENT_SPECIES_COUNT),
  );
  const location = useWatch({ control: form.control, name: 'location' });
  const species = field.value ? getCatchSpecies(field.value) : undefined;
  const name = field.value && getCatchName(field.value);

  function selectSpecies(selection: CatchSpecies) {
    field.onChange(selection);
    setIsPicking(false);
  }

  return (
    <FieldGroup label="Species">
      <FieldButton
        label={name === null ? 'Choose species' : `Species: ${name}`}
        hasError={fieldState.invalid}
        onPress={() => setIsPicking(true)}
      >
        <FishTile species={species} width={64} height={44} />
        <View className="flex-1">
          {name === null ? (
            <Text color="textMuted">Search, or type a name</Text>
          ) : (
            <Text variant="rowTitle">{name}</Text>
          )}
          {species && (
            <Text variant="caption" font="italic">
              {species.scientificName}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="iconMuted" />
      </FieldButton>
      <FieldError message={fieldState.error?.message} />
      {(field.value === null || isUnidentified(field.value)) && recentSpecies.length > 0 && (
        <SuggestionRow>
          {recentSpecies.map((recent) => (
            <Chip
              key={`${recent.speciesId} ${recent.speciesText}`}
              label={getCatchName(recent)}
              onPress={() => field.onChange(recent)}
            />
          ))}
        </SuggestionRow>
      )}
      {isPicking && (
        <SpeciesPicker
          position={location.coordinates}
          onSelect={selectSpecies}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldGroup>
  );
}
