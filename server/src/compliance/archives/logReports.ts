import {
  CLOCK_BY_RULE,
  describeMalfunction,
  getDriveMiles,
  getFullName,
  joinDetails,
  REPAIR_PERIOD_MS,
  splitIntoChunks,
  toTimestamp,
  translatePresetNote,
  type User,
} from '@dutyline/core';
import { sql } from 'kysely';
import { formatCsvNumber, type CsvRow } from '../../infrastructure/csv/writeCsv';
import { isWithin, matchAny } from '../../infrastructure/database/expressions';
import { convertRowToEvent } from '../../logbook/duty-log/eventQueries';
import { listMalfunctionsDuring } from '../../logbook/malfunctions/queries';
import { formatReportTime, getUnitNumber, getUserName, type AuditScope } from './AuditScope';

const DRIVERS_PER_QUERY = 10;

export async function* listViolationRows(scope: AuditScope): AsyncIterable<CsvRow> {
  yield [
    'Driver',
    'Time',
    'Rule',
    'Minutes over',
    "Driver's state",
    "Carrier's decision",
    'Decided by',
    'Decided at',
    'Note',
  ];
  for (const driver of scope.drivers) {
    const violations = await scope.dependencies.database
      .selectFrom('violations')
      .leftJoin('findings', (join) =>
        join.on('subjectId', '=', driver.id).on('kind', '=', 'violation').onRef('key', '=', 'violations.id'),
      )
      .select(['startedAt', 'rule', 'violations.state', 'evidence', 'decisions'])
      .where('violations.driverId', '=', driver.id)
      .where(isWithin('startedAt', scope))
      .orderBy('startedAt')
      .execute();
    for (const { startedAt, rule, state, evidence, decisions } of violations) {
      const decision = decisions?.at(-1);
      const overMinutes = evidence?.kind === 'violation' ? evidence.overMinutes : null;
      yield [
        getFullName(driver),
        formatReportTime(scope, startedAt),
        scope.context.t(`violations.rules.${CLOCK_BY_RULE[rule]}`),
        overMinutes,
        state,
        decision?.state,
        decision?.authorName,
        formatReportTime(scope, decision?.at),
        decision?.note,
      ];
    }
  }
}

async function readEditRows(scope: AuditScope, drivers: User[]): Promise<CsvRow[]> {
  const { t } = scope.context;
  const driverIds = drivers.map(({ id }) => id);
  const driverEvents = scope.dependencies.database
    .selectFrom('dutyEvents')
    .where('driverId', '=', matchAny(driverIds))
    .orderBy(sql`array_position(${driverIds}::uuid[], driver_id)`)
    .orderBy('startAt');
  const rows = await driverEvents
    .select(['recorded', 'recordState'])
    .where(isWithin('startAt', scope))
    .where(sql<boolean>`(recorded ->> 'edit' IS NOT NULL OR status = 'LOAD_CORRECTION')`)
    .execute();
  const events = rows.map(convertRowToEvent);
  const replacedEvents = await driverEvents
    .select(['id', 'status', 'startAt'])
    .where('id', '=', matchAny(events.flatMap(({ edit }) => edit?.replacedEventIds ?? [])))
    .execute();

  return events.map(
    ({ driverId, startAt, status, recordState, recordedAt, edit, note, trailerNumbers, shippingDocument }) => {
      const driverName = getUserName(scope, driverId);
      const replacedTexts = replacedEvents
        .filter(({ id }) => edit?.replacedEventIds.includes(id))
        .map((event) => `${t(`officer.events.${event.status}`)} ${formatReportTime(scope, event.startAt)}`);
      return [
        driverName,
        formatReportTime(scope, startAt),
        joinDetails(t(`officer.events.${status}`), !edit && joinDetails(trailerNumbers, shippingDocument)),
        replacedTexts.join('; '),
        recordState,
        edit?.authorName ?? driverName,
        formatReportTime(scope, recordedAt),
        translatePresetNote(edit?.annotation ?? note),
      ];
    },
  );
}

export async function* listEditRows(scope: AuditScope): AsyncIterable<CsvRow> {
  yield ['Driver', 'Time in the log', 'Entry', 'Replaces', 'State', 'Made by', 'Made at', 'Reason'];
  for (const drivers of splitIntoChunks(scope.drivers, DRIVERS_PER_QUERY)) yield* await readEditRows(scope, drivers);
}

export async function* listUnassignedRows(scope: AuditScope): AsyncIterable<CsvRow> {
  yield ['Truck', 'Start', 'End', 'Miles', 'State', 'Driver', 'Note'];
  for (const { id, unitNumber } of scope.vehicles) {
    const drives = await scope.dependencies.database
      .selectFrom('unassignedDrives')
      .selectAll()
      .where('vehicleId', '=', id)
      .where('endAt', '>', scope.startAt)
      .where('startAt', '<', scope.endAt)
      .orderBy('startAt')
      .execute();
    for (const drive of drives) {
      yield [
        unitNumber,
        formatReportTime(scope, drive.startAt),
        formatReportTime(scope, drive.endAt),
        formatCsvNumber(getDriveMiles(drive), 1),
        scope.context.t(`unassigned.states.${drive.state}`),
        getUserName(scope, drive.driverId),
        translatePresetNote(drive.annotation),
      ];
    }
  }
}

export async function* listMalfunctionRows(scope: AuditScope): AsyncIterable<CsvRow> {
  const includedIds = new Set<string | null>([...scope.drivers, ...scope.vehicles].map(({ id }) => id));
  yield ['Driver', 'Truck', 'Code', 'Malfunction', 'Start', 'Repair due', 'Cleared'];
  for (const { driverId, vehicleId, faultCode, startAt, clearedAt } of await listMalfunctionsDuring(
    scope.dependencies.database,
    scope.company.id,
    scope,
  )) {
    if (!includedIds.has(driverId) && !includedIds.has(vehicleId)) continue;
    const times = [startAt, toTimestamp(Date.parse(startAt) + REPAIR_PERIOD_MS), clearedAt];
    yield [
      getUserName(scope, driverId),
      getUnitNumber(scope, vehicleId),
      faultCode,
      describeMalfunction(scope.context.t, faultCode),
      ...times.map((time) => formatReportTime(scope, time)),
    ];
  }
}
