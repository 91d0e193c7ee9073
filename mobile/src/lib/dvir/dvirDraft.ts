import {
  attachDefects,
  buildDvirHeader,
  DVIR_PARTS,
  dvirItemSchema,
  dvirReportSchema,
  getFullName,
  getItemTrailerNumber,
  listDefectChanges,
  removeInputLimits,
  splitTrailerNumbers,
  toTimestamp,
  type Account,
  type Defect,
  type DutyState,
  type Dvir,
} from '@dutyline/core';
import { z } from 'zod';
import { allowEmptyText, typedOdometerSchema } from '../../utils/typedNumbers';
import { StoredValue } from '../database/storedValues';
import { changeEquipment, type ActionDependencies } from '../duty-tracking/driverActions';
import { enqueuePhotos } from '../media/photos';
import type { EnqueueDependencies } from '../records/enqueueNow';
import { enqueueRecord } from '../records/queueRows';

const { shape } = dvirReportSchema;
const answerShape = shape.defectAnswers.unwrap().element.shape;

/** A part that is set back to OK keeps what was typed for it, but those hidden values do not count. */
const draftItemsSchema = z
  .array(removeInputLimits(dvirItemSchema))
  .transform((items): z.input<typeof shape.items> =>
    items.map((item) => (item.ok ? { part: item.part, ok: true } : item)),
  )
  .pipe(z.array(dvirItemSchema));

export const dvirFormSchema = z
  .object({
    vehicleId: shape.vehicleId,
    trailerNumbers: shape.trailerNumbers.unwrap(),
    type: shape.type,
    odometer: allowEmptyText(typedOdometerSchema),
    items: draftItemsSchema,
    photoKeys: shape.photoKeys.unwrap(),
    answerByDefectId: z.record(z.string(), answerShape.answer),
    repairerByDefectId: z.record(z.string(), answerShape.repairedBy).default({}),
  })
  .superRefine(({ items, trailerNumbers }, context) => {
    const numbers = splitTrailerNumbers(trailerNumbers);
    for (const [index, item] of items.entries()) {
      const trailerNumber = getItemTrailerNumber(item, numbers);
      const path = ['items', index, 'trailerNumber'];
      const isRepeated = items
        .slice(0, index)
        .some((other) => other.part === item.part && getItemTrailerNumber(other, numbers) === trailerNumber);
      if (trailerNumber !== null && !numbers.includes(trailerNumber))
        context.addIssue({ code: 'custom', path, message: 'required' });
      else if (isRepeated) context.addIssue({ code: 'custom', path, message: 'defect_repeated' });
    }
  });
export type DvirDraft = z.input<typeof dvirFormSchema>;
export type DvirFields = z.output<typeof dvirFormSchema>;

export function getStoredDraft(driverId: string): StoredValue<DvirDraft> {
  return new StoredValue(`dvirDraft.${driverId}`);
}

/** The phone knows the odometer only of the selected truck. */
export function formatKnownOdometer({ equipment, engine }: DutyState, vehicleId: string): string {
  return vehicleId === equipment.vehicle?.id ? (engine.odometer?.toFixed(0) ?? '') : '';
}

export function createDraft(state: DutyState, type: Dvir['type'], vehicleId = ''): DvirDraft {
  return {
    type,
    vehicleId,
    trailerNumbers: state.equipment.trailerNumbers,
    odometer: formatKnownOdometer(state, vehicleId),
    items: DVIR_PARTS.map((part) => ({ part, ok: true, note: '', isUnsafe: false })),
    photoKeys: [],
    answerByDefectId: {},
  };
}

/** "Still there" also holds for a defect that a manager has signed off meanwhile. */
function buildAnswer(
  { id, state }: Defect,
  { answerByDefectId, repairerByDefectId }: DvirFields,
): Dvir['defectAnswers'][number] {
  const chosenAnswer = answerByDefectId[id];
  if (state !== 'open') return { defectId: id, answer: chosenAnswer === 'still_there' ? chosenAnswer : 'reviewed' };
  const repairedBy = chosenAnswer === 'repaired' ? repairerByDefectId[id] : undefined;
  return { defectId: id, answer: chosenAnswer ?? 'still_there', repairedBy };
}

/**
 * Stores the signed report and queues it with its photos. `defects` are those that the form showed. Its truck and
 * trailers become the driver's, unless another truck is selected.
 */
export async function saveDvir(
  dependencies: ActionDependencies & EnqueueDependencies,
  account: Account,
  fields: DvirFields,
  defects: Defect[],
  signature: string,
): Promise<void> {
  const { adapters, companyCache, dutyTracker } = dependencies;
  const { user, company } = account;
  const { vehicleId, trailerNumbers, type, odometer, items, photoKeys } = fields;
  const dvir: Dvir = {
    id: adapters.createUuid(),
    vehicleId,
    trailerNumbers,
    type,
    odometer,
    items,
    photoKeys,
    header: buildDvirHeader(company, companyCache.getFleet(user.id), fields, adapters.createUuid),
    defectAnswers: defects.map((defect) => buildAnswer(defect, fields)),
    driverId: user.id,
    driverName: getFullName(user),
    signature,
    signedAt: toTimestamp(dependencies.clock.now()),
  };
  const selectedVehicle = dutyTracker.getState().equipment.vehicle;
  if (!selectedVehicle || selectedVehicle.id === vehicleId)
    await changeEquipment(dependencies, account, { vehicleId, trailerNumbers });
  await dependencies.database.runTransaction(async (transaction) => {
    await enqueueRecord(transaction, {
      kind: 'dvir',
      ownerId: user.id,
      recordId: dvir.id,
      occurredAt: dvir.signedAt,
      payload: attachDefects(dvir, listDefectChanges(defects, dvir)),
    });
    await enqueuePhotos(transaction, user.id, dvir.photoKeys, dvir.signedAt);
    await getStoredDraft(user.id).write(transaction, null);
  });
}
