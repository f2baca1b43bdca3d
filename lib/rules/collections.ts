export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Every item that has the minimum value, in input order. */
export function filterByMinimum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item[] {
  const values = items.map(getValue);
  const minimum = Math.min(...values);
  return items.filter((_, index) => values[index] === minimum);
}

/** Sorts `items` and ranks them. Items that compare equal share a rank: 1, 1, 3. */
export function rankItems<Item extends object>(
  items: readonly Item[],
  compareItems: (first: Item, second: Item) => number,
): (Item & { rank: number })[] {
  const sortedItems = [...items].sort(compareItems);
  return sortedItems.map((item) => ({
    ...item,
    rank: sortedItems.findIndex((other) => compareItems(other, item) === 0) + 1,
  }));
}

export function hasSameMembers(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((member) => second.includes(member));
}

/** The number of times that each of `keys` occurs. */
export function countOccurrences<Key>(keys: readonly Key[]): ReadonlyMap<Key, number> {
  const counts = new Map<Key, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}
