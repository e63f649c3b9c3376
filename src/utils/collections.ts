import type { Entity } from '../types/common';

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function listUnique<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

/** The first item and the last, or the only one. */
export function listEnds<Item>(items: readonly Item[]): Item[] {
  return items.filter((_, index) => index === 0 || index === items.length - 1);
}

export function listIds(entities: readonly Entity[]): string[] {
  return entities.map((entity) => entity.id);
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Adds `item` if it is absent and removes it if it is present. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter((other) => other !== item)
    : [...items, item];
}
