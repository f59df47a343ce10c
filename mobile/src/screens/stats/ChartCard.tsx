import type { ReactNode } from 'react';

import { Card, SectionTitle } from '@/components/layout/Card';
import { Pill } from '@/components/Pill';

interface ChartCardProps {
  title: string;
  /** Names the leading value; omitted when every value is unknown. */
  leaderLabel: string | undefined;
  children: ReactNode;
}

export function ChartCard({ title, leaderLabel, children }: ChartCardProps) {
  return (
    <Card>
      <SectionTitle title={title}>
        {leaderLabel !== undefined && <Pill label={leaderLabel} tint="success" />}
      </SectionTitle>
      {children}
    </Card>
  );
}
