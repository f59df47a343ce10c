import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Species } from '@/domain/species/species';
import { searchSpecies } from '@/domain/species/speciesLibrary';
import { findMatchedOtherName } from '@/domain/species/speciesSearch';

import { Button } from '../controls/Button';
import { SearchField } from '../controls/SearchField';
import { EmptyState } from '../feedback/EmptyState';
import { FishIllustration } from '../fish/FishIllustration';
import { Header } from '../layout/Header';
import { Screen, useBottomPadding } from '../layout/Screen';
import { Text } from '../Text';
import { SpeciesRow } from './SpeciesRow';

interface SpeciesSearchProps {
  title: string;
  /** Replaces the back button, in a modal. */
  onClose?: () => void;
  onSelect: (species: Species) => void;
  /** Offers the typed text as the name of a fish that the library lacks. */
  onUseText?: (text: string) => void;
  autoFocus?: boolean;
}

/** A whole screen: a header with a search field, above the matching species. */
export function SpeciesSearch({
  title,
  onClose,
  onSelect,
  onUseText,
  autoFocus,
}: SpeciesSearchProps) {
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const matches = useMemo(() => searchSpecies(query), [query]);
  const listRef = useRef<FlashListRef<Species>>(null);
  const paddingBottom = useBottomPadding();

  function changeText(newText: string) {
    setText(newText);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen>
      <Header title={title} onClose={onClose}>
        <SearchField
          label="Search species"
          value={text}
          onChangeText={changeText}
          autoFocus={autoFocus}
        />
      </Header>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {onUseText && query !== '' && (
          <Button
            label={`Use “${query}” as the name`}
            icon="create-outline"
            variant="tinted"
            isCompact
            className="mx-4 mt-3"
            onPress={() => onUseText(text.trim())}
          />
        )}
        <FlashList
          ref={listRef}
          data={matches}
          keyExtractor={(species) => species.id}
          renderItem={({ item: species }) => (
            <SpeciesRow
              species={species}
              matchedName={findMatchedOtherName(species, query)}
              onPress={() => onSelect(species)}
            />
          )}
          ListHeaderComponent={
            matches.length > 0 ? (
              <Text variant="caption" className="px-1 pb-2" aria-live="polite">
                {matches.length} species{query === '' && ', popular catches first'}
              </Text>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              picture={<FishIllustration species={undefined} width={104} />}
              title="No species found"
              message="Check the spelling, or try a shorter or more common name."
            />
          }
          // The default would follow the first visible row to its position in the new results.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 12, paddingBottom }}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}
