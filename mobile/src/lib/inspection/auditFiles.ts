import { listDistinctTexts, transferRoutes, type DateRange } from '@dutyline/core';
import type { Documents } from '../../adapters/types';
import type { RequestSender } from '../../api/sendRequest';

export interface AuditSelection {
  kind: 'drivers' | 'vehicles';
  ids: string[];
}

export interface AuditFiles {
  driverIds: string[];
  /** Each has a file for its unidentified driver profile. */
  vehicleIds: string[];
  /** The selected ids without a duty status in the range. */
  emptyIds: string[];
}

/** A vehicle's records are the files of everyone who used it, and its own. */
export async function listAuditFiles(
  sendRequest: RequestSender,
  { kind, ids }: AuditSelection,
  range: DateRange,
): Promise<AuditFiles> {
  const { loggedDriverIds, vehicleUses } = await sendRequest(transferRoutes.getAuditSubjects, { query: range });
  if (kind === 'drivers')
    return { driverIds: ids, vehicleIds: [], emptyIds: ids.filter((id) => !loggedDriverIds.includes(id)) };

  const selectedUses = vehicleUses.filter(({ vehicleId }) => ids.includes(vehicleId));
  return {
    driverIds: listDistinctTexts(selectedUses.map(({ driverId }) => driverId)),
    vehicleIds: ids,
    emptyIds: ids.filter((id) => !selectedUses.some(({ vehicleId }) => vehicleId === id)),
  };
}

export async function shareOutputFiles(
  sendRequest: RequestSender,
  documents: Documents,
  { driverIds, vehicleIds }: AuditFiles,
  range: DateRange,
): Promise<void> {
  for (const id of [...driverIds, ...vehicleIds]) {
    const route = driverIds.includes(id) ? transferRoutes.getOutputFile : transferRoutes.getVehicleOutputFile;
    const { fileName, text } = await sendRequest(route, { params: { id }, query: { ...range, format: 'json' } });
    await documents.shareCsv(`${fileName}.csv`, text);
  }
}
