/** What the review screens of all file formats share. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Skeleton } from '@/components/feedback/Skeleton';
import { IconDisc } from '@/components/Icon';
import { Card, SectionTitle } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import type { ColorName } from '@/constants/colors';
import { listKnownRecords } from '@/database/imports';
import type { KnownRecords, RowProblem } from '@/domain/import/records';
import { useDatabase } from '@/hooks/log/useDatabase';

import { PagedRows } from '../PagedRows';
import { formatCount, formatInteger } from '../transferText';
import type { ImportTask } from '../useImportTask';
import { ProblemRow } from './previewRows';

export interface ReviewProps {
  fileName: string;
  task: ImportTask;
}

export interface Total {
  label: string;
  count: number;
  color?: ColorName;
}

interface FileCardProps {
  name: string;
  detail: string;
  totals?: Total[];
}

export function FileCard({ name, detail, totals }: FileCardProps) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc name="document-text" />
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption">{detail}</Text>
        </View>
      </View>
      {totals && (
        <View className="flex-row gap-2">
          {totals.map(({ label, count, color = 'primaryStrong' }) => (
            <View
              key={label}
              accessible
              aria-label={`${label}: ${count}`}
              className="flex-1 items-center rounded-control bg-surfaceTinted px-1 py-2.5"
            >
              <Text variant="subtitle" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {formatInteger(count)}
              </Text>
              <Text variant="caption" className="text-center">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

export function listTotals(newCount: number, knownCount: number, skippedCount: number): Total[] {
  return [
    { label: 'Ready', count: newCount },
    { label: 'In your log', count: knownCount },
    { label: 'Left out', count: skippedCount, color: skippedCount > 0 ? 'errorText' : undefined },
  ];
}

export function NothingNewNotice() {
  return (
    <Notice
      icon="checkmark-circle"
      title="Already in your log"
      message="Everything that this file can add is there already."
    />
  );
}

export function ProblemCards({ problems }: { problems: RowProblem[] }) {
  const groups = [
    { title: 'Left out', items: problems.filter(({ isSkipped }) => isSkipped) },
    { title: 'Worth a look', items: problems.filter(({ isSkipped }) => !isSkipped) },
  ];
  return groups
    .filter(({ items }) => items.length > 0)
    .map(({ title, items }) => (
      <Card key={title}>
        <SectionTitle
          title={title}
          detail={formatCount(new Set(items.map(({ line }) => line)).size, 'row')}
        />
        <PagedRows
          items={items}
          renderRow={(problem, index) => <ProblemRow key={index} problem={problem} />}
        />
      </Card>
    ));
}

/** Read once: a live query would recount a large file after every write of the sync engine. */
export function useKnownRecords(): UseQueryResult<KnownRecords> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['knownRecords'],
    queryFn: () => listKnownRecords(database),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** The review screen while `known` is loading, or after it failed. */
export function ReviewFallback({ known }: { known: UseQueryResult<KnownRecords> }) {
  return (
    <Screen>
      <Header title="Review" />
      <ScreenBody>
        {known.isError ? (
          <Notice tone="error" title="Your log didn’t open" message="Nothing has been changed.">
            <Button isCompact label="Try again" variant="surface" onPress={known.refetch} />
          </Notice>
        ) : (
          <Skeleton label="Comparing with your log" heights={[150, 220]} />
        )}
      </ScreenBody>
    </Screen>
  );
}
