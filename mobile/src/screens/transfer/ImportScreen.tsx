import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Card, SectionTitle } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { type ImportSummary, listImports } from '@/database/imports';
import * as schema from '@/database/schema';
import { useCatchTimeFormatter } from '@/hooks/log/useCatchTimeFormatter';
import { useLiveQuery } from '@/hooks/log/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/services/toast';

import { OptionCard } from './OptionCard';
import { PagedRows } from './PagedRows';
import { formatRecordCounts } from './transferText';
import { UndoImportDialog } from './UndoImportDialog';
import { usePickDocument } from './usePickDocument';

function EarlierImports() {
  const formatTime = useCatchTimeFormatter();
  // This screen stays mounted while a large import syncs, which writes to `catches` many times.
  const imports = useLiveQuery(['imports'], listImports, { tables: [schema.imports] });
  const [summaryToUndo, setSummaryToUndo] = useState<ImportSummary | null>(null);
  const closeDialog = () => setSummaryToUndo(null);

  function renderImport(summary: ImportSummary) {
    const time = formatTime({ caughtAt: summary.importedAt, timeZone: undefined });
    return (
      <View key={summary.id} className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="rowTitle" numberOfLines={1}>
            {summary.sourceName}
          </Text>
          <Text variant="caption">{`${formatRecordCounts(summary)} · ${time}`}</Text>
        </View>
        <Button isCompact label="Undo" variant="tinted" onPress={() => setSummaryToUndo(summary)} />
      </View>
    );
  }

  return (
    <>
      {imports.isError && (
        <Notice tone="error" title="Your earlier imports didn’t load">
          <Button isCompact label="Try again" variant="surface" onPress={imports.refetch} />
        </Notice>
      )}
      {imports.data !== undefined && imports.data.length > 0 && (
        <Card>
          <SectionTitle title="Earlier imports" />
          <PagedRows items={imports.data} renderRow={renderImport} />
        </Card>
      )}
      {summaryToUndo && (
        <UndoImportDialog summary={summaryToUndo} onUndone={closeDialog} onCancel={closeDialog} />
      )}
    </>
  );
}

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { imagePicker } = useServices();
  const pickDocument = usePickDocument((document) => navigation.navigate('ImportFile', document));
  const [isPickingPhotos, setIsPickingPhotos] = useState(false);

  async function pickPhotos() {
    // The picker resolves only after it has copied every photo, which can take a while.
    setIsPickingPhotos(true);
    try {
      const images = await imagePicker.pickManyFromGallery();
      if (images.length > 0) navigation.navigate('ImportPhotos', { images });
    } catch {
      showToast('Those photos couldn’t be opened. Try fewer at a time.', 'error');
    } finally {
      setIsPickingPhotos(false);
    }
  }

  return (
    <Screen>
      <Header title="Import" />
      <ScreenBody>
        <OptionCard
          icon="document-text"
          tint="primary"
          title="From a file"
          tags={['CSV', 'GPX', 'KML', 'KMZ', 'Backup']}
          description="Catches from a spreadsheet, Anglers’ Log or iNaturalist. Waypoints from a chartplotter or Google Earth. Or a Creel backup."
        >
          <Button label="Choose a file" icon="folder-open" onPress={pickDocument} />
        </OptionCard>
        <OptionCard
          icon="images"
          tint="secondary"
          title="From your photos"
          tags={['Gallery']}
          description="Pick as many as you like. Each one becomes a catch, on the day it was taken. It uses no identifications."
        >
          <Button
            label="Choose photos"
            icon="images"
            variant="tinted"
            isLoading={isPickingPhotos}
            onPress={pickPhotos}
          />
        </OptionCard>
        <EarlierImports />
        <Text variant="caption" className="px-4 text-center">
          You see everything before it is added. Importing the same thing twice adds nothing.
        </Text>
      </ScreenBody>
    </Screen>
  );
}
