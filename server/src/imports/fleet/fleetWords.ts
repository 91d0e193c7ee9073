import { FUEL_TYPES, type Asset, type FuelType } from '@dutyline/core';
import { parseBoolean } from '../../infrastructure/table-files/cellValues';
import type { MappedRow } from '../columns/MappedRow';
import { classifyProduct } from '../fuel/fuelWords';

export function isInactiveStatus(text: string): boolean {
  return /^(inactive|deactivated|disabled|archived|deleted|retired|sold|terminated)$/i.test(text);
}

/** The column is called Status or Active. */
export function isInactiveRow(row: MappedRow): boolean {
  const text = row.getText('status');
  return isInactiveStatus(text) || parseBoolean(text) === false;
}

export function parseAssetKind(text: string): Asset['kind'] | undefined {
  if (/\b(truck|tractor|power unit|day ?cab|sleeper)\b/i.test(text)) return 'truck';
  return /\b(trailer|dry van)\b/i.test(text) ? 'trailer' : undefined;
}

export function parseFuelType(text: string): FuelType | undefined {
  const product = classifyProduct(text);
  return FUEL_TYPES.find((fuelType) => fuelType === product);
}
