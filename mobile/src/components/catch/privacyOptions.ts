import type { Privacy } from '@/domain/catch/catch';

import type { IconName } from '../Icon';

interface PrivacyOption {
  label: string;
  icon: IconName;
  description: string;
}

export const PRIVACY_OPTIONS: Record<Privacy, PrivacyOption> = {
  hidden: {
    label: 'Hidden',
    icon: 'eye-off',
    description: 'A shared card shows no location.',
  },
  approximate: {
    label: 'Approximate',
    icon: 'radio-button-on',
    description: 'A shared card shows a point 1 to 3 km (0.6 to 1.9 miles) from the spot.',
  },
  exact: {
    label: 'Exact',
    icon: 'location',
    description: 'A shared card shows the exact coordinates.',
  },
};
