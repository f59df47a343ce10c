import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Icon, IconDisc } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';

/** `heights` are a fixed silhouette, unrelated to the log. */
const LOCKED_CHARTS = [
  { title: 'By species', heights: [36, 28, 20, 14, 10, 6] },
  { title: 'By bait', heights: [36, 22, 18, 12, 8, 8] },
  { title: 'By hour', heights: [8, 22, 36, 12, 26, 10] },
  { title: 'By moon phase', heights: [24, 12, 18, 36, 16, 10] },
  { title: 'By pressure', heights: [36, 22, 12] },
  { title: 'By tide and wind', heights: [28, 10, 36, 8] },
  { title: 'Size by bait', heights: [36, 30, 22, 16] },
  { title: 'Personal bests', heights: [22, 36, 14] },
];

export function LockedCharts() {
  const navigation = useNavigation();
  const openPaywall = () => navigation.navigate('Paywall');
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3">
          <IconDisc name="star" tint="caution" size={48} />
          <View className="flex-1">
            <Text variant="heading" role="heading">
              Learn what catches fish
            </Text>
            <Text variant="caption">See what works for you, by species, spot and period.</Text>
          </View>
        </View>
        <Button label="Unlock with Premium" icon="lock-open" onPress={openPaywall} />
      </Card>
      <View className="flex-row flex-wrap gap-3">
        {LOCKED_CHARTS.map(({ title, heights }) => (
          <Card
            key={title}
            label={`${title}, locked`}
            onPress={openPaywall}
            className="grow basis-[40%] justify-between gap-3 p-3"
          >
            <View className="flex-row items-center justify-between gap-1">
              <Text variant="link" color="textStrong" className="shrink">
                {title}
              </Text>
              <Icon name="lock-closed" size={14} color="textMuted" />
            </View>
            <View className="flex-row items-end gap-1.5">
              {heights.map((height, index) => (
                <View
                  key={index}
                  className="flex-1 rounded bg-primaryContainer"
                  style={{ height }}
                />
              ))}
            </View>
          </Card>
        ))}
      </View>
    </>
  );
}
