import { findTrailer, splitTrailerNumbers, type Combination } from '../equipment';
import type { Company, DvirHeader, Fleet } from '../schemas';

/** Copies the present names and numbers. A trailer that is not in the fleet gets an id from `createId`. */
export function buildDvirHeader(
  company: Company,
  { vehicles, trailers }: Pick<Fleet, 'vehicles' | 'trailers'>,
  { vehicleId, trailerNumbers }: Combination,
  createId: () => string,
): DvirHeader {
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  return {
    carrierName: company.name,
    dotNumber: company.dotNumber,
    unitNumber: vehicle?.unitNumber ?? '',
    vin: vehicle?.vin ?? '',
    trailers: splitTrailerNumbers(trailerNumbers).map((unitNumber) => {
      const trailer = findTrailer(trailers, unitNumber);
      return { id: trailer?.id ?? createId(), unitNumber, vin: trailer?.vin ?? '' };
    }),
  };
}
