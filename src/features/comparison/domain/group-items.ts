export type Group<Item> = [Item, ...Item[]];

/** Groups the items with equal keys, in order of first occurrence. Hermes lacks `Map.groupBy`. */
export function groupItems<Item>(items: readonly Item[], getKey: (item: Item) => unknown): Group<Item>[] {
  const groups = new Map<unknown, Group<Item>>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return [...groups.values()];
}
