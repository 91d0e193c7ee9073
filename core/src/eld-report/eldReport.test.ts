import { describe, expect, it } from 'vitest';
import { sumBy } from '../collections';
import { roundGridTotals } from '../duty-log';
import { formatGeoLocation } from '../geo';
import { buildDutyEvent, getMinuteTimestamp } from '../testing/logBuilders';
import { buildFileInput, REPORT_CO_DRIVER, REPORT_TRUCKS } from '../testing/reportBuilders';
import { MINUTE_MS } from '../time';
import { buildEldReport } from './buildEldReport';
import { buildReportDay } from './reportDay';

const [firstTruck, secondTruck] = REPORT_TRUCKS;

function buildEventAt(minute, draft, context = {}) {
  return buildDutyEvent(
    { seq: minute, startAt: getMinuteTimestamp(minute), ...draft },
    { vehicle: firstTruck, ...context },
  );
}

function buildTestDay(fields, date = '2027-01-04') {
  return buildReportDay(buildEldReport(buildFileInput(fields)), date);
}

it('has an odometer range for each truck of a day', () => {
  const events = [
    buildEventAt(0, { odometer: 120_500 }),
    buildEventAt(60, { odometer: 120_559 }),
    buildEventAt(70, { odometer: 45_000 }, { vehicle: secondTruck }),
    buildEventAt(80, { odometer: 45_005 }, { vehicle: secondTruck }),
  ];

  expect(buildTestDay({ events }).vehicles).toMatchObject([
    { odometerRange: [120_500, 120_559] },
    { odometerRange: [45_000, 45_005] },
  ]);
});

describe('a malfunction', () => {
  const otherDriver = { driver: REPORT_CO_DRIVER };

  it('shows for the next driver of the ELD', () => {
    const vehicleEvents = [buildEventAt(0, { status: 'MALFUNCTION', faultCode: 'E' }, otherDriver)];

    expect(buildTestDay({ events: [buildEventAt(1500, {})], vehicleEvents }, '2027-01-05').faults).toEqual(['E']);
  });

  it('ends for the first driver when it is cleared under the next one', () => {
    const events = [buildEventAt(0, { status: 'MALFUNCTION', faultCode: 'E' }), buildEventAt(1500, {})];
    const vehicleEvents = [buildEventAt(60, { status: 'MALFUNCTION_CLEARED', faultCode: 'E' }, otherDriver)];

    expect(buildTestDay({ events, vehicleEvents }, '2027-01-05').faults).toEqual([]);
  });
});

it('has an exception on the day of its shift when it was claimed the day after', () => {
  const events = [
    buildEventAt(300, { status: 'D' }),
    buildEventAt(1050, { status: 'OFF' }),
    buildEventAt(1200, { status: 'ADVERSE_CONDITIONS' }),
  ];

  expect(buildTestDay({ events }).exceptionClaims).toHaveLength(1);
});

it('rounds the totals of a day so that they add up to 24 hours', () => {
  const events = [
    buildEventAt(-400, { status: 'OFF' }),
    buildEventAt(0.5, { status: 'ON' }),
    buildEventAt(10.25, { status: 'SB' }),
  ];

  const totalsMs = Object.values(roundGridTotals(buildTestDay({ events }).totalsMs));

  expect(sumBy(totalsMs, (totalMs) => Math.floor(totalMs / MINUTE_MS))).toBe(24 * 60);
});

it('states at most two digits of distance', () => {
  expect(formatGeoLocation({ lat: 39.25, lon: -114.89 })).toMatch(/^99mi /);
});
