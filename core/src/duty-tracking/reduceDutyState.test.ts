import { beforeEach, describe, expect, it } from 'vitest';
import { LOG_START_AT, TEST_DRIVER } from '../testing/logBuilders';
import { MINUTE_MS, SECOND_MS } from '../time';
import { reduceDutyState } from './reduceDutyState';
import { createDutyState, getOperator } from './state';

const START_MS = Date.parse(LOG_START_AT);
const coordinates = { lat: 39.12, lon: -88.51 };
const driver = { ...TEST_DRIVER, exemptFlag: false, forbiddenStatuses: [] };
let state, events, nowMs, hasGps;

function dispatchInput(input) {
  const result = reduceDutyState(state, input, { nowMs, createId: () => crypto.randomUUID() });
  state = result.state;
  events.push(...result.events);
}

/** Sends a sample now and every 5 seconds, until just before `minutes` have passed. */
function sendSamples(minutes, sample) {
  for (const endMs = nowMs + minutes * MINUTE_MS; nowMs < endMs; nowMs += 5 * SECOND_MS) {
    if (hasGps) dispatchInput({ type: 'locationFix', coordinates });
    dispatchInput({ type: 'engineSample', sample });
  }
}

const driveAt = (speedMph, minutes) => sendSamples(minutes, { speedMph, engineRpm: 1200 });
const stopEngine = (minutes) => sendSamples(minutes, { speedMph: 0, engineRpm: 0 });
const selectStatus = (status) =>
  dispatchInput({
    type: 'statusSelected',
    driverId: driver.id,
    selection: { status, coordinates, manualLocation: '', note: '' },
  });

function advanceClock(minutes) {
  nowMs += minutes * MINUTE_MS;
  dispatchInput({ type: 'tick' });
}

/** Lists "STATUS@minute" for the events whose status matches `pattern`. */
function listEvents(pattern = /^(OFF|SB|D|ON|PC|YM)$/) {
  return events
    .filter(({ draft }) => pattern.test(draft.status))
    .map(({ draft }) => `${draft.faultCode ?? draft.status}@${(Date.parse(draft.startAt) - START_MS) / MINUTE_MS}`);
}

beforeEach(() => {
  [state, events, nowMs, hasGps] = [createDutyState(), [], START_MS, true];
  dispatchInput({ type: 'driversChanged', drivers: [driver] });
});

describe('automatic status', () => {
  it.each([
    [4.9, []],
    [5, ['D@0']],
  ])('at %s mph records %j', (speedMph, expectedEvents) => {
    driveAt(speedMph, 1);

    expect(listEvents()).toEqual(expectedEvents);
  });

  it('records ON 6 minutes after a stop and D when motion resumes, with no input from the driver', () => {
    driveAt(30, 10);
    driveAt(0, 7);
    driveAt(30, 1);

    expect(listEvents()).toEqual(['D@0', 'ON@16', 'D@17']);
  });

  it('stays D while crawling at 3 mph for 10 minutes', () => {
    driveAt(30, 1);
    driveAt(3, 10);

    expect(listEvents()).toEqual(['D@0']);
  });

  it('restarts the stop timer when the driver confirms D', () => {
    driveAt(30, 1);
    driveAt(0, 5.5);
    dispatchInput({ type: 'drivingConfirmed' });
    driveAt(0, 7);

    expect(listEvents()).toEqual(['D@0', 'ON@12.5']);
  });

  it('refuses a status change in motion', () => {
    driveAt(30, 1);

    expect(() => selectStatus('OFF')).toThrow('in motion');
  });

  it('records an overdue intermediate log when motion resumes', () => {
    driveAt(30, 58);
    driveAt(0, 4);
    driveAt(30, 1);

    expect(listEvents(/INTERMEDIATE/)).toEqual(['INTERMEDIATE@62']);
  });

  it('ignores an odometer beyond the range of the output file', () => {
    sendSamples(1, { speedMph: 30, engineRpm: 1200, odometer: 13_000_000 });

    expect(events.at(-1).draft.odometer).toBeNull();
  });
});

