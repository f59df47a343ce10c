import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandGradient } from '@/components/BrandGradient';
import { FishTile } from '@/components/fish/FishTile';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { FieldError } from '@/components/TextField';
import type { CatchSpecies } from '@/domain/catch';
import { SpeciesSearchList } from '@/screens/species/SpeciesSearchList';
import { getCatchName, getCatchSpecies, resolveTypedSpecies } from '@/services/catchNames';

import { FieldButton } from './FieldButton';
import type { CatchFormProps } from './useCatchForm';

interface SpeciesPickerProps {
  onSelect: (species: CatchSpecies) => void;
  onClose: () => void;
}

function SpeciesPicker({ onSelect, onClose }: SpeciesPickerProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent animationType="slide" onRequestClose={onClose}>
      <Screen>
        <View
          className="flex-row items-center gap-3 overflow-hidden rounded-b-bar px-4 pb-3.5"
          style={{ paddingTop: insets.top + 4 }}
        >
          <BrandGradient />
          <IconButton icon="close" label="Close" variant="translucent" onPress={onClose} />
          <Text variant="subtitle" color="white" role="heading" className="flex-1">
            Choose species
          </Text>
        </View>
        <SpeciesSearchList
          autoFocus
          onSelect={({ id }) => onSelect({ speciesId: id, speciesText: null })}
          onUseText={(text) => onSelect(resolveTypedSpecies(text))}
        />
      </Screen>
    </Modal>
  );
}

export function SpeciesField({ form }: CatchFormProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'species' });
  const [isPicking, setIsPicking] = useState(false);
  const hasValue = field.value.speciesId !== null || field.value.speciesText !== null;
  const species = getCatchSpecies(field.value);
  const name = hasValue ? getCatchName(field.value) : null;

  function selectSpecies(selection: CatchSpecies) {
    field.onChange(selection);
    setIsPicking(false);
  }

  return (
    <View className="gap-1.5">
      <Text variant="link" color="body">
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
            <Text color="secondary">Search, or type a name</Text>
          ) : (
            <Text variant="rowTitle">{name}</Text>
          )}
          {species && (
            <Text variant="caption" font="slanted">
              {species.scientificName}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="chevron" />
      </FieldButton>
      <FieldError message={fieldState.error?.message} />
      {isPicking && <SpeciesPicker onSelect={selectSpecies} onClose={() => setIsPicking(false)} />}
    </View>
  );
}
