import { getOrCreate } from '../collections';
import { getGridRow, GRID_ROWS } from '../duty-log';
import type { StatusInterval } from '../hos';
import type { DutyStatus } from '../schemas';
import { getDurationMs, getUtcOffsetMinutes, HOUR_MS, MINUTE_MS, type Interval } from '../time';

export interface GridGeometry {
  /** One per elapsed hour, so 24 or 26 on the days when daylight saving changes. `hour` is the local clock hour. */
  hourLines: { x: number; hour: number }[];
  /** SVG path of the borders of the four rows. */
  rowLinesPath: string;
  /** SVG path of the quarter-hour ticks. */
  ticksPath: string;
  /** SVG path of the continuous duty line. */
  dutyLinePath: string;
  segments: { status: DutyStatus; x1: number; x2: number; y: number }[];
}

export function getGridX(day: Interval, width: number, atMs: number): number {
  return ((atMs - day.startMs) / getDurationMs(day)) * width;
}

export function getGridTimeMs(day: Interval, width: number, x: number): number {
  return day.startMs + Math.min(1, Math.max(0, x / width)) * getDurationMs(day);
}

// Memoized because an audit prints the same ticks on thousands of pages.
const ticksPathCache = new Map<string, string>();

function buildTicksPath(hourCount: number, width: number, rowHeight: number): string {
  const ticks = Array.from({ length: hourCount * 4 }, (_, quarterIndex) => {
    const x = ((quarterIndex / (hourCount * 4)) * width).toFixed(1);
    const length = rowHeight * (quarterIndex % 2 === 0 ? 0.3 : 0.15);
    return GRID_ROWS.map((_row, rowIndex) => `M${x} ${rowIndex * rowHeight}v${length}`).join('');
  });
  return ticks.join('');
}

/** Lays out one day on a grid of `width` by `height`. The screen and the PDF draw the same geometry. */
export function buildGridGeometry(
  day: Interval,
  entries: StatusInterval[],
  timezone: string,
  width: number,
  height: number,
): GridGeometry {
  const rowHeight = height / GRID_ROWS.length;
  const hourCount = Math.round(getDurationMs(day) / HOUR_MS);

  const hourLines = Array.from({ length: hourCount + 1 }, (_, hourIndex) => {
    const atMs = day.startMs + hourIndex * HOUR_MS;
    return {
      x: getGridX(day, width, atMs),
      hour: new Date(atMs + getUtcOffsetMinutes(atMs, timezone) * MINUTE_MS).getUTCHours(),
    };
  });
  const segments = entries.map(({ status, startMs, endMs }) => ({
    status,
    x1: getGridX(day, width, startMs),
    x2: getGridX(day, width, endMs),
    y: (GRID_ROWS.indexOf(getGridRow(status)) + 0.5) * rowHeight,
  }));

  return {
    hourLines,
    rowLinesPath: Array.from(
      { length: GRID_ROWS.length + 1 },
      (_, rowIndex) => `M0 ${rowIndex * rowHeight}H${width}`,
    ).join(''),
    ticksPath: getOrCreate(ticksPathCache, `${hourCount} ${width} ${rowHeight}`, () =>
      buildTicksPath(hourCount, width, rowHeight),
    ),
    dutyLinePath: segments.map(({ x1, x2, y }, index) => `${index === 0 ? 'M' : 'L'}${x1} ${y}H${x2}`).join(''),
    segments,
  };
}
