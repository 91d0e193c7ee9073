import { sumBy } from '@dutyline/core';

export interface MileageEntry {
  date: string;
  /** Null for miles without GPS. */
  jurisdiction: string | null;
  miles: number;
  /** The part of `miles` that no odometer confirms. */
  estimatedMiles: number;
}

export function sumMiles(entries: MileageEntry[]): number {
  return sumBy(entries, ({ miles }) => miles);
}

/** Returns the entries that cancel `entries`. */
export function negateEntries(entries: MileageEntry[]): MileageEntry[] {
  return entries.map((entry) => ({ ...entry, miles: -entry.miles, estimatedMiles: -entry.estimatedMiles }));
}

/** Sums the entries of each day and jurisdiction. */
export function mergeEntries(entries: MileageEntry[]): MileageEntry[] {
  const totals = new Map<string, MileageEntry>();
  for (const entry of entries) {
    const key = `${entry.date} ${entry.jurisdiction}`;
    const total = totals.get(key) ?? { ...entry, miles: 0, estimatedMiles: 0 };
    total.miles += entry.miles;
    total.estimatedMiles += entry.estimatedMiles;
    totals.set(key, total);
  }
  return [...totals.values()];
}
