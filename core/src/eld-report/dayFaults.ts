import { compareEvents, filterEventsWithin, type DailyLog } from '../duty-log';
import { DIAGNOSTIC, MALFUNCTION_CODES, type FaultCode } from '../eld-fields';
import type { DutyEvent } from '../schemas';
import type { EldReport } from './buildEldReport';

function isFaultStart({ status }: DutyEvent): boolean {
  return status === 'MALFUNCTION' || status === 'DIAGNOSTIC';
}

/** Lists the phones on which the driver was logged in during `day`. */
function listUsedInstallationIds(events: DutyEvent[], day: DailyLog): Set<string> {
  const previousEvent = events.findLast(({ edit, startAt }) => edit === null && Date.parse(startAt) < day.startMs);
  const isStillLoggedIn = previousEvent !== undefined && previousEvent.status !== 'LOGOUT';
  const installationIds = new Set(day.events.map(({ installationId }) => installationId));
  if (isStillLoggedIn) installationIds.add(previousEvent.installationId);
  return installationIds;
}

/** Lists the fault events of those phones up to the end of `day`, under whichever driver they were recorded. */
export function listEldFaultEvents({ driver, events, vehicleEvents }: EldReport, day: DailyLog): DutyEvent[] {
  const installationIds = listUsedInstallationIds(events, day);
  return [...events, ...vehicleEvents]
    .filter(
      ({ faultCode, installationId, startAt }) =>
        faultCode !== null && installationIds.has(installationId) && Date.parse(startAt) < day.endMs,
    )
    .filter(({ faultCode, driverId }) => faultCode !== DIAGNOSTIC.missingData || driverId === driver.id)
    .sort(compareEvents);
}

function listActiveFaultEvents(faultEvents: DutyEvent[]): DutyEvent[] {
  const latestByFault = new Map(faultEvents.map((event) => [`${event.installationId} ${event.faultCode}`, event]));
  return [...latestByFault.values()].filter(isFaultStart);
}

/** Lists the faults that are active now or, for a past day, that were active at any time of it. */
export function listDayFaults(faultEvents: DutyEvent[], day: DailyLog, nowMs: number): FaultCode[] {
  const earlierEvents = faultEvents.filter(({ startAt }) => Date.parse(startAt) < day.startMs);
  const startEvents =
    nowMs < day.endMs
      ? listActiveFaultEvents(faultEvents)
      : [...listActiveFaultEvents(earlierEvents), ...filterEventsWithin(faultEvents, day).filter(isFaultStart)];
  const knownCodes: FaultCode[] = [...MALFUNCTION_CODES, ...Object.values(DIAGNOSTIC)];
  return knownCodes.filter((code) => startEvents.some(({ faultCode }) => faultCode === code));
}
