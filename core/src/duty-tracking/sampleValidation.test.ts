import { beforeEach, describe, expect, it } from 'vitest';
import { DutyRecorder } from '../testing/DutyRecorder';
import { SECOND_MS } from '../time';

let recorder;

beforeEach(() => {
  recorder = new DutyRecorder();
});

const sendSample = (sample) => recorder.dispatchInput({ type: 'engineSample', sample });

describe('speed', () => {
  it.each([158.4, 100, 40])('keeps a parked driver in SB after one sample of %s mph', (speedMph) => {
    recorder.changeStatus('SB');
    sendSample({ speedMph: 0, engineRpm: 650 });
    recorder.nowMs += SECOND_MS;

    sendSample({ speedMph, engineRpm: 650 });
    recorder.driveAt(0, 10);

    expect(recorder.listEvents()).toEqual(['SB@0']);
  });

  it('ignores a spike to 100 mph during a drive', () => {
    recorder.driveAt(60, 1);

    sendSample({ speedMph: 100, engineRpm: 1200 });

    expect(recorder.state.engine.lastSpeedMph).toBe(60);
  });

  it('believes 90 mph that last', () => {
    recorder.driveAt(90, 1);

    expect(recorder.listEvents()).toEqual(['D@0.25']);
  });
});

describe('odometer', () => {
  const driveWithOdometer = (minutes, odometer) =>
    recorder.sendSamples(minutes, { speedMph: 60, engineRpm: 1200, odometer });

  it.each([0, 999_999])('ignores 20 seconds of %i', (falseOdometer) => {
    driveWithOdometer(1, 120_468);

    driveWithOdometer(1 / 3, falseOdometer);

    expect(recorder.state.engine.odometer).toBeCloseTo(120_469.25);
  });

  describe.each([
    ['stuck', 1000],
    ['missing', undefined],
  ])('that is %s for 20 miles', (_fault, odometer) => {
    beforeEach(() => {
      driveWithOdometer(1, 1000);
      driveWithOdometer(19, odometer);
    });

    it('sets diagnostic 2', () => {
      expect(recorder.state.activeFaults).toEqual(['2']);
    });

    it('advances by the speed', () => {
      expect(recorder.state.engine.odometer).toBeCloseTo(1020, 0);
    });
  });
});

it('records a shut-down when a stopped vehicle no longer reports its engine speed', () => {
  recorder.driveAt(0, 1);

  recorder.sendSamples(120, { speedMph: 0 });
  recorder.driveAt(0, 1);

  expect(recorder.listEvents(/POWER_UP|SHUT_DOWN/)).toEqual([
    'POWER_UP@0',
    expect.stringMatching(/^SHUT_DOWN@1\./),
    'POWER_UP@121',
  ]);
});

it('records the databus VIN instead of the one on file', () => {
  const vehicle = {
    id: crypto.randomUUID(),
    companyId: crypto.randomUUID(),
    unitNumber: '204',
    vin: '1XXEXAMP8LE000204',
  };
  recorder.dispatchInput({
    type: 'equipmentSelected',
    equipment: { vehicle, trailerNumbers: '', shippingDocument: '' },
  });

  sendSample({ speedMph: 0, engineRpm: 650, vin: '1XXEXAMP8LE000123' });

  expect(recorder.events.at(-1)).toMatchObject({
    vehicle: { vin: '1XXEXAMP8LE000123' },
    draft: { isVinFromEngine: true },
  });
});
