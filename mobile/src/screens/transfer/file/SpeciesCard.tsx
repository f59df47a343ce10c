import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { Card, SectionTitle } from '@/components/layout/Card';
import { SpeciesPicker } from '@/components/species/SpeciesPicker';
import { Text } from '@/components/Text';
import type { CatchSpecies } from '@/domain/catch/catch';
import { getCatchName } from '@/domain/catch/catchNames';
import type { CatchChoices, UnmatchedSpecies } from '@/domain/import/catchChoices';
import { quoteValue } from '@/domain/import/importedText';

import { PagedRows } from '../PagedRows';
import { formatCount } from '../transferText';

interface SpeciesCardProps {
  names: UnmatchedSpecies[];
  choices: CatchChoices['species'];
  onChange: (choices: CatchChoices['species']) => void;
}

/** Offers a species for each name that is ambiguous or not in the library. */
export function SpeciesCard({ names, choices, onChange }: SpeciesCardProps) {
  const [searchedKey, setSearchedKey] = useState<string | null>(null);

  function selectSpecies(key: string, species: CatchSpecies | null) {
    const newChoices = new Map(choices);
    if (species) newChoices.set(key, species);
    else newChoices.delete(key);
    onChange(newChoices);
    setSearchedKey(null);
  }

  function renderName({ key, name, candidates, rowCount }: UnmatchedSpecies) {
    const choice = choices.get(key);
    const isSearchResult = choice && !candidates.some(({ id }) => id === choice.speciesId);
    const title = name === '' ? 'No species' : quoteValue(name);
    return (
      <View key={key} className="gap-2 border-t border-divider pt-3">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="rowTitle" className="shrink">
            {title}
          </Text>
          <Text variant="caption">{formatCount(rowCount, 'row')}</Text>
        </View>
        <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
          <Chip
            label={name === '' ? 'Leave out' : 'Keep as typed'}
            isSelected={!choice}
            onPress={() => selectSpecies(key, null)}
          />
          {candidates.map(({ id, commonName }) => (
            <Chip
              key={id}
              label={commonName}
              isSelected={choice?.speciesId === id}
              onPress={() => selectSpecies(key, { speciesId: id, speciesText: null })}
            />
          ))}
          {isSearchResult && (
            <Chip isSelected label={getCatchName(choice)} onPress={() => setSearchedKey(key)} />
          )}
          <Chip label="Search" icon="search" onPress={() => setSearchedKey(key)} />
        </View>
      </View>
    );
  }

  return (
    <Card>
      <SectionTitle title="Which fish is it?" />
      <Text color="textMuted">
        These names fit several fish, or none that Creel knows. One choice covers all rows of a
        name.
      </Text>
      <PagedRows items={names} renderRow={renderName} />
      {searchedKey !== null && (
        <SpeciesPicker
          onSelect={(species) => selectSpecies(searchedKey, species)}
          onClose={() => setSearchedKey(null)}
        />
      )}
    </Card>
  );
}
