import { useNavigation } from '@react-navigation/native';
import type { ScrollViewProps } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton } from '@/components/feedback/Skeleton';
import { FishIllustration } from '@/components/fish/FishIllustration';
import { ScreenBody } from '@/components/layout/Screen';
import { FirstSyncState } from '@/components/sync/FirstSyncState';
import { LostPhotoNotice } from '@/components/sync/LostPhotoNotice';
import { SyncStatusLine } from '@/components/sync/SyncStatusLine';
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

export function SyncNotices() {
  return (
    <>
      <LostPhotoNotice className="my-2" />
      <SyncStatusLine />
    </>
  );
}

interface EmptyLogProps extends Pick<ScrollViewProps, 'refreshControl'> {
  onAdd: () => void;
}

export function EmptyLog({ refreshControl, onAdd }: EmptyLogProps) {
  const navigation = useNavigation();
  return (
    <ScreenBody refreshControl={refreshControl}>
      <FirstSyncState
        secondaryAction={<Button variant="tinted" icon="add" label="Add catch" onPress={onAdd} />}
      >
        <SyncNotices />
        <EmptyState
          picture={<FishIllustration species={getSpecies('micropterus-nigricans')} width={150} />}
          title="No catches yet"
          message="Creel saves the spot and the weather with each fish, even without signal."
        >
          <Button icon="add" label="Add catch" onPress={onAdd} />
          <Button
            variant="tinted"
            icon="download"
            label="Import a log"
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      </FirstSyncState>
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
        message={`No species, bait, note, spot or year has “${query}”.`}
      >
        <Button variant="tinted" label="Show all catches" onPress={onClearSearch} />
      </EmptyState>
    </ScreenBody>
  );
}
