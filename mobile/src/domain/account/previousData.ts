/** What a sign-in does with the data of the guest or account that the phone shows until then. */
export type PreviousDataAction = 'move' | 'keepSeparate' | 'erase' | 'leave';

export interface SignInContext {
  /** Null for a guest. */
  previousAccount: { email: string | null; isDeleted?: boolean } | null;
  login: { email: string | null; isNewAccount: boolean };
  hasRecords: boolean;
  isGuestLogSeparate: boolean;
}

/** For a sign-in to another account than the previous one. `ask` leaves the choice to the user. */
export function choosePreviousDataAction(context: SignInContext): PreviousDataAction | 'ask' {
  const { previousAccount, login, hasRecords, isGuestLogSeparate } = context;
  if (previousAccount === null) {
    if (!hasRecords) return isGuestLogSeparate ? 'leave' : 'move';
    return login.isNewAccount && !isGuestLogSeparate ? 'move' : 'ask';
  }
  // An address that now belongs to another account shows that the previous account is gone.
  const isSameEmail = login.email !== null && login.email === previousAccount.email;
  if (!previousAccount.isDeleted && !isSameEmail) return 'leave';
  return hasRecords ? 'ask' : 'erase';
}
