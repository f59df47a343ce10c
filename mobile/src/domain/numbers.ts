export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/**
 * Binary search for the first index from `start` to `end` at which `predicate` is true, or `end`.
 * `predicate` must be false for all earlier indices and true for all later ones.
 */
export function findFirstIndex(
  start: number,
  end: number,
  predicate: (index: number) => boolean,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
