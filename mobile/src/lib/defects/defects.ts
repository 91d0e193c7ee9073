import {
  filterCombinationDefects,
  listDefectChanges,
  listDefectNotes,
  mergeById,
  type Combination,
  type Defect,
  type Fleet,
} from '@dutyline/core';
import type { TFunction } from 'i18next';
import type { SqlReader } from '../database/LocalDatabase';
import { getQueueTopic, listLocalPayloads } from '../records/queueRows';

export const DEFECT_TOPICS = [getQueueTopic('documents')];

/** Reads the defects that need an answer: the pulled ones, with every unsent report on this phone applied. */
export async function readCombinationDefects(
  reader: SqlReader,
  fleet: Pick<Fleet, 'defects' | 'trailers'>,
  combination: Combination,
): Promise<Defect[]> {
  let { defects } = fleet;
  for (const dvir of await listLocalPayloads(reader, null, 'dvir'))
    defects = mergeById(defects, listDefectChanges(defects, dvir));
  return filterCombinationDefects(defects, fleet.trailers, combination).filter(({ review }) => review === null);
}

export function describeDefect(t: TFunction, defect: Defect): string {
  return `${t(`dvir.parts.${defect.part}`)}: ${listDefectNotes(defect).join('; ')}`;
}

export function describeUnsafeAsset(t: TFunction, { trailerNumber }: Pick<Defect, 'trailerNumber'>): string {
  return trailerNumber === null ? t('dvir.unsafeTruck') : t('dvir.unsafeTrailer', { trailerNumber });
}
