import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';

export interface AppendedItem<Item> {
  item: Item;
  /** Equal for the items that first appeared in the same render. */
  batchIndex: number;
}

function appendItems<Item extends { id: string }>(
  list: AppendedItem<Item>[],
  items: Item[],
): AppendedItem<Item>[] {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const listedIds = new Set(list.map(({ item }) => item.id));
  const batchIndex = (list.at(-1)?.batchIndex ?? -1) + 1;
  return [
    ...list.map(entry => ({ ...entry, item: itemsById.get(entry.item.id) ?? entry.item })),
    ...[...itemsById.values()]
      .filter(({ id }) => !listedIds.has(id))
      .map(item => ({ item, batchIndex })),
  ];
}

/**
 * Every item that `items` has held since mounting, each in its latest version and at its first
 * index, so that no row moves under a finger.
 */
export function useAppendOnlyList<Item extends { id: string }>(
  items: Item[],
): AppendedItem<Item>[] {
  const [previousList, setPreviousList] = useState<AppendedItem<Item>[]>([]);
  const list = appendItems(previousList, items);
  if (!isDeepEqual(list, previousList)) {
    setPreviousList(list);
  }
  return list;
}
