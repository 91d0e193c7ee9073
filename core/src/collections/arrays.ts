export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** `Map.groupBy`, which neither Hermes nor Node 20 has. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Returns `records` with each element of `changes` added, or replacing the element with its id. */
export function mergeById<Item extends { id: string }>(records: Item[], changes: Item[]): Item[] {
  return deduplicateById([...records, ...changes]);
}

/** Keeps the last element of each id, at the index of the first. */
export function deduplicateById<Item extends { id: string }>(records: Item[]): Item[] {
  const recordById = new Map(records.map((record) => [record.id, record]));
  return [...recordById.values()];
}

export function areArraysEqual<Item>(left: readonly Item[], right: readonly Item[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

/** Orders true before false. */
export function compareTrueFirst(left: boolean, right: boolean): number {
  if (left === right) return 0;
  return left ? -1 : 1;
}

/** Compares by code unit, which orders ISO dates and timestamps by time. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function getLastItem<Item>(items: [Item, ...Item[]]): Item {
  return items[items.length - 1] ?? items[0];
}

/** Returns `items` with or without `item`. */
export function setMembership<Item>(items: Item[], item: Item, isMember: boolean): Item[] {
  const otherItems = items.filter((other) => other !== item);
  return isMember ? [...otherItems, item] : otherItems;
}

export function listAdjacentPairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

/** A predicate for `filter` that removes null and undefined. */
export function isDefined<Value>(value: Value): value is NonNullable<Value> {
  return value !== null && value !== undefined;
}
