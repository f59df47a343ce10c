import type { Services } from '@/services/types';
import { GUEST_OWNER_ID, useSessionStore } from '@/stores/sessionStore';

import { addSampleCatches } from './addSampleCatches';

/** Defines the global `addSampleCatches()`, for Playwright and the debugger's console. */
export function exposeSampleCatches(services: Services): void {
  Object.assign(globalThis, {
    addSampleCatches: () =>
      addSampleCatches(services, useSessionStore.getState().session?.userId ?? GUEST_OWNER_ID),
  });
}
