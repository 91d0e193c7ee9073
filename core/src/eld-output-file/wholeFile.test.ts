import { expect, it } from 'vitest';
import { buildDutyEvent, getMinuteTimestamp } from '../testing/logBuilders';
import { buildFileInput, REPORT_DRIVER, REPORT_MANAGER, REPORT_TRUCKS } from '../testing/reportBuilders';
import { buildOutputFile } from './buildOutputFile';

const [vehicle] = REPORT_TRUCKS;
const CHICAGO = { lat: 41.88, lon: -87.63 };
const KANKAKEE = { lat: 41.12, lon: -87.86 };
const UNIDENTIFIED_PERIOD_ID = '00000000-0000-4000-8000-000000000031';

function buildTotals(miles, hours) {
  return { odometer: 120_400 + miles, accumulatedMiles: miles, engineHours: 4321 + hours, elapsedEngineHours: hours };
}

function buildEditRecord({ eldUsername }, annotation) {
  return {
    id: crypto.randomUUID(),
    annotation,
    authorName: eldUsername,
    authorUsername: eldUsername,
    replacedEventIds: [],
  };
}

/** Minutes after 06:00 on 4 January, with an event of every type, origin and record status. */
const RECORDS = [
  [0, { status: 'POWER_UP', origin: 'auto', ...buildTotals(0, 0) }, { driver: null }],
  [1, { status: 'D', origin: 'auto', drivingPeriodId: UNIDENTIFIED_PERIOD_ID, ...buildTotals(0, 0) }, { driver: null }],
  [
    10,
    { status: 'ON', origin: 'auto', drivingPeriodId: UNIDENTIFIED_PERIOD_ID, ...buildTotals(1, 0.2) },
    { driver: null },
  ],
  [11, { status: 'LOGIN', origin: 'auto' }, { vehicle: null }],
  [13, { status: 'ON', recordState: 'inactive_changed', ...buildTotals(1, 0.2) }],
  [24, { status: 'D', origin: 'auto', ...buildTotals(1, 0.4) }],
  [84, { status: 'INTERMEDIATE', origin: 'auto', milesSinceFix: 2, ...buildTotals(47, 1.4) }],
  [90, { status: 'DIAGNOSTIC', origin: 'auto', faultCode: '2', ...buildTotals(51, 1.5) }],
  [114, { status: 'ON', origin: 'auto', coordinates: KANKAKEE, hasDiagnostic: true, ...buildTotals(66, 1.9) }],
  [11, { status: 'ON', edit: buildEditRecord(REPORT_DRIVER, 'Pre-trip started earlier') }],
  [
    120,
    {
      status: 'SB',
      origin: 'edit',
      recordState: 'pending_edit',
      coordinates: undefined,
      edit: buildEditRecord(REPORT_MANAGER, 'You were resting'),
    },
  ],
  [
    125,
    {
      status: 'D',
      origin: 'unassigned',
      recordState: 'rejected',
      ...buildTotals(66, 2),
      edit: buildEditRecord(REPORT_MANAGER, 'Is this yours'),
    },
  ],
  [
    130,
    { status: 'CERTIFICATION', certification: { date: '2027-01-03', count: 1, openingStatus: null, eventIds: [] } },
  ],
  [
    140,
    {
      status: 'PC',
      coordinates: KANKAKEE,
      note: 'Dinner, then motel',
      trailerNumbers: 'TR88',
      shippingDocument: 'BOL 7731',
    },
  ],
];

it('writes the expected file', async () => {
  const events = RECORDS.map(([minute, draft, context], seq) =>
    buildDutyEvent(
      { seq, startAt: getMinuteTimestamp(minute), coordinates: CHICAGO, isVinFromEngine: true, ...draft },
      { vehicle, ...context },
    ),
  );

  const { text } = buildOutputFile(
    buildFileInput({
      events: events.filter(({ driverId }) => driverId !== null),
      vehicleEvents: events.filter(({ driverId }) => driverId === null),
      lastDate: '2027-01-04',
      comment: 'INSP 4417',
      nowMs: Date.parse(getMinuteTimestamp(150)),
    }),
  );

  await expect(text.replaceAll('\r', '\n')).toMatchFileSnapshot('expectedFile.txt');
});
