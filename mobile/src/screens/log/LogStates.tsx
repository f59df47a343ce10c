import type { ScrollViewProps } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { SyncStatusLine } from '@/components/feedback/SyncStatusLine';
import { FishIllustration } from '@/components/fish/FishIllustration';
import { ScreenBody } from '@/components/layout/Screen';
import { getSpecies } from '@/domain/species/speciesLibrary';

/** The padding that lets content scroll clear of the Log's floating buttons. */
export const FLOATING_ACTIONS_HEIGHT = 84;

export function LoadingLog() {
  return (
    <ScreenBody>
      <Skeleton label="Loading your log" heights={[44, 84, 84, 84, 84]} />
    </ScreenBody>
  );
}

interface EmptyLogProps extends Pick<ScrollViewProps, 'refreshControl'> {
  onAdd: () => void;
}

export function EmptyLog({ refreshControl, onAdd }: EmptyLogProps) {
  return (
    <ScreenBody refreshControl={refreshControl}>
      <SyncStatusLine />
      <EmptyState
        picture={<FishIllustration species={getSpecies('micropterus-nigricans')} width={150} />}
        title="No catches yet"
        message="Creel saves the spot and the weather with each fish, even without signal."
      >
        <Button icon="add" label="Add catch" onPress={onAdd} />
      </EmptyState>
    </ScreenBody>
  );
}

interface NoSearchResultsProps {
  query: string;
  onClearSearch: () => void;
}

export function NoSearchResults({ query, onClearSearch }: NoSearchResultsProps) {
  return (
    <ScreenBody contentContainerStyle={{ paddingBottom: FLOATING_ACTIONS_HEIGHT }}>
      <EmptyState
        picture="search"
        title="No matching catches"
        message={`No species, bait, note, spot or year in your log matches “${query}”.`}
      >
        <Button variant="tinted" label="Show all catches" onPress={onClearSearch} />
      </EmptyState>
    </ScreenBody>
  );
}
