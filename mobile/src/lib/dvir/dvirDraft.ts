import {
  attachDefects,
  DVIR_PARTS,
  dvirReportSchema,
  getFullName,
  listDefectChanges,
  toTimestamp,
  type Account,
  type Defect,
  type DutyState,
  type Dvir,
} from '@dutyline/core';
import { z } from 'zod';
import { allowEmptyText, typedOdometerSchema } from '../../utils/typedNumbers';
import { StoredValue } from '../database/storedValues';
import { selectEquipment, type ActionDependencies } from '../duty-tracking/driverActions';
import { enqueuePhotos } from '../media/photos';
import type { EnqueueDependencies } from '../records/enqueueNow';
import { enqueueRecord } from '../records/queueRows';

const { shape } = dvirReportSchema;

export const dvirFormSchema = z.object({
  vehicleId: shape.vehicleId,
  trailerNumbers: shape.trailerNumbers.unwrap(),
  type: shape.type,
  odometer: allowEmptyText(typedOdometerSchema),
  items: shape.items,
  photoKeys: shape.photoKeys.unwrap(),
  answerByDefectId: z.record(z.string(), shape.defectAnswers.unwrap().element.shape.answer),
});
export type DvirDraft = z.input<typeof dvirFormSchema>;
export type DvirFields = z.output<typeof dvirFormSchema>;

export function getStoredDraft(driverId: string): StoredValue<DvirDraft> {
  return new StoredValue(`dvirDraft.${driverId}`);
}

export function createDraft({ equipment, engine }: DutyState, type: Dvir['type'], vehicleId = ''): DvirDraft {
  return {
    type,
    vehicleId,
    trailerNumbers: equipment.trailerNumbers,
    odometer: engine.odometer?.toFixed(0) ?? '',
    items: DVIR_PARTS.map((part) => ({ part, ok: true, note: '', isUnsafe: false })),
    photoKeys: [],
    answerByDefectId: {},
  };
}

/** Stores the signed report, queues it with its photos, and selects its vehicle. `defects` are those that the form showed. */
export async function saveDvir(
  dependencies: ActionDependencies & EnqueueDependencies,
  account: Account,
  { answerByDefectId, ...fields }: DvirFields,
  defects: Defect[],
  signature: string,
): Promise<void> {
  const { user } = account;
  const dvir: Dvir = {
    ...fields,
    id: dependencies.adapters.createUuid(),
    items: fields.items.map((item) => (item.ok ? { ...item, note: '', isUnsafe: false } : item)),
    defectAnswers: defects.map(({ id, state }) => ({
      defectId: id,
      answer: state === 'open' ? (answerByDefectId[id] ?? 'still_there') : 'reviewed',
    })),
    driverId: user.id,
    driverName: getFullName(user),
    signature,
    signedAt: toTimestamp(dependencies.clock.now()),
  };

  await selectEquipment(dependencies, account, { vehicleId: dvir.vehicleId, trailerNumbers: dvir.trailerNumbers });
  await dependencies.database.runTransaction(async (transaction) => {
    await enqueueRecord(transaction, {
      kind: 'dvir',
      ownerId: user.id,
      recordId: dvir.id,
      occurredAt: dvir.signedAt,
      payload: attachDefects(dvir, listDefectChanges([], dvir)),
    });
    await enqueuePhotos(transaction, user.id, dvir.photoKeys, dvir.signedAt);
    await getStoredDraft(user.id).write(transaction, null);
  });
}
