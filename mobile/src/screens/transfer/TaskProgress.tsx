import { usePreventRemove } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { IconDisc, type IconName } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';

interface TaskProgressProps {
  icon: IconName;
  title: string;
  message: string;
  fraction: number;
  onCancel: () => void;
}

export function ProgressCard({ icon, title, message, fraction, onCancel }: TaskProgressProps) {
  const percent = Math.floor(fraction * 100);
  return (
    <Card className="w-full max-w-[360px] items-center gap-2 self-center px-5 pb-3 pt-6">
      <IconDisc name={icon} size={64} />
      <Text variant="subtitle" role="heading" className="mt-1 text-center">
        {title}
      </Text>
      <Text color="textMuted" numberOfLines={3} className="text-center">
        {message}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="mt-2 w-full flex-row items-center gap-3"
      >
        <View className="flex-1">
          <ProgressBar fraction={fraction} height={8} />
        </View>
        <Text variant="rowTitle" color="primary" className="min-w-10 text-right">
          {percent}%
        </Text>
      </View>
      <Button label="Cancel" variant="link" className="w-full" onPress={onCancel} />
    </Card>
  );
}

/**
 * Covers the screen while it is mounted; going back cancels. It is not a modal, because iOS cannot
 * open the share sheet while one is closing.
 */
export function ProgressOverlay(props: TaskProgressProps) {
  usePreventRemove(true, props.onCancel);
  return (
    <View aria-modal className="absolute inset-0 z-20 justify-center bg-scrim/60 px-6">
      <ProgressCard {...props} />
    </View>
  );
}
