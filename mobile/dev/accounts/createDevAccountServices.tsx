import type { AccountServices } from '@/services/accounts/types';
import type { Services } from '@/services/types';

import { AdPlaceholder } from './AdPlaceholder';
import { requestTestLogin } from './devApi';
import { DeveloperTools } from './DeveloperTools';
import { createFakeBilling } from './fakeBilling';

export function createDevAccountServices({
  transport,
  clock,
}: Pick<Services, 'transport' | 'clock'>) {
  const billing = createFakeBilling(clock);
  return {
    billing,
    appleSignIn: {
      isAvailable: async () => true,
      signIn: () => requestTestLogin(transport, 'free'),
    } as AccountServices['appleSignIn'],
    AdBanner: AdPlaceholder,
    ProfileFooter: () => <DeveloperTools billing={billing} />,
  } satisfies AccountServices;
}
