import { buildOutputFile, logImportRoutes, tableImportRoutes } from '@dutyline/core';
import { buildFileInput, REPORT_TRUCKS } from '../../core/src/testing/reportBuilders';
import { buildDriverEvent } from './eventUploads';
import { TEST_START_AT } from './testClock';

export function encodeFile(content: string | Buffer) {
  return Buffer.from(content).toString('base64');
}

export function previewTable(manager, kind: string, content, options = {}) {
  return manager.send(tableImportRoutes.preview, { body: { kind, base64: encodeFile(content), options } });
}

export function importTable(manager, kind: string, content, options = {}) {
  return manager.send(tableImportRoutes.create, {
    body: { id: crypto.randomUUID(), kind, base64: encodeFile(content), options },
  });
}

/** Builds the file of ELD OTHER1. Each date has 1 hour on duty from 06:00 Central Time, then 8 hours and 480 miles of driving. */
export function buildForeignFile(
  driver,
  dates = ['2027-01-05', '2027-01-06', '2027-01-07'],
  createdAt = TEST_START_AT,
) {
  const events = dates.flatMap((date) =>
    [
      ['ON', '06', 0],
      ['D', '07', 0],
      ['OFF', '15', 480],
    ].map(([status, hour, accumulatedMiles]) =>
      buildDriverEvent(
        driver,
        { status, accumulatedMiles, startAt: new Date(`${date}T${hour}:00-06:00`).toISOString() },
        { vehicle: REPORT_TRUCKS[1] },
      ),
    ),
  );
  const input = buildFileInput({
    driver: driver.user,
    events,
    firstDate: dates[0],
    lastDate: dates.at(-1),
    nowMs: Date.parse(createdAt),
    registration: { registrationId: 'ZZ01', identifier: 'OTHER1' },
  });
  return buildOutputFile(input).text;
}

export function importLog(caller, driver, text = buildForeignFile(driver), id = crypto.randomUUID()) {
  return caller.send(logImportRoutes.create, { params: driver.user, body: { id, text } });
}
