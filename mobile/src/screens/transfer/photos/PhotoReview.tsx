import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { DiscardChangesDialog } from '@/components/dialogs/DiscardChangesDialog';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { ListCell } from '@/components/layout/ListCell';
import { Text } from '@/components/Text';
import { isUnidentified } from '@/domain/catch/catch';
import { type PhotoDraft, toPhotoCatches } from '@/domain/import/photoDrafts';
import { useSpotFinder } from '@/hooks/log/useSpotFinder';
import { useServices } from '@/hooks/useServices';
import type { PreparedPhotos } from '@/services/transfer/preparePhotos';

import { ImportFrame } from '../ImportFrame';
import { formatCount } from '../transferText';
import type { ImportTask } from '../useImportTask';
import { PhotoRow } from './PhotoRow';
import { SelectionBar } from './SelectionBar';

const SELECTION_SHORTCUTS: { label: string; includes: (draft: PhotoDraft) => boolean }[] = [
  { label: 'All', includes: () => true },
  { label: 'No spot', includes: ({ spot }) => spot === null },
  { label: 'No date', includes: ({ time }) => time === null },
  { label: 'No species', includes: ({ species }) => isUnidentified(species) },
];

function isComplete({ time, spot }: PhotoDraft): boolean {
  return time !== null && spot !== null;
}

interface ListHeaderProps {
  photos: PreparedPhotos;
  drafts: PhotoDraft[];
  onSelect: (drafts: PhotoDraft[]) => void;
}

function ListHeader({
  photos: { knownCount, unreadableCount },
  drafts,
  onSelect,
}: ListHeaderProps) {
  const shortcuts = SELECTION_SHORTCUTS.map(({ label, includes }) => ({
    label,
    matches: drafts.filter(includes),
  })).filter(({ matches }) => matches.length > 0);
  return (
    <View className="gap-3 pb-3">
      {knownCount > 0 && (
        <Notice
          icon="checkmark-circle"
          title={`${formatCount(knownCount, 'photo')} already in your log`}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="caution"
          title={`${formatCount(unreadableCount, 'photo')} couldn’t be opened`}
        />
      )}
      {drafts.length > 0 && (
        <>
          <Text color="textMuted">Select photos to set species, spot or date.</Text>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            className="-mx-4"
            contentContainerClassName="gap-2 px-4"
          >
            {shortcuts.map(({ label, matches }) => (
              <Chip
                key={label}
                label={`${label} (${matches.length})`}
                onPress={() => onSelect(matches)}
              />
            ))}
          </ScrollView>
        </>
      )}
    </View>
  );
}

export function PhotoReview({ photos, task }: { photos: PreparedPhotos; task: ImportTask }) {
  const { clock, files } = useServices();
  const { findSpot } = useSpotFinder();
  const [drafts, setDrafts] = useState(photos.drafts);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const selection = drafts.filter(({ id }) => selectedIds.has(id));
  const readyCount = drafts.filter(isComplete).length;
  const readyText =
    readyCount < drafts.length
      ? `${readyCount} of ${drafts.length}`
      : formatCount(readyCount, 'catch');

  function toggleSelection(id: string) {
    const newIds = new Set(selectedIds);
    if (!newIds.delete(id)) newIds.add(id);
    setSelectedIds(newIds);
  }

  function updateSelection(update: (draft: PhotoDraft) => PhotoDraft) {
    setDrafts(drafts.map((draft) => (selectedIds.has(draft.id) ? update(draft) : draft)));
    // A selection that stayed would also get the species that is meant for the next photos.
    if (selection.map(update).every(isComplete)) setSelectedIds(new Set());
  }

  const selectionBar = (
    <SelectionBar
      selection={selection}
      nearbySpot={drafts.find(({ spot }) => spot)?.spot ?? null}
      onUpdate={updateSelection}
      onRemove={() => setDrafts(drafts.filter(({ id }) => !selectedIds.has(id)))}
      onDone={() => setSelectedIds(new Set())}
    />
  );
  return (
    <ImportFrame
      title="Review photos"
      task={task}
      actionLabel={drafts.length === 0 ? null : `Import ${readyText}`}
      actionHint={
        readyCount < drafts.length ? 'Photos without a date or a spot are left out.' : undefined
      }
      isActionDisabled={readyCount === 0}
      bottomContent={selection.length > 0 ? selectionBar : undefined}
      createRequest={() => ({
        sourceName: 'Gallery photos',
        catches: toPhotoCatches(drafts, clock.now()),
        waypoints: [],
        copyPhoto: (uri, path) => files.importFile(uri, path),
      })}
    >
      <FlashList
        CellRendererComponent={ListCell}
        data={drafts}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ padding: 16 }}
        ListHeaderComponent={
          <ListHeader
            photos={photos}
            drafts={drafts}
            onSelect={(matches) => setSelectedIds(new Set(matches.map(({ id }) => id)))}
          />
        }
        ListEmptyComponent={
          <EmptyState picture="images" title="No new photos" message="Go back to choose others." />
        }
        renderItem={({ item }) => (
          <PhotoRow
            draft={item}
            findSpot={findSpot}
            isSelected={selectedIds.has(item.id)}
            onPress={() => toggleSelection(item.id)}
          />
        )}
      />
      <DiscardChangesDialog
        hasChanges={drafts !== photos.drafts && drafts.length > 0 && !task.isRunning}
      />
    </ImportFrame>
  );
}
