import { Pressable, View } from 'react-native';

import type { TintName } from '@/constants/colors';

import { Icon, IconDisc, type IconName } from '../Icon';
import { Text } from '../Text';

interface DetailRowProps {
  icon: IconName;
  tint?: TintName;
  title: string;
  detail?: string;
  onPress?: () => void;
}

/** An icon disc beside a title and a line of detail; a link when it has `onPress`. */
export function DetailRow({ icon, tint, title, detail, onPress }: DetailRowProps) {
  const rowClass = 'min-h-11 flex-row items-center gap-3';
  const content = (
    <>
      <IconDisc name={icon} tint={tint} />
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
    </>
  );
  if (!onPress) return <View className={rowClass}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${rowClass} active:opacity-70`}>
      {content}
      <Icon name="chevron-forward" size={18} color="iconMuted" />
    </Pressable>
  );
}
