import { filterEventsWithin, type LogEntry } from '../duty-log';
import { isPlausibleDistance } from '../geo';
import { HOUR_MS, toTimeRange, toTimestamp } from '../time';
import { buildDriverFinding } from './buildDriverFinding';
import { listOdometerReadings } from './odometerReadings';
import type { DriverReview, FindingDraft } from './types';

const ROAD_SPEED_MPH = 30;
/** Some odometers count whole miles, so a shorter distance says nothing about the speed. */
const MIN_MEASURED_MILES = 3;

/** It is the second highest speed, because a single fix can be wrong. */
function getConfirmedSpeedMph({ yardMovePositions }: DriverReview, move: LogEntry): number {
  const { startAt, endAt } = toTimeRange(move);
  const speedsMph = yardMovePositions.filter(({ at }) => startAt <= at && at < endAt).map(({ speedMph }) => speedMph);
  const [, secondHighestMph = 0] = speedsMph.sort((left, right) => right - left);
  return secondHighestMph;
}

function getAverageSpeedMph({ events }: DriverReview, move: LogEntry): number {
  const readings = listOdometerReadings(filterEventsWithin(events, { ...move, endMs: move.endMs + 1 })).filter(
    ({ vehicleId }) => vehicleId === move.event.vehicleId,
  );
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last) return 0;
  const miles = last.odometer - first.odometer;
  const durationMs = Date.parse(last.startAt) - Date.parse(first.startAt);
  const isMeasurable = miles >= MIN_MEASURED_MILES && durationMs > 0 && isPlausibleDistance(miles, durationMs);
  return isMeasurable ? (miles * HOUR_MS) / durationMs : 0;
}

export function listYardMoveFindings(review: DriverReview): FindingDraft[] {
  return review.entries
    .filter(({ status }) => status === 'YM')
    .flatMap((move) => {
      const speedMph = Math.round(Math.max(getConfirmedSpeedMph(review, move), getAverageSpeedMph(review, move)));
      if (speedMph <= ROAD_SPEED_MPH) return [];
      return buildDriverFinding(review, move.event.startAt, move.event, {
        kind: 'yard_move',
        speedMph,
        endAt: toTimestamp(move.endMs),
      });
    });
}
