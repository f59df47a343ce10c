import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { type FirstSyncStatus, useFirstSync } from '@/hooks/log/useFirstSync';
import { useSync } from '@/hooks/log/useSync';
import { useColors } from '@/hooks/useTheme';
import { describeError } from '@/services/errorDescriptions';

import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { IconDisc, type IconName } from '../Icon';

type IncompleteStatus = Exclude<FirstSyncStatus, 'complete'>;

const DESCRIPTIONS: Record<IncompleteStatus, { icon?: IconName; title: string; message?: string }> =
  {
    loading: { title: 'Loading your log', message: 'Your catches and waypoints are on their way.' },
    offline: {
      icon: 'cloud-offline',
      title: 'Connect to load your log',
      message: 'It isn’t on this phone yet. You can add catches in the meantime.',
    },
    signedOut: {
      icon: 'person',
      title: 'Sign in to load your log',
      message: 'You were signed out before it reached this phone.',
    },
    failed: { icon: 'cloud-offline', title: 'Your log couldn’t be loaded' },
  };

export interface FirstSyncContent {
  picture: ReactNode;
  title: string;
  message: string;
  /** Retry or sign in; null when there is nothing to do but wait. */
  action: ReactNode;
}

/** What to show in place of an empty state; null once the first sync is complete. */
export function useFirstSyncContent({ isCompact = false } = {}): FirstSyncContent | null {
  const colors = useColors();
  const navigation = useNavigation();
  const status = useFirstSync();
  const { error, requestSync } = useSync();
  const retry = useMutation({ mutationFn: requestSync });
  if (status === 'complete') return null;

  const { icon, title, message = describeError(error).message } = DESCRIPTIONS[status];
  const actions: Partial<Record<IncompleteStatus, ReactNode>> = {
    failed: (
      <Button
        isCompact={isCompact}
        label="Try again"
        isLoading={retry.isPending}
        onPress={() => retry.mutate()}
      />
    ),
    signedOut: (
      <Button
        isCompact={isCompact}
        label="Sign in again"
        onPress={() => navigation.navigate('SignIn')}
      />
    ),
  };
  const pictureSize = isCompact ? 48 : 92;
  const picture = icon ? (
    <IconDisc name={icon} size={pictureSize} />
  ) : (
    <View className="justify-center" style={{ width: pictureSize, height: pictureSize }}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
    </View>
  );
  return { picture, title, message, action: actions[status] ?? null };
}

interface FirstSyncStateProps {
  /** The empty state, which is true only once the first sync is complete. */
  children: ReactNode;
  /** An action that works without the account's records, such as adding a catch. */
  secondaryAction?: ReactNode;
}

export function FirstSyncState({ children, secondaryAction }: FirstSyncStateProps) {
  const content = useFirstSyncContent();
  if (!content) return children;
  return (
    <EmptyState picture={content.picture} title={content.title} message={content.message}>
      {content.action}
      {secondaryAction}
    </EmptyState>
  );
}
