import { useWriteContext } from './useDatabase';
import { useServices } from '../useServices';
import type { CatchContext } from '@/services/catches';
import { useOwnerId } from '@/stores/sessionStore';

export function useCatchContext(): CatchContext {
  return { ...useWriteContext(), files: useServices().files, ownerId: useOwnerId() };
}