describe('PC and YM', () => {
  function restartEngineIn(status) {
    selectStatus(status);
    driveAt(0, 1);
    stopEngine(1);
    driveAt(0, 1);
  }

  it.each(['PC', 'YM'])('keeps %s when it was chosen before the engine started', (status) => {
    selectStatus(status);
    driveAt(15, 5);

    expect(listEvents()).toEqual([`${status}@0`]);
  });

  it('ends YM after a power cycle', () => {
    restartEngineIn('YM');

    expect(listEvents()).toEqual(['YM@0', 'ON@2']);
  });

  it('records D when PC is not confirmed after a power cycle', () => {
    restartEngineIn('PC');
    driveAt(30, 1);

    expect(listEvents()).toEqual(['PC@0', 'D@3']);
  });

  it('keeps PC when it is confirmed after a power cycle', () => {
    restartEngineIn('PC');
    dispatchInput({ type: 'personalConveyanceConfirmed' });
    driveAt(30, 1);

    expect(listEvents()).toEqual(['PC@0']);
  });
});

describe('loss of engine data', () => {
  it('ends automatic driving at the last sample and keeps the status', () => {
    driveAt(60, 10);
    dispatchInput({ type: 'engineSample', sample: { speedMph: 60 } });
    advanceClock(20);

    expect(listEvents(/GAP/)).toEqual(['ENGINE_DATA_GAP@10']);
    expect(getOperator(state)).toMatchObject({ status: 'D', drivingPeriodId: null });
  });

  it('dates the malfunction 30 minutes after the last sample', () => {
    dispatchInput({ type: 'engineSample', sample: { speedMph: 0, engineRpm: 600 } });
    advanceClock(45);

    expect(listEvents(/^MALFUNCTION$/)).toEqual(['E@30']);
  });

  it('adds up outages within 24 hours', () => {
    for (let outageIndex = 0; outageIndex < 3; outageIndex += 1) {
      driveAt(60, 5);
      advanceClock(11);
    }

    expect(state.activeFaults).toContain('E');
  });

  it('clears the malfunction once the outage is a day old', () => {
    driveAt(0, 1);
    advanceClock(40);
    stopEngine(1);
    advanceClock(24 * 60);

    expect(state.activeFaults).toEqual([]);
  });

  it('treats a silent bus after a stop as a shut-down', () => {
    driveAt(0, 1);
    sendSamples(40, {});

    expect(listEvents(/SHUT_DOWN|MALFUNCTION|DIAGNOSTIC/)).toEqual([expect.stringContaining('SHUT_DOWN')]);
  });

  it('treats a silent bus at speed as a malfunction', () => {
    driveAt(60, 1);
    sendSamples(40, {});

    expect(state.activeFaults).toContain('E');
  });

  it('reports a power malfunction when the truck covered 50 miles with the phone off', () => {
    sendSamples(1, { speedMph: 60, engineRpm: 1200, odometer: 1000 });
    nowMs += 60 * MINUTE_MS;
    dispatchInput({ type: 'processStarted' });
    sendSamples(1, { speedMph: 0, engineRpm: 600, odometer: 1050 });

    expect(state.activeFaults).toContain('P');
  });
});

describe('loss of position', () => {
  it('reports missing data when driving starts without a fix', () => {
    hasGps = false;
    driveAt(60, 1);

    expect(listEvents(/DIAGNOSTIC/)).toEqual(['3@0']);
  });

  it('reports a malfunction after 60 minutes of driving beyond 5 miles from the last fix', () => {
    driveAt(60, 1);
    hasGps = false;
    driveAt(60, 66);

    expect(state.activeFaults).toEqual(['L']);
  });
});

describe('drivers', () => {
  const listDrivingOwners = () =>
    events.filter(({ draft }) => draft.status === 'D').map((event) => event.driver?.id ?? null);

  it('finishes a driving period for a driver whose session ended, and leaves later driving unassigned', () => {
    driveAt(60, 5);
    dispatchInput({ type: 'driversChanged', drivers: [] });
    driveAt(60, 5);
    driveAt(0, 10);
    driveAt(60, 5);

    expect(listEvents(/^(D|ON|LOGOUT)$/)).toEqual(['D@0', 'ON@16', 'LOGOUT@16', 'D@20']);
    expect(listDrivingOwners()).toEqual([driver.id, null]);
  });

  it("imports the unit's stored driving once", () => {
    const records = [
      [-50, 20, 100],
      [-30, 60, 118],
      [-10, 0, 136],
    ].map(([minute, speedMph, odometer]) => ({ atMs: nowMs + minute * MINUTE_MS, speedMph, odometer }));

    dispatchInput({ type: 'storedRecords', records });
    dispatchInput({ type: 'storedRecords', records });

    expect(listEvents()).toEqual(['D@-50', 'ON@-10']);
  });
});
