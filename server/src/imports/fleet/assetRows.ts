import type { Asset, SkippedRow, TrailerFields } from '@dutyline/core';
import type { z } from 'zod';
import { cleanIdentifier, parseUnitNumber, truncateText } from '../../infrastructure/table-files/cellValues';
import type { MappedRow } from '../columns/MappedRow';
import { isInactiveRow, parseAssetKind } from './fleetWords';

const REASON_BY_FIELD = { unitNumber: 'invalid_unit_number', vin: 'invalid_vin', plate: 'invalid_plate' } as const;
const MAX_DESCRIPTION_LENGTH = 80;
/** Punctuation alone, or what a spreadsheet shows for an error or a long number. */
const NO_NUMBER_PATTERN = /^\W*$|^#(N\/A|.*[!?])$|\dE\+\d/i;

/** The headers that lists of trucks and of trailers share. */
export const ASSET_HEADERS = {
  vin: ['vin', 'vehicleidentification', 'vehiclevin', 'vinserial'],
  plate: ['plate', 'licenseplate', 'licenceplate', 'licplate', 'tag', 'license', 'licence'],
  description: ['year', 'modelyear', 'make', 'model', 'makemodel', 'tiresize', 'description'],
  assetType: ['assettype', 'unittype', 'vehicletype', 'equipmenttype', 'type'],
  status: ['status', 'active'],
};
export const UNIT_HEADERS = ['unit', 'unitid', 'number', 'asset', 'assetname', 'equipment', 'name', 'assetid'];

/** Reads the fields that trucks and trailers share. */
export function readAssetFields(
  row: MappedRow,
  kind: Asset['kind'],
  schema: z.ZodType<TrailerFields>,
): TrailerFields | SkippedRow {
  const statedKind = parseAssetKind(row.getText('assetType'));
  if (statedKind && statedKind !== kind) return row.buildSkip('other_kind');
  if (isInactiveRow(row)) return row.buildSkip('inactive');
  if (NO_NUMBER_PATTERN.test(row.getText('unitNumber'))) return row.buildSkip('invalid_unit_number', 'unitNumber');

  const result = schema.safeParse({
    unitNumber: parseUnitNumber(row.getText('unitNumber')),
    vin: cleanIdentifier(row.getText('vin')),
    plate: cleanIdentifier(row.getText('plate')),
    description: truncateText(row.getText('description'), MAX_DESCRIPTION_LENGTH),
  });
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path[0] as keyof typeof REASON_BY_FIELD;
  return row.buildSkip(REASON_BY_FIELD[field], field);
}
