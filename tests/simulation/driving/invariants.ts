import {
  buildDailyLog,
  buildTimeline,
  driverRoutes,
  findStatusAt,
  getGridRow,
  GRID_ROWS,
  isMovingStatus,
  isSpecialStatus,
  listDrivingPeriods,
  MINUTE_MS,
  parseTimeRange,
  positionRoutes,
  STOP_DEADLINE_MS,
  sumBy,
  toTimestamp,
  transferRoutes,
} from '@dutyline/core';
import { convertRowToEvent } from '../../../server/src/logbook/duty-log/eventQueries';

const GAP_FAULT_CODES = ['1', '2', 'P', 'E'];
/** The shortest distances that an odometer, and two positions, can prove. */
const MIN_MEASURED_MILES = 3;
const MIN_ESTIMATED_MILES = 7;
/** An adapter needs some seconds to find the bus. */
const SAMPLE_OFFSET_MS = 45_000;

export async function readCompanyEvents({ server, manager }) {
  const rows = await server.database
    .selectFrom('dutyEvents')
    .select(['recorded', 'recordState'])
    .where('companyId', '=', manager.user.companyId)
    .orderBy('startAt')
    .orderBy('seq')
    .execute();
  return rows.map(convertRowToEvent);
}

const filterDriverEvents = (events, driverId) => events.filter((event) => event.driverId === driverId);

function listPeriods(events) {
  return listDrivingPeriods(events).map((period) => {
    const { driverId, vehicleId } = events.find(({ drivingPeriodId }) => drivingPeriodId === period.id);
    return { ...parseTimeRange(period), driverId, vehicleId };
  });
}

function findOperatorStatus(events, { startMs, operatorId }) {
  return (
    operatorId &&
    findStatusAt(buildTimeline(filterDriverEvents(events, operatorId)), toTimestamp(startMs + SAMPLE_OFFSET_MS))?.status
  );
}

function isGapReported(events, { truck, linkGap }) {
  const isProvable =
    truck.unitModel === 'OBD-II'
      ? linkGap.hasFixes && linkGap.miles >= MIN_ESTIMATED_MILES
      : linkGap.miles >= MIN_MEASURED_MILES;
  const isReport = ({ vehicleId, faultCode, startAt }) =>
    vehicleId === truck.vehicleId &&
    GAP_FAULT_CODES.includes(faultCode) &&
    Date.parse(startAt) >= linkGap.startMs &&
    Date.parse(startAt) <= linkGap.endMs + 6 * MINUTE_MS;
  return !isProvable || events.some(isReport);
}

/** Lists the minutes of motion that are not in exactly one log: the operator's, or without a link the unidentified one. */
export function listMisplacedMinutes({ motion }, events) {
  const periods = listPeriods(events);
  return motion
    .filter((minute) => {
      const { truck, operatorId, linkGap } = minute;
      const atMs = minute.startMs + SAMPLE_OFFSET_MS;
      const ownerIds = periods
        .filter(({ vehicleId, startMs, endMs }) => vehicleId === truck.vehicleId && startMs <= atMs && atMs < endMs)
        .map(({ driverId }) => driverId);
      const status = findOperatorStatus(events, minute);
      // PC that waits for its confirmation claims no motion that another log has.
      const isClaim = status === 'D' || status === minute.confirmedStatus || ownerIds.length === 0;
      if (!ownerIds.includes(operatorId) && isMovingStatus(status) && isClaim) ownerIds.push(operatorId);

      if (ownerIds.length === 0) return !linkGap || !isGapReported(events, minute);
      return ownerIds.length > 1 || (ownerIds[0] !== operatorId && !(linkGap && ownerIds[0] === null));
    })
    .map(({ startMs }) => toTimestamp(startMs));
}

/** Lists the minutes of automatic driving that neither motion nor the stop timeout explains. */
export function listSpuriousMinutes({ motion }, events) {
  const spuriousMinutes = [];
  for (const { vehicleId, startMs, endMs } of listPeriods(events)) {
    for (let atMs = startMs; atMs < endMs; atMs += MINUTE_MS) {
      // The stop timer starts when the phone learns of the stop.
      const isExplained = motion.some(
        (minute) =>
          minute.truck.vehicleId === vehicleId &&
          minute.startMs <= atMs &&
          atMs <= minute.startMs + 2 * MINUTE_MS + STOP_DEADLINE_MS,
      );
      if (!isExplained) spuriousMinutes.push(toTimestamp(atMs));
    }
  }
  return spuriousMinutes;
}

export function listUnconfirmedSpecialMinutes({ motion }, events) {
  return motion
    .filter((minute) => {
      const status = findOperatorStatus(events, minute);
      return !minute.linkGap && isSpecialStatus(status) && status !== minute.confirmedStatus;
    })
    .map(({ startMs }) => toTimestamp(startMs));
}

/** Returns a driver's logged miles, and the bounds from the truck's miles with and without a link. */
export function measureDriverMiles({ motion, server }, events, driverId) {
  const log = filterDriverEvents(events, driverId);
  const drivenMinutes = motion.filter(
    (minute) => minute.operatorId === driverId && findOperatorStatus(events, minute) === 'D',
  );
  // Each end of a drive can lose a kilometre, and the seconds until an adapter has found the bus.
  const toleranceMiles = 1 + listDrivingPeriods(log).length + sumBy(drivenMinutes, ({ miles }) => miles) / 100;
  return {
    loggedMiles: sumBy(
      ['2027-01-08', '2027-01-09'],
      (date) => buildDailyLog(log, date, 'America/Chicago', server.clock.now()).drivenMiles,
    ),
    minMiles: sumBy(drivenMinutes, ({ miles, linkGap }) => (linkGap ? 0 : miles)) - toleranceMiles,
    maxMiles: sumBy(drivenMinutes, ({ miles }) => miles) + toleranceMiles,
  };
}

/** Reads the operator's present status from each place that shows it. */
export async function readStatusViews({ server, manager, phone, truck, accounts: [{ user }] }) {
  const timeline = await phone.readTimeline(user.id);
  const { vehicles } = await manager.send(positionRoutes.listLatest, {});
  const { driverId, status } = vehicles.find(({ vehicleId }) => vehicleId === truck.vehicleId);
  const { text } = await manager.send(transferRoutes.getOutputFile, { params: user, query: { format: 'json' } });
  const eventLines = text.split('ELD Event List:\r')[1].split('ELD Event Annotations')[0].split('\r');
  const activeStatusFields = eventLines
    .map((line) => line.split(','))
    .filter(([, recordStatus, , eventType]) => recordStatus === '1' && eventType === '1');
  return {
    phoneRows: timeline.map((event) => getGridRow(event.status)),
    serverRows: (await server.readTimeline(manager, { user })).map((event) => getGridRow(event.status)),
    fileRows: activeStatusFields.map((fields) => GRID_ROWS[Number(fields[4]) - 1]).reverse(),
    summaryStatus: (await manager.send(driverRoutes.get, { params: user })).currentStatus.status,
    mapState: { driverId, status },
  };
}
