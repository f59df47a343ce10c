import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useTheme';

function SideButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="w-24 items-center gap-1 active:opacity-70"
    >
      <View className="h-[52px] w-[52px] items-center justify-center rounded-full bg-onMedia/20">
        <Icon name={icon} size={24} color="onMedia" />
      </View>
      <Text variant="label" font="label" color="onMedia" numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}

interface CameraControlsProps {
  isReady: boolean;
  isBusy: boolean;
  isLocked: boolean;
  onCapture: () => void;
  onOpenGallery: () => void;
  onOpenRecent: () => void;
}

export function CameraControls(props: CameraControlsProps) {
  const colors = useColors();
  const { isReady, isBusy, isLocked } = props;
  return (
    <View className="flex-row items-end justify-evenly">
      <SideButton icon="images" label="Gallery" onPress={props.onOpenGallery} />
      <Pressable
        role="button"
        aria-label="Take photo"
        aria-busy={isBusy}
        disabled={isBusy || !(isReady || isLocked)}
        onPress={props.onCapture}
        className="h-[84px] w-[84px] rounded-full border-4 border-onMedia p-1 active:opacity-70"
      >
        <View className="flex-1 items-center justify-center rounded-full bg-onMedia">
          {isBusy ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name={isLocked ? 'lock-closed' : 'fish'} size={32} />
          )}
        </View>
      </Pressable>
      <SideButton icon="time" label="Recent" onPress={props.onOpenRecent} />
    </View>
  );
}
