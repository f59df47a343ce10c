import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { DISPOSITION_OPTIONS } from '@/components/catch/DispositionPicker';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import type { Catch } from '@/domain/catch/catch';
import { getCatchName } from '@/domain/catch/catchNames';
import { formatSizes } from '@/domain/catch/catchSize';
import { useIsPersonalBest } from '@/hooks/log/useCatches';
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

interface SummaryCardProps {
  record: Catch;
  spotName: string | null;
}

/** Opens the species page, unless the name was typed. */
function CatchTitle({ record, spotName }: SummaryCardProps) {
  const navigation = useNavigation();
  const formatCatchTime = useCatchTimeFormatter();
  const { speciesId } = record;
  const content = (
    <>
      <View className="flex-row items-center gap-1">
        <Text variant="title" role="heading" className="shrink">
          {getCatchName(record)}
        </Text>
        {speciesId !== null && <Icon name="chevron-forward" size={16} color="iconMuted" />}
      </View>
      <Text color="textMuted">
        {[formatCatchTime(record), spotName].filter(Boolean).join(' · ')}
      </Text>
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

export function SummaryCard({ record, spotName }: SummaryCardProps) {
  const sizes = formatSizes(record, useUnits());
  const isPersonalBest = useIsPersonalBest(record.id);
  const { bait, disposition, notes } = record;
  return (
    <Card className="gap-2.5 px-4 py-3.5">
      <CatchTitle record={record} spotName={spotName} />
      {(isPersonalBest || disposition !== null) && (
        <View className="flex-row flex-wrap gap-2">
          {isPersonalBest && <Pill tint="caution" icon="trophy" label="Personal best" />}
          {disposition !== null && <Pill tint="secondary" {...DISPOSITION_OPTIONS[disposition]} />}
        </View>
      )}
      {(sizes.length > 0 || bait !== null) && (
        <View className="flex-row flex-wrap gap-2">
          {sizes.map((size) => (
            <FactTile key={size.label} {...size} />
          ))}
          {bait !== null && <FactTile label="Bait" value={bait} />}
        </View>
      )}
      {notes !== '' && <Text selectable>{notes}</Text>}
      {record.speciesId === null && <IdentifyCatchButton record={record} />}
    </Card>
  );
}
