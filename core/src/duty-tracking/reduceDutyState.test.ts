import { beforeEach, describe, expect, it } from 'vitest';
import { DIAGNOSTIC } from '../eld-fields';
import { DutyRecorder } from '../testing/DutyRecorder';
import { TEST_DRIVER } from '../testing/logBuilders';
import { MINUTE_MS, SECOND_MS } from '../time';
import { getOperator, NO_EQUIPMENT } from './state';
import { getValidFix } from './transition';

let recorder;

beforeEach(() => {
  recorder = new DutyRecorder();
});

describe('automatic status', () => {
  it.each([
    [4.9, []],
    [5, ['D@0']],
  ])('at %s mph records %j', (speedMph, expectedEvents) => {
    recorder.driveAt(speedMph, 1);

    expect(recorder.listEvents()).toEqual(expectedEvents);
  });

  it('records ON 6 minutes after a stop and D when motion resumes, with no input from the driver', () => {
    recorder.driveAt(30, 10);
    recorder.driveAt(0, 7);
    recorder.driveAt(30, 1);

    expect(recorder.listEvents()).toEqual(['D@0', 'ON@16', 'D@17']);
  });

  it.each([
    [4.9, false],
    [5.1, true],
  ])('after a stop of %s minutes sets isStopPromptVisible to %s', (minutes, isVisible) => {
    recorder.driveAt(30, 1);

    recorder.driveAt(0, minutes);

    expect(getOperator(recorder.state).isStopPromptVisible).toBe(isVisible);
  });

  it('stays D while crawling at 3 mph for 10 minutes', () => {
    recorder.driveAt(30, 1);
    recorder.driveAt(3, 10);

    expect(recorder.listEvents()).toEqual(['D@0']);
  });

  it('restarts the stop timer when the driver confirms D', () => {
    recorder.driveAt(30, 1);
    recorder.driveAt(0, 5.5);
    recorder.dispatchInput({ type: 'drivingConfirmed' });
    recorder.driveAt(0, 7);

    expect(recorder.listEvents()).toEqual(['D@0', 'ON@12.5']);
  });

  it('refuses a status change in motion', () => {
    recorder.driveAt(30, 1);

    expect(() => recorder.changeStatus('OFF')).toThrow('in motion');
  });

  it('records an overdue intermediate log when motion resumes', () => {
    recorder.driveAt(30, 58);
    recorder.driveAt(0, 4);
    recorder.driveAt(30, 1);

    expect(recorder.listEvents(/INTERMEDIATE/)).toEqual(['INTERMEDIATE@62']);
  });

  it.each([
    [2, true],
    [3, false],
  ])('after %i seconds at 0 mph has isMoving %s', (seconds, isMoving) => {
    recorder.driveAt(30, 1);
    recorder.dispatchInput({ type: 'engineSample', sample: { speedMph: 0, engineRpm: 600 } });
    recorder.nowMs += seconds * SECOND_MS;

    recorder.dispatchInput({ type: 'engineSample', sample: { speedMph: 0, engineRpm: 600 } });

    expect(recorder.state.engine.isMoving).toBe(isMoving);
  });

  it('refuses a status change at 3 mph', () => {
    recorder.driveAt(3, 1);

    expect(() => recorder.changeStatus('OFF')).toThrow('in motion');
  });

  it('records an intermediate log at minute 60 of manual D', () => {
    recorder.changeStatus('D');
    recorder.advanceClock(70);

    expect(recorder.listEvents(/INTERMEDIATE/)).toEqual(['INTERMEDIATE@60']);
  });

  it('ignores an odometer beyond the range of the output file', () => {
    recorder.sendSamples(1, { speedMph: 30, engineRpm: 1200, odometer: 13_000_000 });

    expect(recorder.events.at(-1).draft.odometer).toBeNull();
  });
});

describe('PC and YM', () => {
  function restartEngineIn(status) {
    recorder.changeStatus(status);
    recorder.driveAt(0, 1);
    recorder.stopEngine(1);
    recorder.driveAt(0, 1);
  }

  it.each(['PC', 'YM'])('keeps %s when it was chosen before the engine started', (status) => {
    recorder.changeStatus(status);
    recorder.driveAt(15, 5);

    expect(recorder.listEvents()).toEqual([`${status}@0`]);
  });

  it('ends YM after a power cycle', () => {
    restartEngineIn('YM');

    expect(recorder.listEvents()).toEqual(['YM@0', 'ON@2']);
  });

  it('records D when PC is not confirmed after a power cycle', () => {
    restartEngineIn('PC');
    recorder.driveAt(30, 1);

    expect(recorder.listEvents()).toEqual(['PC@0', 'D@3']);
  });

  it('keeps PC when it is confirmed after a power cycle', () => {
    restartEngineIn('PC');
    recorder.dispatchInput({ type: 'personalConveyanceConfirmed' });
    recorder.driveAt(30, 1);

    expect(recorder.listEvents()).toEqual(['PC@0']);
  });
});

