import type { AccountServices } from '@/services/accounts/types';
import type { Services } from '@/services/types';

export function createDevAccountServices(
  _services: Pick<Services, 'transport' | 'clock'>,
): AccountServices {
  return { AdBanner: () => null };
}
