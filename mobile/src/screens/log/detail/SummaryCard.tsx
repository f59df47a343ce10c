import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import type { Catch } from '@/domain/catch/catch';
import { getCatchName } from '@/domain/catch/catchNames';
import { formatQuantity, formatWeight } from '@/domain/units/units';
import { usePersonalBests } from '@/hooks/log/useCatches';
import { useCatchTimeFormatter } from '@/hooks/log/useCatchTimeFormatter';
import { useUnits } from '@/hooks/useUnits';

import { IdentifyCatchButton } from './IdentifyCatchButton';

function FactTile({ label, value }: { label: string; value: string }) {
  return (
    <View className="max-w-full grow rounded-thumbnail bg-surfaceTinted px-3 py-2">
      <Text variant="caption">{label}</Text>
      <Text variant="heading" color="primaryStrong">
        {value}
      </Text>
    </View>
  );
}

/** Opens the species page, unless the name was typed. */
function CatchTitle({ record }: { record: Catch }) {
  const navigation = useNavigation();
  const formatCatchTime = useCatchTimeFormatter();
  const isPersonalBest = usePersonalBests().data?.some(({ id }) => id === record.id);
  const { speciesId } = record;
  const content = (
    <>
      <View className="flex-row items-center gap-1">
        <Text variant="title" role="heading" className="shrink">
          {getCatchName(record)}
        </Text>
        {speciesId !== null && <Icon name="chevron-forward" size={16} color="iconMuted" />}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text color="textMuted">{formatCatchTime(record)}</Text>
        {isPersonalBest && <Pill tint="caution" icon="trophy" label="Personal best" />}
      </View>
    </>
  );
  if (speciesId === null) return <View>{content}</View>;
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens the species page"
      className="active:opacity-70"
      onPress={() => navigation.navigate('SpeciesDetail', { speciesId })}
    >
      {content}
    </Pressable>
  );
}

export function SummaryCard({ record }: { record: Catch }) {
  const units = useUnits();
  const { lengthCm, weightKg, bait, notes } = record;
  return (
    <Card shadow="overPhoto" className="gap-2.5 px-4 py-3.5">
      <CatchTitle record={record} />
      {[lengthCm, weightKg, bait].some((value) => value !== null) && (
        <View className="flex-row flex-wrap gap-2">
          {lengthCm !== null && (
            <FactTile label="Length" value={formatQuantity('length', lengthCm, units)} />
          )}
          {weightKg !== null && <FactTile label="Weight" value={formatWeight(weightKg, units)} />}
          {bait !== null && <FactTile label="Bait" value={bait} />}
        </View>
      )}
      {notes !== '' && <Text selectable>{notes}</Text>}
      {record.speciesId === null && <IdentifyCatchButton record={record} />}
    </Card>
  );
}
