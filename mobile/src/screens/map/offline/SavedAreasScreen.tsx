import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconDisc } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenBody } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import type { SavedArea } from '@/domain/map/savedArea';
import { useSavedAreas } from '@/hooks/map/useSavedAreas';
import { useColors } from '@/hooks/useTheme';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/services/toast';

import { useShowOnMap } from '../useShowOnMap';
import { AreaStatus, PauseButton } from './AreaStatus';

function AreaCard({ area, onDelete }: { area: SavedArea; onDelete: () => void }) {
  const showOnMap = useShowOnMap();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc name="map" tint={area.status === 'saved' ? 'success' : 'primary'} size={48} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" role="heading" numberOfLines={2}>
            {area.name}
          </Text>
          <AreaStatus area={area} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          label="Show"
          variant="tinted"
          className="grow"
          onPress={() => showOnMap(area.camera)}
        />
        <PauseButton area={area} />
        <Button isCompact label="Delete" variant="danger" className="grow" onPress={onDelete} />
      </View>
    </Card>
  );
}

export function SavedAreasScreen({ navigation }: ScreenProps<'SavedAreas'>) {
  const colors = useColors();
  const { areas, isLoading, deleteArea } = useSavedAreas();
  const [areaToDelete, setAreaToDelete] = useState<SavedArea | null>(null);

  function confirmDeletion(area: SavedArea) {
    setAreaToDelete(null);
    deleteArea(area).then(
      () => showToast('Area deleted'),
      () => showToast('Part of the area is still on your phone', 'error'),
    );
  }

  return (
    <Screen>
      <Header title="Saved areas" />
      <ScreenBody>
        {isLoading && (
          <ActivityIndicator aria-label="Loading" className="flex-1" color={colors.primary} />
        )}
        {!isLoading && areas.length === 0 && (
          <EmptyState
            picture="download-outline"
            title="No saved areas"
            message="Before a trip, move the map to your water and tap the download button. It then works without signal."
          >
            <Button
              label="Go to the map"
              onPress={() => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true })}
            />
          </EmptyState>
        )}
        {areas.map((area) => (
          <AreaCard key={area.id} area={area} onDelete={() => setAreaToDelete(area)} />
        ))}
        {areas.some(({ status }) => status === 'queued') && (
          <Text variant="caption" className="text-center">
            Downloads run while Creel is open, and carry on where they stopped.
          </Text>
        )}
      </ScreenBody>
      {areaToDelete && (
        <ConfirmDialog
          isVisible
          isDestructive
          title="Delete this area?"
          message={`The detailed map of “${areaToDelete.name}” will need a connection again. Your pins stay.`}
          confirmLabel="Delete area"
          onConfirm={() => confirmDeletion(areaToDelete)}
          onCancel={() => setAreaToDelete(null)}
        />
      )}
    </Screen>
  );
}
