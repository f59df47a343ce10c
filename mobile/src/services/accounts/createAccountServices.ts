import type { AccountServices } from './types';

export function createAccountServices(_baseUrl: string): AccountServices {
  return { AdBanner: () => null };
}
