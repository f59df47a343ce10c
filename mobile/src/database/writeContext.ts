import type { Clock, RandomSource } from '@/domain/sources';

import type { Database } from './database';

/** What a repository needs to create ids and timestamps. */
export interface WriteContext {
  database: Database;
  clock: Clock;
  random: RandomSource;
}
