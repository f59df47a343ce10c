import type { ComponentType } from 'react';

export interface AccountServices {
  /** Renders nothing, and takes no space, while it has no ad. */
  AdBanner: ComponentType;
}
