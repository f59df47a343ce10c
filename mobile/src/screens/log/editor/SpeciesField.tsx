import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/controls/TextField';
import { ThemedModal } from '@/components/dialogs/ThemedModal';
import { FishTile } from '@/components/fish/FishTile';
import { Icon } from '@/components/Icon';
import { SpeciesSearch } from '@/components/species/SpeciesSearch';
import { Text } from '@/components/Text';
import type { CatchSpecies } from '@/domain/catch/catch';
import { getCatchName, getCatchSpecies, resolveTypedSpecies } from '@/domain/catch/catchNames';

import { FieldButton } from './FieldButton';
import type { CatchFormProps } from './useCatchForm';

interface SpeciesPickerProps {
  onSelect: (species: CatchSpecies) => void;
  onClose: () => void;
}

function SpeciesPicker({ onSelect, onClose }: SpeciesPickerProps) {
  return (
    <ThemedModal statusBarTranslucent animationType="slide" onRequestClose={onClose}>
      <SpeciesSearch
        title="Choose species"
        onClose={onClose}
        autoFocus
        onSelect={({ id }) => onSelect({ speciesId: id, speciesText: null })}
        onUseText={(text) => onSelect(resolveTypedSpecies(text))}
      />
    </ThemedModal>
  );
}

export function SpeciesField({ form }: CatchFormProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'species' });
  const [isPicking, setIsPicking] = useState(false);
  const species = field.value ? getCatchSpecies(field.value) : undefined;
  const name = field.value && getCatchName(field.value);

  function selectSpecies(selection: CatchSpecies) {
    field.onChange(selection);
    setIsPicking(false);
  }

  return (
    <View className="gap-1.5">
      <Text variant="link" color="text">
        Species
      </Text>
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
      {isPicking && <SpeciesPicker onSelect={selectSpecies} onClose={() => setIsPicking(false)} />}
    </View>
  );
}
