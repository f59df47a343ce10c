import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';

import { AppError } from '@/domain/errors';
import { useSync } from '@/hooks/log/useSync';
import { useSyncSummary } from '@/hooks/log/useSyncSummary';
import { useIsOnline } from '@/hooks/useAppStatus';
import { describeError } from '@/services/errorDescriptions';
import { useSession } from '@/stores/sessionStore';

import { Icon } from '../Icon';
import { Text } from '../Text';

/** Shows the count of unsynced changes and its cause. Renders nothing for a guest, or when all is synced. */
export function SyncStatusLine() {
  const navigation = useNavigation();
  const session = useSession();
  const isOnline = useIsOnline();
  const { error, requestSync } = useSync();
  const { data: summary } = useSyncSummary();
  if (!session || !summary || summary.unsyncedCount === 0) return null;
  const { unsyncedCount, rejectionCode } = summary;

  function getReason(): string {
    if (session?.isExpired) return 'Sign in again to sync.';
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
        {`${unsyncedCount} ${unsyncedCount === 1 ? 'change' : 'changes'} not synced. ${getReason()}`}
      </Text>
    </Pressable>
  );
}
