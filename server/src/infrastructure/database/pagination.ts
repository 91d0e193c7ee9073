import { PAGE_SIZE } from '@dutyline/core';
import type { SelectQueryBuilder } from 'kysely';

export interface Page<Item> {
  items: Item[];
  nextOffset: number | null;
}

/** Reads one page of the ordered `query`. */
export async function readPage<Tables, Name extends keyof Tables, Item>(
  query: SelectQueryBuilder<Tables, Name, Item>,
  offset: number,
): Promise<Page<Item>> {
  const rows = await query
    .offset(offset)
    .limit(PAGE_SIZE + 1)
    .execute();
  return { items: rows.slice(0, PAGE_SIZE), nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null };
}

export function slicePage<Item>(items: Item[], offset: number, pageSize = PAGE_SIZE): Page<Item> {
  const endIndex = offset + pageSize;
  return { items: items.slice(offset, endIndex), nextOffset: items.length > endIndex ? endIndex : null };
}
