import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { Skeleton } from '../feedback/Skeleton';
import { Header } from '../layout/Header';
import { Screen, ScreenBody } from '../layout/Screen';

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
