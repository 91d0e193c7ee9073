import type { Readable } from 'node:stream';
import {
  addDays,
  formatGeoLocation,
  getLogDate,
  HOUR_MS,
  SECOND_MS,
  toTimeRange,
  toTimestamp,
  type LabeledValue,
  type SafetyEvent,
} from '@dutyline/core';
import { getAccessibleDriver } from '../../accounts/users/access';
import { readLogSettings } from '../../accounts/users/driverSettings';
import { getDisclosedCoordinates } from '../../equipment/assignments/privatePeriods';
import { createArchiveStream, type ArchiveFile } from '../../infrastructure/archives/createArchiveStream';
import { createCsvStream, formatCsvNumber } from '../../infrastructure/csv/writeCsv';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { UserCaller } from '../../infrastructure/http/callers';
import { readPositions } from '../../mileage/positions/readPositions';
import { listDvirs } from '../../safety/dvirs/queries';
import { getSafetyEvent } from '../../safety/safety-events/queries';
import { listInspectionFiles } from './assetFiles';
import { formatReportTime, getUnitNumber, getUserName, readAuditScope, type AuditScope } from './AuditScope';
import { listDriverFiles } from './logFiles';
import { openMediaFile } from './mediaFiles';
import { renderArchiveIndex } from './renderArchiveIndex';

/** The days before that of the incident. */
const PREVIOUS_DAY_COUNT = 8;
const ROUTE_MARGINS_MS = { before: 3 * HOUR_MS, after: HOUR_MS };

async function buildSpeedFile(
  { dependencies: { database }, company }: AuditScope,
  event: SafetyEvent,
): Promise<ArchiveFile> {
  const trace = await database
    .selectFrom('speedTraces')
    .select('samples')
    .where((where) => where.and({ companyId: company.id, eventId: event.id }))
    .executeTakeFirst();
  const rows = trace?.samples.map(({ at, speedMph }) => [
    at,
    formatCsvNumber((Date.parse(at) - Date.parse(event.at)) / SECOND_MS, 1),
    formatCsvNumber(speedMph, 1),
  ]);
  return {
    path: 'speed.csv',
    description: "The engine's speed in the minute around the event, from the driver's phone",
    content: rows ? createCsvStream([['Time (UTC)', 'Seconds from the event', 'Speed (mph)'], ...rows]) : null,
  };
}

async function buildRouteFile(
  { dependencies: { database } }: AuditScope,
  { vehicleId, at }: SafetyEvent,
): Promise<ArchiveFile> {
  const range = toTimeRange({
    startMs: Date.parse(at) - ROUTE_MARGINS_MS.before,
    endMs: Date.parse(at) + ROUTE_MARGINS_MS.after,
  });
  const rows = (await readPositions(database, vehicleId, range))
    .filter(({ isImplausible }) => !isImplausible)
    .map((position) => {
      const { lat, lon } = getDisclosedCoordinates(position);
      return [
        position.at,
        lat,
        lon,
        formatGeoLocation({ lat, lon }),
        position.speedMph,
        position.heading,
        position.isPersonal ? 'Yes' : 'No',
      ];
    });
  return {
    path: 'route.csv',
    description: 'Positions from 3 hours before the event to 1 hour after it',
    content: createCsvStream([
      ['Time (UTC)', 'Latitude', 'Longitude', 'Location', 'Speed (mph)', 'Heading', 'Rounded for personal use'],
      ...rows,
    ]),
  };
}

async function* listIncidentFiles(scope: AuditScope, event: SafetyEvent): AsyncIterable<ArchiveFile> {
  if (event.clipKey) yield await openMediaFile(scope, 'clip', event.clipKey, 'Dashcam clip');
  yield await buildSpeedFile(scope, event);
  yield await buildRouteFile(scope, event);
  const range = { startAt: toTimestamp(0), endAt: event.at };
  const { items: dvirs } = await listDvirs(scope.dependencies.database, scope.caller, {
    vehicleId: event.vehicleId,
    range,
  });
  yield* listInspectionFiles(
    scope,
    dvirs.slice(0, 1),
    { path: 'truck/last-inspection.html', description: 'The last inspection before the event' },
    true,
  );
  for (const driver of scope.drivers) yield* listDriverFiles(scope, driver);
}

/** For an event without a driver, the archive has the logs of everyone who used the truck in those days. */
export async function createIncidentArchive(
  dependencies: ServerDependencies,
  caller: UserCaller,
  eventId: string,
): Promise<Readable> {
  const { database } = dependencies;
  const event = await getSafetyEvent(database, { companyId: caller.companyId }, { id: eventId });
  const logOwner = event.driverId ? await getAccessibleDriver(database, caller, event.driverId) : caller.user;
  const lastDate = getLogDate(Date.parse(event.at), await readLogSettings(database, logOwner));
  const scope = await readAuditScope(dependencies, caller, {
    firstDate: addDays(lastDate, -PREVIOUS_DAY_COUNT),
    lastDate,
    driverIds: event.driverId ? [event.driverId] : undefined,
    vehicleIds: [event.vehicleId],
  });
  const labeledValues: LabeledValue[] = [
    ['Time', formatReportTime(scope, event.at)],
    ['Near', event.town ?? 'Unknown'],
    ['Driver', getUserName(scope, event.driverId)],
    ['Truck', getUnitNumber(scope, event.vehicleId)],
  ];
  const title = `Incident: ${scope.context.t(`safety.types.${event.type}`)}`;
  return createArchiveStream(listIncidentFiles(scope, event), (entries) =>
    renderArchiveIndex(scope, title, labeledValues, entries),
  );
}
