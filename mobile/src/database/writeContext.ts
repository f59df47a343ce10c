import type { Services } from '@/services/types';

import type { Database } from './database';

/** What a repository needs to create ids and timestamps. */
export interface WriteContext extends Pick<Services, 'clock' | 'random'> {
  database: Database;
}
