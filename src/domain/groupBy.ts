import { getOrCreate } from './getOrCreate';

/** Like `Map.groupBy`, which Node 20 lacks. Groups keep the order of `items`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    getOrCreate(groups, getKey(item), () => []).push(item);
  }
  return groups;
}
