import { isDefined } from '../collections';
import { TRAILER_SEPARATOR_PATTERN, type Asset, type Equipment, type Fleet, type Trailer } from '../schemas';
import { listDistinctTexts } from '../text';

/** A truck and the trailers behind it. */
export type Combination = Pick<Equipment, 'vehicleId' | 'trailerNumbers'>;

export function splitTrailerNumbers(trailerNumbers: string): string[] {
  return listDistinctTexts(trailerNumbers.toUpperCase().split(TRAILER_SEPARATOR_PATTERN));
}

export function findTrailer(trailers: Trailer[], trailerNumber: string): Trailer | undefined {
  return trailers.find(({ unitNumber, deleted }) => unitNumber === trailerNumber && !deleted);
}

/** Includes the archived ones. */
export function listAssets({ vehicles, trailers }: Pick<Fleet, 'vehicles' | 'trailers'>): Asset[] {
  return [
    ...vehicles.map((vehicle): Asset => ({ ...vehicle, kind: 'truck' })),
    ...trailers.map((trailer): Asset => ({ ...trailer, kind: 'trailer' })),
  ];
}

/** Lists the ids of the truck and of those trailers that are in the fleet. */
export function listAssetIds(trailers: Trailer[], { vehicleId, trailerNumbers }: Combination): string[] {
  const trailerIds = splitTrailerNumbers(trailerNumbers)
    .map((number) => findTrailer(trailers, number)?.id)
    .filter(isDefined);
  return vehicleId ? [vehicleId, ...trailerIds] : trailerIds;
}

/** Finds the archived asset that has `vin`, unless one in use has it too. */
export function findArchivedAsset<Item extends Pick<Asset, 'vin' | 'deleted'>>(
  assets: Item[],
  vin: string,
): Item | undefined {
  const matches = assets.filter((asset) => vin !== '' && asset.vin === vin);
  return matches.every(({ deleted }) => deleted) ? matches[0] : undefined;
}
