import {
  compareText,
  getDurationMs,
  MINUTE_MS,
  parseTimeRange,
  SENSOR_UNITS,
  toTimestamp,
  type SensorKind,
  type SensorRecord,
  type TimeRange,
} from '@dutyline/core';
import type { CsvRow } from '../../infrastructure/csv/writeCsv';
import type { Database } from '../../infrastructure/database/connection';
import { readReadingParts } from './readSensorRecord';

function formatMinutes(range: TimeRange): string {
  return `${Math.round(getDurationMs(parseTimeRange(range)) / MINUTE_MS)} min`;
}

/** Lists the record's findings, each with the time of the first reading that can carry it. */
function listRemarks({
  lowest,
  highest,
  excursions,
  doorOpenings,
  gaps,
  endAt,
}: SensorRecord): { at: string; text: string }[] {
  const remarks = [
    ...(lowest ? [{ at: lowest.at, text: 'Minimum' }] : []),
    ...(highest ? [{ at: highest.at, text: 'Maximum' }] : []),
    ...excursions.map((excursion) => ({ at: excursion.startAt, text: `Excursion of ${formatMinutes(excursion)}` })),
    ...doorOpenings.map((opening) => ({
      at: opening.startAt,
      text: `Door opened at ${opening.startAt} for ${formatMinutes(opening)}`,
    })),
    ...gaps.map((gap) =>
      gap.endAt === endAt
        ? { at: gap.startAt, text: `Gap of ${formatMinutes(gap)} follows` }
        : { at: gap.endAt, text: `After a gap of ${formatMinutes(gap)}` },
    ),
  ];
  return remarks.sort((left, right) => compareText(left.at, right.at));
}

/** Lists every reading of the record's period. The findings are remarks, so that the file is one table. */
export async function* listReadingRows(
  database: Database,
  deviceId: string,
  kind: SensorKind,
  record: SensorRecord,
): AsyncIterable<CsvRow> {
  yield ['Time (UTC)', kind === 'door' ? 'Open' : `Value (${SENSOR_UNITS[kind]})`, 'Limit exceeded', 'Remarks'];
  const remarks = listRemarks(record);
  for await (const readings of readReadingParts(database, deviceId, kind, record)) {
    for (const { atMs, value, threshold } of readings) {
      const at = toTimestamp(atMs);
      const laterIndex = remarks.findIndex((remark) => remark.at > at);
      const dueRemarks = remarks.splice(0, laterIndex < 0 ? remarks.length : laterIndex);
      const limit = threshold === null ? null : { digits: String(threshold) };
      yield [at, { digits: String(value) }, limit, dueRemarks.map(({ text }) => text).join('; ')];
    }
  }
}
