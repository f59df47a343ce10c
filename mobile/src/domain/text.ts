import { z } from 'zod';

/** Lower case, without accents. */
export function foldText(text: string): string {
  return (
    text
      .toLowerCase()
      // Only non-ASCII runs go through normalize(), which is a slow platform call in Hermes.
      .replace(/[^ -~]+/g, (characters) => characters.normalize('NFD'))
      .replace(/[\u0300-\u036f]/g, '')
  );
}

/** Counts code points, as the server does; `length` would count an emoji twice. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, `Use at most ${maxLength} characters`);
}
