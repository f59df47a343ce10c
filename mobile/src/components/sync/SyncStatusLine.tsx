import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';

import { AppError } from '@/domain/errors';
import { useFirstSync } from '@/hooks/log/useFirstSync';
import { useSync } from '@/hooks/log/useSync';
import { useSyncSummary } from '@/hooks/log/useSyncSummary';
import { useIsOnline } from '@/hooks/useAppStatus';
import { describeError } from '@/services/errorDescriptions';
import { useSession } from '@/stores/sessionStore';

import { Icon } from '../Icon';
import { Text } from '../Text';

/** Shows what is not synced, and why. Renders nothing for a guest, or when all is synced. */
export function SyncStatusLine() {
  const navigation = useNavigation();
  const session = useSession();
  const isOnline = useIsOnline();
  const { error, requestSync } = useSync();
  const { data: summary } = useSyncSummary();
  const isLoaded = useFirstSync() === 'complete';
  if (!session || !summary || (summary.unsyncedCount === 0 && isLoaded)) return null;
  const { unsyncedCount, rejectionCode } = summary;
  const state =
    unsyncedCount === 0
      ? 'Your log hasn’t fully loaded.'
      : `${unsyncedCount} ${unsyncedCount === 1 ? 'change' : 'changes'} not synced.`;

  function getReason(): string {
    if (session?.isExpired) return 'Sign in again to sync.';
    if (!isOnline && unsyncedCount === 0) return 'The rest follows when you’re back online.';
    if (!isOnline) return 'Saved on this phone until you’re back online.';
    if (error) return describeError(error).message;
    return rejectionCode === null ? 'Syncing…' : describeError(new AppError(rejectionCode)).message;
  }

  return (
    <Pressable
      role="button"
      onPress={() => (session.isExpired ? navigation.navigate('SignIn') : requestSync())}
      className="min-h-11 flex-row items-center gap-2.5 rounded-control bg-surfaceMuted px-3 py-1.5 active:opacity-70"
    >
      <Icon
        name={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
        color="textNeutral"
      />
      <Text variant="caption" color="textNeutral" className="flex-1">
        {`${state} ${getReason()}`}
      </Text>
    </Pressable>
  );
}
