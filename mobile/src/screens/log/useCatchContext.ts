import { useWriteContext } from '@/database/DatabaseProvider';
import type { CatchContext } from '@/services/catches';
import { useServices } from '@/services/ServicesContext';
import { useOwnerId } from '@/stores/sessionStore';

export function useCatchContext(): CatchContext {
  return { ...useWriteContext(), files: useServices().files, ownerId: useOwnerId() };
}
