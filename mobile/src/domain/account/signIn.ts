export const LOGIN_CODE_LENGTH = 6;

/** The digits of a typed or pasted code; `123 456` and a pasted sentence give the same code. */
export function extractLoginCode(text: string): string {
  // NFKC turns the full-width digits of East Asian keyboards into ASCII.
  const asciiText = text.normalize('NFKC');
  const completeCode = asciiText.match(/(?:^|\D)(\d{6})(?!\d)/)?.[1];
  return completeCode ?? asciiText.replace(/\D/g, '').slice(0, LOGIN_CODE_LENGTH);
}

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** Checks only the syntax; the server decides whether the address is valid. */
export function hasEmailSyntax(email: string): boolean {
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email);
}

/** "45 seconds", "3 minutes" or "5 hours", rounded up. */
export function formatRetryDelay(seconds: number): string {
  if (seconds <= 90) return seconds === 1 ? '1 second' : `${seconds} seconds`;
  if (seconds <= 90 * 60) return `${Math.ceil(seconds / 60)} minutes`;
  return `${Math.ceil(seconds / 3600)} hours`;
}
