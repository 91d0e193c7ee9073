import { describe, expect, it } from 'vitest';
import { evaluateLog } from '../duty-log';
import {
  buildChangeAt,
  buildDutyEvent,
  buildLogSettings,
  getMinuteTimestamp,
  TEST_COMPANY,
  TEST_DRIVER,
} from '../testing/logBuilders';
import { listDriverFindings } from './driverFindings';

const TRUCK = { id: 'truck', unitNumber: '204', vin: '' };
const MARION = { lat: 37.73, lon: -88.95 };
const DAY = 1440;

/** Checks statuses given as [minutes from Monday 06:00, status, fields], at `nowMinute`. */
function findKind(kind, statuses, nowMinute, { company = {}, driver = {}, syncMinute = nowMinute, ...records } = {}) {
  const events = statuses.map(([minute, status, fields], seq) =>
    buildDutyEvent(
      {
        status,
        seq,
        startAt: getMinuteTimestamp(minute),
        trailerNumbers: 'TR1',
        shippingDocument: 'BOL 1',
        coordinates: MARION,
        ...fields,
      },
      { vehicle: TRUCK },
    ),
  );
  const settings = buildLogSettings(driver, company);
  const nowMs = Date.parse(getMinuteTimestamp(nowMinute));
  const findings = listDriverFindings({
    driver: { ...TEST_DRIVER, active: true, lastSyncedAt: getMinuteTimestamp(syncMinute), ...driver },
    company: { ...TEST_COMPANY, requiredInspections: 'none', maxPersonalMiles: 50, ...company },
    settings,
    events,
    nowMs,
    firstDate: '2027-01-01',
    hosEvents: events,
    violations: evaluateLog(events, settings, nowMs).violations.map((violation) => ({
      ...violation,
      id: violation.rule,
      state: 'open',
    })),
    inspections: [],
    yardMovePositions: [],
    documents: [],
    completeUntilMs: Date.parse(getMinuteTimestamp(syncMinute)),
    ...records,
  });
  return findings.filter(({ evidence }) => evidence.kind === kind).map(({ date, evidence }) => ({ date, ...evidence }));
}

const WORK_DAY = [
  [0, 'ON'],
  [30, 'D'],
  [300, 'OFF'],
];

describe('violation', () => {
  it('adds up the driving over the limit across a stop', () => {
    const statuses = [
      [0, 'ON'],
      [830, 'D'],
      [860, 'ON'],
      [900, 'D'],
      [915, 'OFF'],
    ];

    expect(findKind('violation', statuses, 1000)).toMatchObject([{ rule: 'window14', overMinutes: 35 }]);
  });

  it("leaves out the next shift's driving", () => {
    const statuses = [
      [0, 'ON'],
      [830, 'D'],
      [860, 'OFF'],
      [1500, 'D'],
      [1600, 'OFF'],
    ];

    expect(findKind('violation', statuses, 1700)).toMatchObject([{ overMinutes: 20 }]);
  });
});

describe('uncertified_log', () => {
  it('is found 24 hours after the day', () => {
    expect(findKind('uncertified_log', WORK_DAY, 42 * 60)).toMatchObject([{ date: '2027-01-04' }]);
  });

  it('leaves the first 24 hours to the driver', () => {
    expect(findKind('uncertified_log', WORK_DAY, 42 * 60 - 1)).toEqual([]);
  });

  it('does not count the days of a vacation in progress', () => {
    expect(findKind('uncertified_log', WORK_DAY, 10 * DAY)).toHaveLength(1);
  });

  it('does not apply to an exempt driver', () => {
    expect(findKind('uncertified_log', WORK_DAY, 3 * DAY, { driver: { exemptFlag: true } })).toEqual([]);
  });

  it('does not apply to a short-haul day', () => {
    expect(
      findKind('uncertified_log', WORK_DAY, 3 * DAY, {
        driver: { shortHaul: { location: MARION, radiusAirMiles: 150 } },
      }),
    ).toEqual([]);
  });
});

