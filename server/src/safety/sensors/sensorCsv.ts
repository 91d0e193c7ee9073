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
  const remarks: { at: string; text: string }[] = [];
  if (lowest) remarks.push({ at: lowest.at, text: 'Minimum' });
  if (highest) remarks.push({ at: highest.at, text: 'Maximum' });
  for (const excursion of excursions)
    remarks.push({ at: excursion.startAt, text: `Excursion of ${formatMinutes(excursion)}` });
  for (const opening of doorOpenings)
    remarks.push({ at: opening.startAt, text: `Door opened at ${opening.startAt} for ${formatMinutes(opening)}` });
  for (const gap of gaps) {
    const endsWithPeriod = gap.endAt === endAt;
    if (endsWithPeriod) remarks.push({ at: gap.startAt, text: `Gap of ${formatMinutes(gap)} follows` });
    else remarks.push({ at: gap.endAt, text: `After a gap of ${formatMinutes(gap)}` });
  }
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
