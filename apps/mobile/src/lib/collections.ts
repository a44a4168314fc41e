export function groupItems<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the items in a new array, ordered by a key that is computed once per item. */
export function sortItems<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string | number,
  order: 'ascending' | 'descending' = 'ascending',
): Item[] {
  const sign = order === 'ascending' ? 1 : -1;
  return Array.from(items, (item) => ({ item, key: getKey(item) }))
    .sort((first, second) => {
      if (first.key === second.key) return 0;
      return first.key > second.key ? sign : -sign;
    })
    .map(({ item }) => item);
}
