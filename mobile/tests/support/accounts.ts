import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { type Session, useSessionStore } from '@/stores/sessionStore';

import type { TestServices } from './createTestServices';

export function getSession(): Session {
  const { session } = useSessionStore.getState();
  if (!session) throw new Error('Expected a session, but the user is a guest.');
  return session;
}

/** The fake server's record of the signed-in account. */
export function getFakeAccount(services: TestServices) {
  return services.api.accounts.getAccount(getSession().token);
}

/** Sends the app to the background and brings it back when the clock reads `now`. */
export async function resumeAt(services: TestServices, now: number): Promise<void> {
  await act(async () => focusManager.setFocused(false));
  services.clock.setNow(now);
  await act(async () => focusManager.setFocused(true));
}
