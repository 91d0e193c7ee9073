import { expect, it } from 'vitest';
import { computeFileCheckValue, computeLineCheckValue } from '../eld-fields';
import {
  buildDutyEvent,
  buildLogSettings,
  buildStatusEvents,
  getMinuteTimestamp,
  TEST_DRIVER,
} from '../testing/logBuilders';
import { PRESET_NOTES } from '../text';
import { buildOutputFile } from './buildOutputFile';

const driver = {
  ...TEST_DRIVER,
  firstName: 'Zoë',
  lastName: 'Li',
  licenseState: 'IL',
  licenseNumber: 'L9876',
  supportUsername: null,
};
const company = {
  name: 'Prairie Freight, LLC',
  dotNumber: '9999999',
  timezone: 'America/Chicago',
  cycleRule: 'US70_8',
};

function buildFile(events, firstDate = '2027-01-04') {
  return buildOutputFile({
    driver,
    company,
    settings: buildLogSettings(),
    users: [driver],
    events,
    vehicleEvents: [],
    firstDate,
    lastDate: '2027-01-08',
    comment: '',
    nowMs: Date.parse('2027-01-08T18:00Z'),
    registration: { registrationId: 'ZZ99', identifier: 'EXMP01' },
    signRecords: () => 'A'.repeat(32),
  });
}

function getSegmentLines({ text }, title) {
  const lines = text.split(`${title}\r`)[1].split('\r');
  return lines
    .slice(
      0,
      lines.findIndex((line) => line.endsWith(':')),
    )
    .map((line) => line.split(','));
}

it('computes a line check value from letters and digits only', () => {
  // 17 + 50 + 3 = 0x46, which rotates to 0x32.
  expect(computeLineCheckValue('A,b-3')).toBe('A4');
});

it('rotates the two bytes of the file check value separately', () => {
  // 0x01FE rotates to 0x08F7.
  expect(computeFileCheckValue(['FF', 'FF'])).toBe('9E6B');
});

it('names the file by last name, licence and date', () => {
  expect(buildFile([]).fileName).toBe('Li___7630010827-000000000');
});

it('includes the status that was in effect at the start of the range', () => {
  const file = buildFile(
    buildStatusEvents([
      ['ON', 60],
      ['SB', 60],
    ]),
    '2027-01-06',
  );

  expect(getSegmentLines(file, 'ELD Event List:').map((fields) => fields.slice(3, 7))).toEqual([
    ['1', '2', '010427', '070000'],
  ]);
});

it.each([
  ['Обед, заправка', 'Obed; zapravka'],
  ['Arrêt café\rmañana', 'Arret cafe;manana'],
  ['ਡੀਜ਼ਲ', "dij'l"],
])('writes the note %j as one ASCII field', (note, expected) => {
  const [fields] = getSegmentLines(buildFile([buildDutyEvent({ note })]), 'ELD Event Annotations or Comments:');

  expect(fields).toHaveLength(7);
  expect(fields[2]).toBe(expected);
});

it('writes a claimed exception as an annotation', () => {
  const claim = buildDutyEvent({ status: 'ADVERSE_CONDITIONS', note: 'Fog bank', startAt: getMinuteTimestamp(30) });

  expect(buildFile([buildDutyEvent(), claim]).text).toContain(',Adverse driving: Fog bank,');
});

it('writes a preset reason in English', () => {
  expect(buildFile([buildDutyEvent({ note: PRESET_NOTES.pa.status.preTrip })]).text).toContain(
    `,${PRESET_NOTES.en.status.preTrip},`,
  );
});
