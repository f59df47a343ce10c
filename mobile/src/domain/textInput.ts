import { z } from 'zod';

/** Counts code points, as the server does; `length` would count an emoji twice. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, `Use at most ${maxLength} characters`);
}