describe('loss of engine data', () => {
  it('ends automatic driving at the last sample and keeps the status', () => {
    recorder.driveAt(60, 10);
    recorder.dispatchInput({ type: 'engineSample', sample: { speedMph: 60 } });
    recorder.advanceClock(20);

    expect(recorder.listEvents(/GAP/)).toEqual(['ENGINE_DATA_GAP@10']);
    expect(getOperator(recorder.state)).toMatchObject({ status: 'D', drivingPeriodId: null });
  });

  it('dates the malfunction 30 minutes after the last sample', () => {
    recorder.dispatchInput({ type: 'engineSample', sample: { speedMph: 0, engineRpm: 600 } });
    recorder.advanceClock(45);

    expect(recorder.listEvents(/^MALFUNCTION$/)).toEqual(['E@30']);
  });

  it('adds up outages within 24 hours', () => {
    for (let outageIndex = 0; outageIndex < 3; outageIndex += 1) {
      recorder.driveAt(60, 5);
      recorder.advanceClock(11);
    }

    expect(recorder.state.activeFaults).toContain('E');
  });

  it('clears the malfunction once the outage is a day old', () => {
    recorder.driveAt(0, 1);
    recorder.advanceClock(40);
    recorder.stopEngine(1);
    recorder.advanceClock(24 * 60);

    expect(recorder.state.activeFaults).toEqual([]);
  });

  it('treats a silent bus after a stop as a shut-down', () => {
    recorder.driveAt(0, 1);
    recorder.sendSamples(40, {});

    expect(recorder.listEvents(/SHUT_DOWN|MALFUNCTION|DIAGNOSTIC/)).toEqual([expect.stringContaining('SHUT_DOWN')]);
  });

  it('treats a silent bus at speed as a malfunction', () => {
    recorder.driveAt(60, 1);
    recorder.sendSamples(40, {});

    expect(recorder.state.activeFaults).toContain('E');
  });

  it('reports a power malfunction when the truck covered 50 miles with the phone off', () => {
    recorder.sendSamples(1, { speedMph: 60, engineRpm: 1200, odometer: 1000 });
    recorder.nowMs += 60 * MINUTE_MS;
    recorder.dispatchInput({ type: 'processStarted' });
    recorder.sendSamples(1, { speedMph: 0, engineRpm: 600, odometer: 1050 });

    expect(recorder.state.activeFaults).toContain('P');
  });
});

describe('loss of position', () => {
  it('reports missing data when driving starts without a fix', () => {
    recorder.hasGps = false;
    recorder.driveAt(60, 1);

    expect(recorder.listEvents(/DIAGNOSTIC/)).toEqual(['3@0']);
  });

  it('records driving but no missing data for an exempt driver', () => {
    recorder.dispatchInput({
      type: 'driversChanged',
      drivers: [{ ...TEST_DRIVER, exemptFlag: true, forbiddenStatuses: [] }],
    });
    recorder.hasGps = false;

    recorder.driveAt(60, 1);

    expect(recorder.listEvents(/^(D|DIAGNOSTIC)$/)).toEqual(['D@0']);
  });

  it('clears missing data once, even if the log goes on showing the diagnostic', () => {
    const log = {
      driverId: TEST_DRIVER.id,
      status: 'ON',
      startMs: recorder.nowMs,
      equipment: NO_EQUIPMENT,
      hasMissingDataDiagnostic: true,
      hasMissingLocations: false,
    };

    recorder.dispatchInput({ type: 'logChanged', log });
    recorder.dispatchInput({ type: 'logChanged', log });

    expect(recorder.listEvents(/CLEARED/)).toEqual(['3@0']);
  });

  it.each([
    [4.8, true],
    [5.2, false],
  ])('after %s miles without GPS has a valid fix: %s', (miles, isValid) => {
    recorder.driveAt(60, 1);
    recorder.hasGps = false;

    recorder.driveAt(60, miles);

    expect(getValidFix(recorder.state, recorder.nowMs) !== undefined).toBe(isValid);
  });

  it('reports a malfunction after 60 minutes of driving beyond 5 miles from the last fix', () => {
    recorder.driveAt(60, 1);
    recorder.hasGps = false;
    recorder.driveAt(60, 65.25);

    expect(recorder.state.activeFaults).toEqual(['L']);
  });
});

describe('drivers', () => {
  const listDrivingOwners = () =>
    recorder.events.filter(({ draft }) => draft.status === 'D').map((event) => event.driver?.id ?? null);

  it('finishes a driving period for a driver whose session ended, and leaves later driving unassigned', () => {
    recorder.driveAt(60, 5);
    recorder.dispatchInput({ type: 'driversChanged', drivers: [] });
    recorder.driveAt(60, 5);
    recorder.driveAt(0, 10);
    recorder.driveAt(60, 5);

    expect(recorder.listEvents(/^(D|ON|LOGOUT)$/)).toEqual(['D@0', 'ON@16', 'LOGOUT@16', 'D@20']);
    expect(listDrivingOwners()).toEqual([TEST_DRIVER.id, null]);
  });

  it("imports the unit's stored driving once", () => {
    const records = [
      [-50, 20, 100],
      [-30, 60, 118],
      [-10, 0, 136],
    ].map(([minute, speedMph, odometer]) => ({ atMs: recorder.nowMs + minute * MINUTE_MS, speedMph, odometer }));

    recorder.dispatchInput({ type: 'storedRecords', records });
    recorder.dispatchInput({ type: 'storedRecords', records });

    expect(recorder.listEvents()).toEqual(['D@-50', 'ON@-10']);
  });
});

it('raises no transfer diagnostic for an exempt driver', () => {
  recorder.dispatchInput({
    type: 'driversChanged',
    drivers: [{ ...TEST_DRIVER, exemptFlag: true, forbiddenStatuses: [] }],
  });

  recorder.dispatchInput({ type: 'faultChanged', code: DIAGNOSTIC.transfer, isActive: true });

  expect(recorder.state.activeFaults).toEqual([]);
});
