import type { Asset, DvirPart, Maintenance } from '@dutyline/core';
import { formatCsvNumber, type CsvRow } from '../../infrastructure/csv/writeCsv';

/** Converts a name such as `serviceBrakes` to "service brakes". */
function formatPart(part: DvirPart): string {
  return part.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
}

function addInterval(start: number | null, interval: number | null): CsvRow[number] {
  return start === null || interval === null ? null : formatCsvNumber(start + interval, 0);
}

/** The records of 49 CFR 396.3(b): the identification, the work done, and the nature and due date of coming work. */
export function listMaintenanceRows(
  { unitNumber, vin, description }: Asset,
  { services, records }: Maintenance,
): CsvRow[] {
  const recordRows = records.map((record) => [
    unitNumber,
    vin,
    description,
    record.date,
    record.part ? `Repair of ${formatPart(record.part)}: ${record.name}` : record.name,
    formatCsvNumber(record.odometer, 0),
    formatCsvNumber(record.engineHours, 1),
    record.performedBy,
    record.note,
    formatCsvNumber(record.cost, 2),
    record.recordedBy,
  ]);
  const serviceRows = services.map(({ name, dueDate, lastService, intervalMiles, intervalEngineHours }) => [
    unitNumber,
    vin,
    description,
    dueDate,
    name,
    addInterval(lastService.odometer, intervalMiles),
    addInterval(lastService.engineHours, intervalEngineHours),
  ]);
  return [
    ['Unit', 'VIN', 'Description', 'Date', 'Work', 'Odometer', 'Engine hours', 'Done by', 'Note', 'Cost', 'Entered by'],
    ...recordRows,
    [],
    ['Unit', 'VIN', 'Description', 'Due date', 'Scheduled work', 'Due at odometer', 'Due at engine hours'],
    ...serviceRows,
  ];
}
