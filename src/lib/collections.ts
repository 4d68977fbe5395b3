// Hermes has neither `Map.groupBy` nor `Array.prototype.toSorted`.

export function groupBy<T, K>(items: readonly T[], getKey: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns a copy of `items` in ascending order of each key in turn. */
export function sortBy<T>(items: readonly T[], ...getKeys: ((item: T) => string | number)[]): T[] {
  return [...items].sort((first, second) => {
    for (const getKey of getKeys) {
      const firstKey = getKey(first);
      const secondKey = getKey(second);
      if (firstKey !== secondKey) return firstKey < secondKey ? -1 : 1;
    }
    return 0;
  });
}

export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function toggleItem<T>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
