import { listDefectChanges, mergeById, type Defect, type Fleet } from '@dutyline/core';
import type { TFunction } from 'i18next';
import type { SqlReader } from '../database/LocalDatabase';
import { getQueueTopic, listLocalPayloads } from '../records/queueRows';

export const DEFECT_TOPICS = [getQueueTopic('documents')];

/** Reads a vehicle's defects that need an answer: the pulled ones, with every unsent report on this phone applied. */
export async function readVehicleDefects(
  reader: SqlReader,
  fleet: Pick<Fleet, 'defects'>,
  vehicleId: string | null | undefined,
): Promise<Defect[]> {
  const unsentReports = await listLocalPayloads(reader, null, 'dvir');
  return unsentReports
    .reduce((defects, dvir) => mergeById(defects, listDefectChanges(defects, dvir)), fleet.defects)
    .filter((defect) => defect.vehicleId === vehicleId && defect.review === null);
}

export function describeDefect(t: TFunction, { part, note }: Pick<Defect, 'part' | 'note'>): string {
  return `${t(`dvir.parts.${part}`)}: ${note}`;
}
