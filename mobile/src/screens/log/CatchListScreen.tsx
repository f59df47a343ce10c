import { useMemo } from 'react';

import { ReadError } from '@/components/catch/CatchFallbackScreen';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody, useBottomPadding } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { formatCatchCount } from '@/domain/catch/logDays';
import { filterCatches } from '@/domain/statistics/annotatedCatch';
import { useAnnotatedCatches } from '@/hooks/log/useAnnotatedCatches';
import type { ScreenProps } from '@/navigation/routes';

import { DayList } from './DayList';
import { LoadingLog } from './LogStates';

/** The catches behind a figure of Stats or of a species page. */
export function CatchListScreen({ navigation, route }: ScreenProps<'CatchList'>) {
  const { title, detail, filter } = route.params;
  const { catches, isError, retry } = useAnnotatedCatches();
  const paddingBottom = useBottomPadding();
  const records = useMemo(
    () => catches && filterCatches(catches, filter).map(({ record }) => record),
    [catches, filter],
  );

  function renderBody() {
    if (isError) return <ReadError onRetry={retry} />;
    if (!records) return <LoadingLog />;
    if (records.length > 0) return <DayList catches={records} paddingBottom={paddingBottom} />;
    return (
      <ScreenBody>
        <EmptyState picture="fish" title="No catches here" message="None in your log fits this.">
          <Button variant="tinted" label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </ScreenBody>
    );
  }

  return (
    <Screen>
      <Header
        title={
          <>
            <Text variant="heading" color="onBrand" role="heading" numberOfLines={2}>
              {title}
            </Text>
            {records && (
              <Text
                variant="caption"
                color="onBrand"
                font="label"
                numberOfLines={2}
                className="max-w-[85%]"
              >
                {[formatCatchCount(records.length), detail].filter(Boolean).join(' · ')}
              </Text>
            )}
          </>
        }
      />
      {renderBody()}
    </Screen>
  );
}
