import {
  buildTimeline,
  DIAGNOSTIC,
  findStatusAt,
  listMissingLocations,
  MINUTE_MS,
  toTimestamp,
  type Fleet,
  type LoggedState,
} from '@dutyline/core';
import type { SqlReader } from '../database/LocalDatabase';
import { readEventCounters } from '../duty-log/eventCounters';
import { readRecentLog } from '../duty-log/readDriverLog';

/** The driver's other phone can date a status this much ahead of this phone's time. */
const MAX_CLOCK_DIFFERENCE_MS = MINUTE_MS;

/** Reads a driver's present state from their log. Resolves to undefined while the log has no status. */
export async function readLoggedState(
  reader: SqlReader,
  driverId: string,
  { vehicles }: Fleet,
  nowMs: number,
): Promise<LoggedState | undefined> {
  const { events } = await readRecentLog(reader, driverId, nowMs);
  const currentEvent = findStatusAt(buildTimeline(events), toTimestamp(nowMs + MAX_CLOCK_DIFFERENCE_MS));
  if (!currentEvent) return undefined;

  const { installationId } = await readEventCounters(reader);
  const equipmentEvent =
    events.findLast((event) => event === currentEvent || event.status === 'EQUIPMENT_CHANGE') ?? currentEvent;
  const { vehicleId, trailerNumbers, shippingDocument } = equipmentEvent;
  const vehicle = vehicles.find(({ id, deleted }) => id === vehicleId && !deleted) ?? null;
  return {
    driverId,
    status: currentEvent.status,
    startMs: Date.parse(currentEvent.startAt),
    drivingPeriodId: currentEvent.drivingPeriodId,
    isRecordedHere: currentEvent.installationId === installationId,
    equipment: { vehicle, trailerNumbers, shippingDocument },
    hasMissingDataDiagnostic:
      events.findLast(({ faultCode }) => faultCode === DIAGNOSTIC.missingData)?.status === 'DIAGNOSTIC',
    hasMissingLocations: listMissingLocations(events).length > 0,
  };
}
