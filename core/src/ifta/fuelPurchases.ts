import { findNearestTown, type Coordinates } from '../geo';
import type { ReceiptFields } from '../schemas';

export const LITRES_PER_GALLON = 3.785411784;
/** Wide enough for every fuel, in US or Canadian dollars. */
export const PLAUSIBLE_PRICE_PER_GALLON = { min: 1.5, max: 12 };
/** About 10 miles. */
const BORDER_MARGIN_DEGREES = 0.15;

export function convertLitresToGallons(litres: number): number {
  return Number((litres / LITRES_PER_GALLON).toFixed(3));
}

export function hasImplausiblePrice({ gallons, amount }: Pick<ReceiptFields, 'gallons' | 'amount'>): boolean {
  const price = amount / gallons;
  return price < PLAUSIBLE_PRICE_PER_GALLON.min || price > PLAUSIBLE_PRICE_PER_GALLON.max;
}

/** Returns the state or province of a position by its surrounding towns, or undefined near a border. */
export function inferJurisdiction({ lat, lon }: Coordinates): string | undefined {
  const offsets = [-BORDER_MARGIN_DEGREES, 0, BORDER_MARGIN_DEGREES];
  const points = offsets.flatMap((north) => offsets.map((east) => ({ lat: lat + north, lon: lon + east })));
  const [code, ...otherCodes] = new Set(points.map((point) => findNearestTown(point).jurisdiction));
  return otherCodes.length === 0 ? code : undefined;
}
