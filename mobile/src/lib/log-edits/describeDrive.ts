import {
  getCoordinates,
  getDriveMiles,
  getDurationMs,
  isDefined,
  joinDetails,
  parseTimeRange,
  type Drive,
  type Formatter,
} from '@dutyline/core';

export function describeDrive(formatter: Formatter, drive: Drive): string {
  const locations = [drive.points[0], drive.points.at(-1)]
    .map((point) => point && getCoordinates(point))
    .filter(isDefined)
    .map((coordinates) => formatter.formatCoordinates(coordinates));
  const summary = joinDetails(
    formatter.formatDateTime(drive.startAt),
    formatter.formatDuration(getDurationMs(parseTimeRange(drive))),
    formatter.formatMiles(getDriveMiles(drive)),
  );
  return `${summary}\n${[...new Set(locations)].join(' → ')}`.trim();
}
