import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ScrollViewProps } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FishIllustration } from '@/components/fish/FishIllustration';
import { Header } from '@/components/Header';
import { Screen, ScreenBody } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { SyncStatusLine } from '@/components/SyncStatusLine';
import { getSpecies } from '@/services/speciesLibrary';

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
    <ScreenBody>
      <EmptyState
        picture="search"
        title="No matching catches"
        message={`No species or bait in your log matches “${query}”.`}
      >
        <Button variant="tinted" label="Show all catches" onPress={onClearSearch} />
      </EmptyState>
    </ScreenBody>
  );
}

export function ReadError({ onRetry }: { onRetry: () => void }) {
  return (
    <ScreenBody>
      <EmptyState
        picture="alert-circle"
        title="Your log didn’t open"
        message="Nothing has been changed. Try again, or restart Creel."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScreenBody>
  );
}

/** The screen in place of a catch that is loading, failed to load or no longer exists. */
export function CatchFallbackScreen({ result }: { result: UseQueryResult<unknown> }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <Header title="Catch" />
      {result.isError && <ReadError onRetry={() => void result.refetch()} />}
      {result.isPending && (
        <ScreenBody>
          <Skeleton label="Loading catch" heights={[180, 140, 140]} />
        </ScreenBody>
      )}
      {result.isSuccess && (
        <ScreenBody>
          <EmptyState
            picture="trash"
            title="This catch was deleted"
            message="It is no longer in your log."
          >
            <Button variant="tinted" label="Go back" onPress={navigation.goBack} />
          </EmptyState>
        </ScreenBody>
      )}
    </Screen>
  );
}
