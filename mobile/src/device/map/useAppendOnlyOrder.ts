import { useState } from 'react';

/**
 * Orders items so that those already shown keep their order and new ones follow.
 *
 * React Native moves a reordered child by removing and inserting it, which adds it to the map again,
 * on top. In Expo Go, whose native map is 1.27, an insertion before the end can also crash.
 */
export function useAppendOnlyOrder<T extends { key: string }>(items: T[]): T[] {
  const [shownKeys, setShownKeys] = useState<string[]>([]);
  const itemsByKey = new Map(items.map((item) => [item.key, item]));
  const keys = [
    ...new Set([...shownKeys.filter((key) => itemsByKey.has(key)), ...itemsByKey.keys()]),
  ];
  if (keys.length !== shownKeys.length || keys.some((key, index) => key !== shownKeys[index])) {
    setShownKeys(keys);
  }
  return keys.map((key) => itemsByKey.get(key)!);
}
