import { buildDailyLog, listDrivingPeriods, MINUTE_MS } from '@dutyline/core';
import { convertRowToEvent } from '../../server/src/logbook/duty-log/eventQueries';

/** Builds the log of the test's first day from the phone's events. */
export async function readFirstDay(phone, driverId?: string) {
  const { events } = await phone.readLog(driverId);
  const day = buildDailyLog(events, '2027-01-08', 'America/Chicago', phone.services.clock.now());
  return { ...day, drivingMinutes: day.totalsMs.D / MINUTE_MS, periodCount: listDrivingPeriods(events).length };
}

export async function listPhoneStatuses(phone, driverId?: string) {
  return (await phone.readTimeline(driverId)).map(({ status }) => status);
}

export async function listPhoneEvents(phone, status: string) {
  return (await phone.readLog()).events.filter((event) => event.status === status);
}

export function listActiveFaults(phone) {
  return phone.services.dutyTracker.store.getState().activeFaults;
}

export async function listUnidentifiedStatuses({ database }, vehicleId: string) {
  const rows = await database
    .selectFrom('dutyEvents')
    .select(['recorded', 'recordState'])
    .where('vehicleId', '=', vehicleId)
    .where('driverId', 'is', null)
    .orderBy('startAt')
    .orderBy('seq')
    .execute();
  return rows.map((row) => convertRowToEvent(row).status);
}

export async function driveAndPark(phone, minutes: number) {
  await phone.driveAt(60, minutes);
  await phone.driveAt(0, 7);
}

export async function shutDownEngine(phone, minutes: number) {
  phone.simulation.truck.stopEngine();
  await phone.waitMinutes(minutes);
}
