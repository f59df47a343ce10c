export const LOGIN_CODE_LENGTH = 6;
export const RESEND_DELAY_SECONDS = 60;

/** The digits of a typed or pasted code; `123 456` and a pasted sentence give the same code. */
export function extractLoginCode(text: string): string {
  const completeCode = text.match(/(?:^|\D)(\d{6})(?!\d)/)?.[1];
  return completeCode ?? text.replace(/\D/g, '').slice(0, LOGIN_CODE_LENGTH);
}
