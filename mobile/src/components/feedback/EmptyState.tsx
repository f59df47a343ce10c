import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsShortScreen } from '@/hooks/useScreenSize';

import { IconDisc, type IconName } from '../Icon';
import { Text } from '../Text';

const COMPACT_PICTURE_STYLE = { marginVertical: -28, transform: [{ scale: 0.6 }] };

interface EmptyStateProps {
  /** An icon name, or a picture such as a fish illustration. */
  picture: IconName | ReactNode;
  title: string;
  message?: string;
  /** Action buttons. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, children }: EmptyStateProps) {
  const isCompact = useIsShortScreen();
  return (
    <View className={`grow items-center justify-center gap-2 ${isCompact ? 'p-2' : 'px-6 py-8'}`}>
      <View
        className="h-32 w-32 items-center justify-center rounded-full bg-surfaceTinted"
        style={isCompact ? COMPACT_PICTURE_STYLE : { marginBottom: 12 }}
      >
        {typeof picture === 'string' ? <IconDisc name={picture as IconName} size={92} /> : picture}
      </View>
      <Text variant="subtitle" role="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" className="max-w-[320px] text-center">
          {message}
        </Text>
      )}
      <View className={`w-full max-w-[320px] gap-2 ${isCompact ? 'mt-1' : 'mt-4'}`}>
        {children}
      </View>
    </View>
  );
}