describe('missing_field', () => {
  const bobtailDay = WORK_DAY.map(([minute, status]) => [minute, status, { trailerNumbers: '' }]);

  it('names the trailer of a completed day with driving', () => {
    expect(findKind('missing_field', bobtailDay, DAY)).toMatchObject([{ fields: ['trailers'] }]);
  });

  it('waits for the end of the day', () => {
    expect(findKind('missing_field', bobtailDay, 600)).toEqual([]);
  });

  it("accepts the driver's statement that there was none", () => {
    expect(
      findKind(
        'missing_field',
        [...bobtailDay, [600, 'LOAD_CORRECTION', { trailerNumbers: '', note: 'Bobtail' }]],
        DAY,
      ),
    ).toEqual([]);
  });

  it('names the location of an automatic status', () => {
    const statuses = [
      [0, 'D', { origin: 'auto', coordinates: undefined, manualLocation: '' }],
      [60, 'OFF'],
    ];

    expect(findKind('missing_field', statuses, DAY)).toMatchObject([{ fields: ['location'] }]);
  });
});

describe('device_offline', () => {
  it('is found after 3 hours on duty without a sync', () => {
    expect(findKind('device_offline', [[0, 'ON']], 180, { syncMinute: 0 })).toHaveLength(1);
  });

  it('allows a shorter loss of signal', () => {
    expect(findKind('device_offline', [[0, 'ON']], 179, { syncMinute: 0 })).toEqual([]);
  });

  it('allows a resting driver to turn the phone off', () => {
    expect(findKind('device_offline', WORK_DAY, 3 * DAY, { syncMinute: 300 })).toEqual([]);
  });
});

describe('missing_dvir', () => {
  const company = { requiredInspections: 'pre' };
  const preTrip = { driverId: TEST_DRIVER.id, vehicleId: TRUCK.id, type: 'pre', signedAt: getMinuteTimestamp(20) };

  it('is found for a shift that drove without the required report', () => {
    expect(findKind('missing_dvir', WORK_DAY, 400, { company })).toMatchObject([{ type: 'pre' }]);
  });

  it("is not found with the shift's report", () => {
    expect(findKind('missing_dvir', WORK_DAY, 400, { company, inspections: [preTrip] })).toEqual([]);
  });

  it("does not accept yesterday's report", () => {
    expect(
      findKind('missing_dvir', WORK_DAY, 400, {
        company,
        inspections: [{ ...preTrip, signedAt: getMinuteTimestamp(-DAY) }],
      }),
    ).toHaveLength(1);
  });

  it("accepts the co-driver's report", () => {
    const statuses = [
      [30, 'D', { coDriverId: 'partner' }],
      [300, 'OFF'],
    ];

    expect(
      findKind('missing_dvir', statuses, 400, { company, inspections: [{ ...preTrip, driverId: 'partner' }] }),
    ).toEqual([]);
  });

  it('waits with a post-trip until the shift has ended', () => {
    expect(findKind('missing_dvir', WORK_DAY, 899, { company: { requiredInspections: 'post' } })).toEqual([]);
  });

  it('does not apply a new requirement to earlier shifts', () => {
    const settingChanges = [buildChangeAt(350, { requiredInspections: 'none' })];

    expect(findKind('missing_dvir', WORK_DAY, 400, { company: { ...company, settingChanges } })).toEqual([]);
  });
});

