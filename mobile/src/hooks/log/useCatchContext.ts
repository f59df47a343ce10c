import type { CatchContext } from '@/services/catches';
import { useOwnerId } from '@/stores/sessionStore';

import { useServices } from '../useServices';
import { useWriteContext } from './useDatabase';

export function useCatchContext(): CatchContext {
  return { ...useWriteContext(), files: useServices().files, ownerId: useOwnerId() };
}
