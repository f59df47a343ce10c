import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Coordinates } from '@/domain/geo/geo';
import type { Species } from '@/domain/species/species';
import { getRelevance, type Relevance } from '@/domain/species/speciesRelevance';
import { findMatchedOtherName } from '@/domain/species/speciesSearch';

import { Button } from '../controls/Button';
import { SearchField } from '../controls/SearchField';
import { EmptyState } from '../feedback/EmptyState';
import { FishIllustration } from '../fish/FishIllustration';
import { Header } from '../layout/Header';
import { ListCell } from '../layout/ListCell';
import { Screen, useBottomPadding } from '../layout/Screen';
import { Text } from '../Text';
import { SpeciesRow } from './SpeciesRow';
import { useSpeciesMatches } from './useSpeciesMatches';

const SECTION_TITLES: Record<Relevance, string> = {
  caught: 'My catches',
  local: 'In this part of the world',
  other: 'More species',
};

interface SpeciesSearchProps {
  title: string;
  /** Replaces the back button, in a modal. */
  onClose?: () => void;
  /** `otherName` is the name that the query matched, when that is not the common name. */
  onSelect: (species: Species, otherName: string | undefined) => void;
  /**
   * Makes the search a picker, which offers the typed text as the name of a fish that the library
   * lacks, and titles a row with its `otherName`.
   */
  onUseText?: (text: string) => void;
  /** The species that live here follow those in the log. */
  position?: Coordinates | null;
  autoFocus?: boolean;
}

/** A whole screen: a header with a search field, above the matching species. */
export function SpeciesSearch({
  title,
  onClose,
  onSelect,
  onUseText,
  position,
  autoFocus,
}: SpeciesSearchProps) {
  const [text, setText] = useState('');
  const query = text.trim();
  const { isPending, matches, context } = useSpeciesMatches(query, position);
  const listRef = useRef<FlashListRef<Species>>(null);
  const paddingBottom = useBottomPadding();

  function changeText(newText: string) {
    setText(newText);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  /** Only the unfiltered list is grouped by relevance. */
  function findSectionTitle(species: Species, index: number): string | undefined {
    if (query !== '') return undefined;
    const relevance = getRelevance(species, context);
    if (index === 0) return relevance === 'other' ? 'Popular catches' : SECTION_TITLES[relevance];
    const previousRelevance = getRelevance(matches[index - 1], context);
    return relevance === previousRelevance ? undefined : SECTION_TITLES[relevance];
  }

  function renderRow({ item: species, index }: { item: Species; index: number }) {
    const sectionTitle = findSectionTitle(species, index);
    const otherName = findMatchedOtherName(species, query);
    const [rowTitle, secondName] =
      onUseText && otherName ? [otherName, species.commonName] : [species.commonName, otherName];
    return (
      <>
        {sectionTitle !== undefined && (
          <Text variant="rowTitle" role="heading" className="px-1 pb-2 pt-1">
            {sectionTitle}
          </Text>
        )}
        <SpeciesRow
          species={species}
          title={rowTitle}
          note={secondName && `Also called ${secondName}`}
          onPress={() => onSelect(species, otherName)}
        />
      </>
    );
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
            onPress={() => onUseText(query)}
          />
        )}
        {!isPending && (
          <FlashList
            CellRendererComponent={ListCell}
            ref={listRef}
            data={matches}
            keyExtractor={(species) => species.id}
            renderItem={renderRow}
            ListHeaderComponent={
              matches.length > 0 ? (
                <Text variant="caption" className="px-1 pb-2" aria-live="polite">
                  {matches.length} species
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
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
