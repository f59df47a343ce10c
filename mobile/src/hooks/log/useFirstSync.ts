import { syncCursors } from '@/database/schema';
import { useSession } from '@/stores/sessionStore';
import { getPullProgress } from '@/sync/pullProgress';

import { useIsOnline } from '../useAppStatus';
import { useLiveQuery } from './useLiveQuery';
import { useSync } from './useSync';

/** Until it is `complete`, an empty database does not mean that the account has no records. */
export type FirstSyncStatus = 'complete' | 'loading' | 'offline' | 'signedOut' | 'failed';

/** Always `complete` for a guest. */
export function useFirstSync(): FirstSyncStatus {
  const session = useSession();
  const isOnline = useIsOnline();
  const { error } = useSync();
  const { data: hasCompletedPull } = useLiveQuery(
    ['hasCompletedPull'],
    async (database) => (await database.read(getPullProgress)).hasCompletedPull,
    { tables: [syncCursors] },
  );
  if (!session || hasCompletedPull) return 'complete';
  if (hasCompletedPull === undefined) return 'loading';
  if (session.isExpired) return 'signedOut';
  if (!isOnline) return 'offline';
  return error ? 'failed' : 'loading';
}
