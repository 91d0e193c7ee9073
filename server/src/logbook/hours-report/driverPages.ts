import type { DriverWithSettings } from '../../accounts/users/driverSettings';
import type { Page } from '../../infrastructure/database/pagination';

const DRIVER_DAYS_PER_PAGE = 1000;

/** Reads a page of a report by driver and day. `offset` counts drivers, so that no driver's days are on two pages. */
export async function readDriverPage<Item>(
  drivers: DriverWithSettings[],
  offset: number,
  listItems: (driver: DriverWithSettings) => Promise<Item[]>,
): Promise<Page<Item>> {
  const items: Item[] = [];
  for (const [index, driver] of drivers.slice(offset).entries()) {
    if (items.length >= DRIVER_DAYS_PER_PAGE) return { items, nextOffset: offset + index };
    items.push(...(await listItems(driver)));
  }
  return { items, nextOffset: null };
}
