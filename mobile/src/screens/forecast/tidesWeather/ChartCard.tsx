import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, SectionTitle } from '@/components/layout/Card';
import { Text } from '@/components/Text';

interface ChartCardProps {
  title: string;
  detail?: string;
  /** A pill or legend beside the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, detail, accessory, children }: ChartCardProps) {
  return (
    <Card className="gap-1.5 px-4 pb-2.5 pt-3">
      {/* A pill can appear during a drag; the minimum height prevents a layout shift. */}
      <View className="min-h-6 justify-center">
        <SectionTitle title={title} detail={detail}>
          {accessory}
        </SectionTitle>
      </View>
      {children}
    </Card>
  );
}

export function EmptyChartCard({ title }: { title: string }) {
  return (
    <ChartCard title={title}>
      <Text color="textMuted">No data for this day</Text>
    </ChartCard>
  );
}
