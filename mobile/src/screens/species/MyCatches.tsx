import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { CatchThumbnail } from '@/components/catch/CatchThumbnail';
import { Button } from '@/components/controls/Button';
import { Card, SectionTitle } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import type { SpeciesCatches } from '@/database/speciesCatches';
import type { Catch } from '@/domain/catch/catch';
import { formatSizes } from '@/domain/catch/catchSize';
import type { Species } from '@/domain/species/species';
import { formatDate, toLocalTime } from '@/domain/time/dateTime';
import { useNow } from '@/hooks/useNow';
import { useUnits } from '@/hooks/useUnits';

interface MyCatchesProps {
  species: Species;
  catches: SpeciesCatches;
}

export function MyCatches({ species, catches: { totalCount, recentCatches } }: MyCatchesProps) {
  const navigation = useNavigation();
  const openCatchList = () =>
    navigation.navigate('CatchList', {
      title: species.commonName,
      filter: { speciesKey: species.id },
    });
  return (
    <View className="gap-2">
      <SectionTitle title="My catches">
        {totalCount > recentCatches.length && (
          <Button
            variant="link"
            label={`See all ${totalCount}`}
            onPress={openCatchList}
            className="-my-2 -mr-3"
          />
        )}
      </SectionTitle>
      {totalCount === 0 ? (
        <Text color="textMuted">You have not logged this species yet.</Text>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {recentCatches.map((record) => (
            <CatchTile
              key={record.id}
              record={record}
              onPress={() => navigation.navigate('CatchDetail', { catchId: record.id })}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function CatchTile({ record, onPress }: { record: Catch; onPress: () => void }) {
  const size = formatSizes(record, useUnits())[0]?.value ?? 'No size';
  const currentYear = toLocalTime(useNow()).year;
  const date = formatDate(toLocalTime(record.caughtAt, record.timeZone), currentYear);
  return (
    <Card
      label={`${size}, ${date}`}
      onPress={onPress}
      className="min-w-[160px] flex-1 flex-row items-center gap-2.5 p-2"
    >
      <CatchThumbnail record={record} width={72} height={60} />
      <View className="flex-1">
        <Text variant="rowTitle">{size}</Text>
        <Text variant="caption">{date}</Text>
      </View>
    </Card>
  );
}
