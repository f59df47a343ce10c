/** Sources of time and randomness. They are parameters, so that tests control them. */

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export interface RandomSource {
  createUuid(): string;
  /** Cryptographically random, in [0, 1). */
  getRandomFraction(): number;
}
