import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

/** Below this window height the picture shrinks, so that the buttons show without scrolling. */
const MIN_FULL_SIZE_HEIGHT = 700;
const COMPACT_PICTURE_STYLE = { marginVertical: -28, transform: [{ scale: 0.6 }] };

interface EmptyStateProps {
  /** An icon name, or a picture such as a fish illustration. */
  picture: IconName | ReactNode;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, children }: EmptyStateProps) {
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  return (
    <View className={`grow items-center justify-center gap-2 px-6 ${isCompact ? 'py-2' : 'py-8'}`}>
      <View
        className="h-32 w-32 items-center justify-center rounded-full bg-primaryWash"
        style={isCompact ? COMPACT_PICTURE_STYLE : { marginBottom: 12 }}
      >
        {typeof picture === 'string' ? <IconDisc name={picture as IconName} size={92} /> : picture}
      </View>
      <Text variant="subtitle" role="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondary" className="max-w-[320px] text-center">
          {message}
        </Text>
      )}
      <View className="mt-4 w-full max-w-[320px] gap-2">{children}</View>
    </View>
  );
}
