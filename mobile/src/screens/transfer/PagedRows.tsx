import { type ReactNode, useState } from 'react';

import { Button } from '@/components/controls/Button';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 25;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Returns an element with a key. */
  renderRow: (item: Item, index: number) => ReactNode;
}

/** The first rows of a list inside a card, with a button for more. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>) {
  // A button for one more row would take the room of that row.
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  const shownItems = items.length === shownCount + 1 ? items : items.slice(0, shownCount);
  const hiddenCount = items.length - shownItems.length;
  return (
    <>
      {shownItems.map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          icon="chevron-down"
          label={
            hiddenCount > PAGE_SIZE ? `Show more (${hiddenCount})` : `Show ${hiddenCount} more`
          }
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
