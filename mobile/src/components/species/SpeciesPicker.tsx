import type { CatchSpecies } from '@/domain/catch/catch';
import { resolveTypedSpecies } from '@/domain/catch/catchNames';
import type { Coordinates } from '@/domain/geo/geo';

import { ThemedModal } from '../dialogs/ThemedModal';
import { SpeciesSearch } from './SpeciesSearch';

interface SpeciesPickerProps {
  /** The species that live here follow those in the log. */
  position?: Coordinates | null;
  onSelect: (species: CatchSpecies) => void;
  onClose: () => void;
}

/** The species search as a modal that is open while it is mounted. */
export function SpeciesPicker({ position, onSelect, onClose }: SpeciesPickerProps) {
  return (
    <ThemedModal statusBarTranslucent animationType="slide" onRequestClose={onClose}>
      <SpeciesSearch
        autoFocus
        title="Choose species"
        position={position}
        onClose={onClose}
        onSelect={({ id }, otherName) =>
          onSelect({ speciesId: id, speciesText: otherName ?? null })
        }
        onUseText={(text) => onSelect(resolveTypedSpecies(text))}
      />
    </ThemedModal>
  );
}
