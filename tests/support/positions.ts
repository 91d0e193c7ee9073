import { positionRoutes, receiptRoutes } from '@dutyline/core';

const MILES_PER_DEGREE = 69.093;
export const ILLINOIS = { lat: 39, lon: -89 };
export const INDIANA = { lat: 39, lon: -86.3 };

/** Builds one position a minute at 60 mph, up and down 100 miles of the meridian north of `start`. */
export function buildDrive(vehicleId, start, miles, { startAt = '2026-08-03T12:00:00Z', odometer = 1000 } = {}) {
  return Array.from({ length: miles + 1 }, (_, mile) => ({
    vehicleId,
    at: new Date(Date.parse(startAt) + mile * 60_000).toISOString(),
    lat: start.lat + (100 - Math.abs((mile % 200) - 100)) / MILES_PER_DEGREE,
    lon: start.lon,
    speedMph: 60,
    heading: 0,
    odometer: odometer === null ? undefined : odometer + mile,
  }));
}

export function postPositions(caller, positions) {
  return caller.send(positionRoutes.upload, { body: { positions } });
}

export function postReceipt(caller, vehicleId, fields = {}) {
  return caller.send(receiptRoutes.save, {
    body: {
      id: crypto.randomUUID(),
      vehicleId,
      date: '2026-08-03',
      jurisdiction: 'IL',
      gallons: 200,
      amount: 760,
      ...fields,
    },
  });
}

/** 600 miles in Illinois, 400 in Indiana, and 200 gallons bought in Illinois, in 2026-Q3. */
export async function postTwoStateQuarter(caller, vehicleId) {
  await postPositions(caller, [
    ...buildDrive(vehicleId, ILLINOIS, 600),
    ...buildDrive(vehicleId, INDIANA, 400, { startAt: '2026-08-05T12:00:00Z', odometer: 1600 }),
  ]);
  return postReceipt(caller, vehicleId);
}
