/** `Map.groupBy`, which Hermes lacks. Keys and items keep the order in which they first appear. */
export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns a function that lists the items of one key, and no items for an unknown key. */
export function createLookup<Item, Key>(items: Item[], getKey: (item: Item) => Key) {
  const groups = groupBy(items, getKey);
  return (key: Key) => groups.get(key) ?? [];
}
