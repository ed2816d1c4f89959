type SortKey = string | number | bigint;

function compareAscending(left: SortKey, right: SortKey): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Stable, and calls `getKey` once for each item rather than for each comparison. */
export function sortByKey<Item>(
  items: Item[],
  direction: 'ascending' | 'descending',
  getKey: (item: Item) => SortKey,
): Item[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((left, right) => sign * compareAscending(left.key, right.key))
    .map(({ item }) => item);
}