describe('personal_conveyance', () => {
  const buildTrip = (miles) => [
    [0, 'OFF', { odometer: 1000 }],
    [10, 'PC'],
    [150, 'OFF', { odometer: 1000 + miles }],
  ];

  it("is found above the company's daily miles", () => {
    expect(findKind('personal_conveyance', buildTrip(123), 200)).toMatchObject([{ reason: 'dailyMiles', miles: 123 }]);
  });

  it('is not found at the limit', () => {
    expect(findKind('personal_conveyance', buildTrip(50), 200)).toEqual([]);
  });

  it('is measured by coordinates without an odometer', () => {
    expect(
      findKind(
        'personal_conveyance',
        [
          [10, 'PC'],
          [150, 'OFF', { coordinates: { lat: 39.12, lon: -88.51 } }],
        ],
        200,
      ),
    ).toHaveLength(1);
  });

  it("does not count miles from before the driver's return to the truck", () => {
    const statuses = [
      [-2 * DAY, 'OFF', { odometer: 1000 }],
      [10, 'PC'],
      [150, 'OFF', { odometer: 1123 }],
    ];

    expect(findKind('personal_conveyance', statuses, 200)).toEqual([]);
  });

  it('divides a trip with a night in it between its days', () => {
    const statuses = [
      [700, 'OFF', { odometer: 1000 }],
      [710, 'PC'],
      [760, 'SHUT_DOWN', { odometer: 1040 }],
      [1400, 'POWER_UP', { odometer: 1040 }],
      [1450, 'ON', { odometer: 1080 }],
    ];

    expect(findKind('personal_conveyance', statuses, 1500)).toEqual([]);
  });

  const buildLateTrip = (startMinute, miles) => [
    [0, 'ON'],
    [840, 'OFF'],
    [startMinute, 'POWER_UP', { odometer: 1000 }],
    [startMinute, 'PC'],
    [startMinute + 30, 'OFF', { odometer: 1000 + miles }],
  ];

  it('is found directly after the hours ran out', () => {
    expect(findKind('personal_conveyance', buildLateTrip(841, 25), DAY)).toMatchObject([{ reason: 'outOfHours' }]);
  });

  it('allows a move to the nearest parking then', () => {
    expect(findKind('personal_conveyance', buildLateTrip(841, 3), DAY)).toEqual([]);
  });

  it('allows a trip later in that rest', () => {
    expect(findKind('personal_conveyance', buildLateTrip(960, 25), DAY)).toEqual([]);
  });
});

describe('yard_move', () => {
  const buildMove = (miles) => [
    [0, 'YM', { odometer: 1000 }],
    [30, 'ON', { odometer: 1000 + miles }],
  ];
  const buildPositions = (...speedsMph) => ({
    yardMovePositions: speedsMph.map((speedMph, minute) => ({ speedMph, at: getMinuteTimestamp(minute) })),
  });

  it('is found by its average speed', () => {
    expect(findKind('yard_move', buildMove(25), 60)).toMatchObject([{ speedMph: 50 }]);
  });

  it('is found by two fast positions', () => {
    expect(findKind('yard_move', buildMove(2), 60, buildPositions(52, 48))).toMatchObject([{ speedMph: 48 }]);
  });

  it('is not found by one false speed', () => {
    expect(findKind('yard_move', buildMove(4), 60, buildPositions(70, 9))).toEqual([]);
  });
});

describe('document_mismatch', () => {
  const buildDocuments = (minute, fields = {}) => ({
    documents: [{ id: 'ticket', at: getMinuteTimestamp(minute), location: MARION, isTranscribed: true, ...fields }],
  });

  it('is found for a time in the middle of a rest', () => {
    expect(findKind('document_mismatch', WORK_DAY, DAY, buildDocuments(700))).toMatchObject([{ reason: 'offDuty' }]);
  });

  it('is not found for a photo that was taken during a rest', () => {
    expect(findKind('document_mismatch', WORK_DAY, DAY, buildDocuments(700, { isTranscribed: false }))).toEqual([]);
  });

  it('waits for a phone that has not synced since', () => {
    expect(findKind('document_mismatch', WORK_DAY, DAY, { ...buildDocuments(700), syncMinute: 300 })).toEqual([]);
  });

  it('is found for a town out of reach', () => {
    expect(
      findKind('document_mismatch', WORK_DAY, DAY, buildDocuments(10, { location: { lat: 34.05, lon: -118.24 } })),
    ).toMatchObject([{ reason: 'elsewhere' }]);
  });

  it('is not found for a town on the way', () => {
    expect(
      findKind('document_mismatch', WORK_DAY, DAY, buildDocuments(160, { location: { lat: 39.12, lon: -88.51 } })),
    ).toEqual([]);
  });
});

it.each([
  ['2027-02-04', []],
  ['2027-02-03', [{ hasExpired: false }]],
  ['2027-01-04', [{ hasExpired: false }]],
  ['2027-01-03', [{ hasExpired: true }]],
])('checks a medical card that is valid until %s', (medicalCardExpiresOn, expected) => {
  expect(findKind('expiring_credential', [], 0, { driver: { medicalCardExpiresOn } })).toMatchObject(expected);
});
