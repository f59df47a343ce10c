import { create } from 'zustand';

export const SESSION_KEY = 'creel.session.v1';
export const GUEST_OWNER_ID = 'guest';

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Session {
  token: string;
  userId: string;
  email: string | null;
  /** The server refused `token`. The account's local data stays open until the user signs in again. */
  isExpired?: boolean;
  /** The server no longer has the account. Implies `isExpired`. */
  isDeleted?: boolean;
}

/** `session` is null for a guest. */
export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export async function loadSession(secureStore: SecureStore): Promise<void> {
  const storedText = await secureStore.getItem(SESSION_KEY);
  useSessionStore.setState({ session: storedText ? JSON.parse(storedText) : null });
}

export async function saveSession(
  secureStore: SecureStore,
  session: Session | null,
): Promise<void> {
  await (session
    ? secureStore.setItem(SESSION_KEY, JSON.stringify(session))
    : secureStore.removeItem(SESSION_KEY));
  useSessionStore.setState({ session });
}

/** Ignores a late refusal of a token that has since been replaced. */
export function markSessionExpired(token: string): void {
  useSessionStore.setState(({ session }) => ({
    session: session?.token === token ? { ...session, isExpired: true } : session,
  }));
}

export function useSession(): Session | null {
  return useSessionStore((state) => state.session);
}

/** False for a guest and for an expired session, neither of which can call account routes. */
export function useIsSignedIn(): boolean {
  return useSessionStore(({ session }) => session !== null && !session.isExpired);
}

/** Names the database file, photo directory and caches of the account or the guest. */
export function getOwnerId(): string {
  return useSessionStore.getState().session?.userId ?? GUEST_OWNER_ID;
}

export function useOwnerId(): string {
  return useSessionStore(getOwnerId);
}
