import {
  evaluateLog,
  isStatusAllowed,
  RefusalError,
  toTimestamp,
  type Equipment,
  type Snapshot,
  type StatusSelection,
} from '@dutyline/core';
import type { AppAdapters } from '../../adapters/types';
import type { AppClock } from '../AppClock';
import type { LocalDatabase } from '../database/LocalDatabase';
import { StoredValue } from '../database/storedValues';
import { readRecentEvents } from '../duty-log/readDriverLog';
import { recordEvent } from '../duty-log/recordEvent';

export const NO_EQUIPMENT: Equipment = { vehicleId: null, trailerNumbers: '', shippingDocument: '' };

export function getStoredEquipment(driverId: string): StoredValue<Equipment> {
  return new StoredValue(`equipment.${driverId}`);
}

/** Records duty events outside React. */
export class DutyTracker {
  constructor(private readonly services: { adapters: AppAdapters; database: LocalDatabase; clock: AppClock }) {}

  selectEquipment(driverId: string, equipment: Equipment): Promise<void> {
    return this.services.database.runTransaction((transaction) =>
      getStoredEquipment(driverId).write(transaction, equipment),
    );
  }

  async selectStatus({ user, company, vehicles }: Snapshot, selection: StatusSelection): Promise<void> {
    const { adapters, database, clock } = this.services;
    if (!isStatusAllowed(selection.status, company, user))
      throw new RefusalError('status_not_allowed', `status ${selection.status} is turned off for this driver`);
    await database.runTransaction(async (transaction) => {
      const nowMs = clock.now();
      const { vehicleId, ...load } = (await getStoredEquipment(user.id).read(transaction)) ?? NO_EQUIPMENT;
      const { currentEvent } = evaluateLog(await readRecentEvents(transaction, user.id, nowMs), company, nowMs);
      await recordEvent(
        transaction,
        clock,
        {
          ...selection,
          ...load,
          coordinates: selection.coordinates ?? undefined,
          id: adapters.createUuid(),
          origin: 'driver',
          startAt: toTimestamp(nowMs),
        },
        {
          ownerId: user.id,
          driver: user,
          vehicle: vehicles.find(({ id }) => id === vehicleId) ?? null,
          timezone: company.timezone,
          previousStatus: currentEvent?.status,
        },
      );
    });
  }
}
