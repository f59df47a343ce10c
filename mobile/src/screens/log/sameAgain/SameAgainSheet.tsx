import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { DispositionPicker } from '@/components/catch/DispositionPicker';
import { Button } from '@/components/controls/Button';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { Notice } from '@/components/feedback/Notice';
import { FishTile } from '@/components/fish/FishTile';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Catch } from '@/domain/catch/catch';
import { getCatchName, getCatchSpecies } from '@/domain/catch/catchNames';
import { getStartLengthCm, type PositionFix } from '@/domain/catch/sameAgain';
import { formatCoordinates } from '@/domain/geo/geo';
import { formatSpot } from '@/domain/geo/spots';
import { useSpotFinder } from '@/hooks/log/useSpotFinder';
import { describeError } from '@/services/errorDescriptions';

import { LengthStepper } from './LengthStepper';
import { useRepeatCatch } from './useRepeatCatch';

function PositionLine({ fix }: { fix: PositionFix | null }) {
  const { findSpot } = useSpotFinder();
  const spot = fix && findSpot(fix.position);
  const name = fix && (spot ? formatSpot(spot) : formatCoordinates(fix.position));
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="locate" size={14} color={fix ? 'successText' : 'textMuted'} />
      <Text variant="caption" className="shrink">
        {name === null ? 'Finding your position…' : `Now · ${name}`}
      </Text>
    </View>
  );
}

interface SameAgainSheetProps {
  template: Catch;
  onSaved: (record: Catch) => void;
  onClose: () => void;
}

export function SameAgainSheet({ template, onSaved, onClose }: SameAgainSheetProps) {
  const navigation = useNavigation();
  const [lengthCm, setLengthCm] = useState<number | null>(null);
  const [disposition, setDisposition] = useState(template.disposition);
  const repeat = useRepeatCatch(template, { lengthCm, disposition }, onSaved);
  const isDenied = repeat.positionStatus === 'denied';
  const lacksPosition = isDenied || repeat.positionStatus === 'unavailable';

  function openEditor() {
    onClose();
    navigation.navigate('CatchEditor', {
      speciesId: template.speciesId ?? undefined,
      speciesText: template.speciesText ?? undefined,
      initialFields: { bait: template.bait, lengthCm, disposition },
    });
  }

  return (
    <BottomSheet title="Same again" onClose={onClose}>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-1">
        <View className="flex-row items-center gap-3">
          <FishTile species={getCatchSpecies(template)} width={84} height={60} />
          <View className="flex-1">
            <Text variant="heading">{getCatchName(template)}</Text>
            {template.bait !== null && <Text numberOfLines={1}>{template.bait}</Text>}
            {!lacksPosition && <PositionLine fix={repeat.fix} />}
          </View>
        </View>
        {lacksPosition && (
          <Notice
            tone="caution"
            icon="location"
            title={isDenied ? 'Location is off for Creel' : 'No GPS signal yet'}
            message="Choose the spot to save this fish."
          />
        )}
        {repeat.error && (
          <Notice tone="error" title="Not saved" message={describeError(repeat.error).message} />
        )}
        <LengthStepper
          lengthCm={lengthCm}
          startLengthCm={getStartLengthCm(template)}
          onChange={setLengthCm}
        />
        <DispositionPicker value={disposition} onChange={setDisposition} />
      </ScrollView>
      <View className="px-4">
        {lacksPosition ? (
          <Button icon="map" label="Choose the spot" onPress={openEditor} />
        ) : (
          <Button label="Save catch" isLoading={repeat.isSaving} onPress={repeat.save} />
        )}
      </View>
    </BottomSheet>
  );
}
