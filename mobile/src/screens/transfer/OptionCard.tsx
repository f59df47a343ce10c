import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconDisc, type IconName } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import type { TintName } from '@/constants/colors';

interface OptionCardProps {
  icon: IconName;
  tint: TintName;
  title: string;
  description: string;
  /** Short facts, such as file formats or counts. */
  tags: string[];
  /** Notices and the button. */
  children: ReactNode;
}

/** One way to bring a log in or to take it out. */
export function OptionCard({ icon, tint, title, description, tags, children }: OptionCardProps) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc name={icon} tint={tint} size={52} />
        <View className="flex-1 gap-1">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <View className="flex-row flex-wrap gap-1">
            {tags.map((tag) => (
              <Pill key={tag} size="small" label={tag} />
            ))}
          </View>
        </View>
      </View>
      <Text>{description}</Text>
      {children}
    </Card>
  );
}
