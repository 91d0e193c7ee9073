import type { VehicleReading } from '@dutyline/core';
import type { LocalDatabase } from '../database/LocalDatabase';
import { readEventCounters } from '../duty-log/eventCounters';
import type { DutyTracker } from './DutyTracker';

/** Tells the tracker what another phone has recorded in the vehicle, so that those miles do not count as unrecorded. */
export async function shareVehicleReading(
  { database, dutyTracker }: { database: LocalDatabase; dutyTracker: DutyTracker },
  vehicleId: string,
  { installationId, startAt, odometer, engineHours }: VehicleReading,
): Promise<void> {
  if (installationId === (await readEventCounters(database)).installationId) return;
  const reading = { atMs: Date.parse(startAt), odometer: odometer ?? undefined, engineHours: engineHours ?? undefined };
  await dutyTracker.observeInput({ type: 'readingShared', vehicleId, reading });
}
