import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconDisc, type IconName } from '../Icon';
import { Text } from '../Text';

const TONES = {
  info: {
    className: 'border-primaryContainer bg-surfaceTinted',
    tint: 'primary',
    color: 'primaryStrong',
  },
  caution: {
    className: 'border-cautionBorder bg-cautionSurface',
    tint: 'caution',
    color: 'onCautionContainer',
  },
  error: { className: 'border-error/20 bg-errorContainer', tint: 'error', color: 'errorText' },
} as const;

interface NoticeProps {
  title: string;
  message?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Buttons or pills under the text. */
  children?: ReactNode;
}

export function Notice({ title, message, tone = 'info', icon, children }: NoticeProps) {
  const { className, tint, color } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      className={`gap-3 rounded-card border p-3 ${className}`}
    >
      <View className="flex-row items-center gap-3">
        <IconDisc
          name={icon ?? (tone === 'info' ? 'information-circle' : 'alert-circle')}
          tint={tint}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" color={color}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color={color}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}
