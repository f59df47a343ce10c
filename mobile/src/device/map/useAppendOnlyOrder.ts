import { useState } from 'react';

/**
 * Orders items so that those already shown keep their order and new ones follow.
 *
 * On Android, react-native-maps 1.27 overwrites the child at an insertion index instead of shifting
 * it (MapView.safeAddFeature), which leaves the overwritten marker or shape on the map for good.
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
