import type { ImportKind } from '@dutyline/core';
import type { Importer } from './columns/Importer';
import { driverImporter } from './fleet/driverImporter';
import { trailerImporter } from './fleet/trailerImporter';
import { truckImporter } from './fleet/truckImporter';
import { fuelImporter } from './fuel/fuelImporter';

export const IMPORTERS: Record<ImportKind, Importer> = {
  trucks: truckImporter,
  trailers: trailerImporter,
  drivers: driverImporter,
  fuel: fuelImporter,
};
