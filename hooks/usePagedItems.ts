import { useIsFocused } from 'expo-router';
import { useState } from 'react';

const PAGE_SIZE = 20;

type PagedItems<Item> = { pagedItems: Item[]; appendPage: () => void };

/**
 * Gives a FlashList `items` one page at a time, and no further page while its screen is covered. The rows of a hidden
 * screen measure 0 high, so FlashList mounts every item that it has, trying to fill the viewport.
 */
export function usePagedItems<Item>(items: Item[]): PagedItems<Item> {
  const isFocused = useIsFocused();
  const [itemCount, setItemCount] = useState(PAGE_SIZE);

  function appendPage(): void {
    if (isFocused && itemCount < items.length) setItemCount(itemCount + PAGE_SIZE);
  }

  return { pagedItems: items.slice(0, itemCount), appendPage };
}
