import type { JSHandle, Page } from '@playwright/test';

import type { Services } from '@/services/types';

/** The running app's adapters, for stubbing what a browser cannot produce. Call it after `openApp`. */
export function getServices(page: Page): Promise<JSHandle<Services>> {
  return page.evaluateHandle<Services>('services');
}
