import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconDisc } from '@/components/Icon';
import {
  type AreaExtent,
  type AreaPlan,
  containsExtent,
  estimateAreaBytes,
  formatMegabytes,
  planArea,
} from '@/domain/map/savedArea';
import type { Viewport } from '@/domain/map/viewport';
import { useSpotFinder } from '@/hooks/log/useSpotFinder';
import { type CoverageState, useMapCoverage } from '@/hooks/map/useMapCoverage';
import { useSavedAreas } from '@/hooks/map/useSavedAreas';

import { MapCard } from '../MapCard';
import { getSpotName } from '../positionText';
import { AreaStatus, PauseButton } from './AreaStatus';

function describePlan(plan: AreaPlan, { isKnown }: CoverageState): string {
  if (plan.status === 'ready') {
    const size = formatMegabytes(estimateAreaBytes(plan.extent));
    return `Keeps the detailed map in view on your phone. About ${size}.`;
  }
  if (plan.status === 'tooLarge') return 'This view is too large to save. Zoom in on your water.';
  return isKnown
    ? 'There is no detailed map here. The map you see already works offline.'
    : 'Connect to see whether there is a detailed map here.';
}

/** Offers to save the view, or shows the saved area that already contains it. */
export function SaveAreaCard({ viewport, onClose }: { viewport: Viewport; onClose: () => void }) {
  const navigation = useNavigation();
  const { findSpot, isLoading: isNameLoading } = useSpotFinder();
  const coverage = useMapCoverage();
  const { areas, addArea } = useSavedAreas();
  const plan = planArea(viewport, coverage.rectangle);
  const area = areas.find((saved) => plan.status === 'ready' && containsExtent(saved, plan.extent));

  function saveArea(extent: AreaExtent) {
    const { center, zoom } = viewport;
    addArea({ ...extent, name: getSpotName(findSpot, center), camera: { center, zoom } });
  }

  return (
    <MapCard
      picture={
        area?.status === 'saved' ? (
          <IconDisc name="checkmark" tint="success" size={48} />
        ) : (
          <IconDisc name="download-outline" size={48} />
        )
      }
      title={area?.name ?? 'Use this map offline'}
      subtitle={area ? undefined : describePlan(plan, coverage)}
      onClose={onClose}
    >
      {area && <AreaStatus area={area} />}
      <View className="flex-row flex-wrap gap-2">
        {area && <PauseButton area={area} />}
        {!area && plan.status === 'ready' && (
          <Button
            isCompact
            label="Save this area"
            isDisabled={isNameLoading}
            className="grow"
            onPress={() => saveArea(plan.extent)}
          />
        )}
        <Button
          isCompact
          label="Saved areas"
          variant="tinted"
          className="grow"
          onPress={() => navigation.navigate('SavedAreas')}
        />
      </View>
    </MapCard>
  );
}
