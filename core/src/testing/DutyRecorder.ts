import { createDutyState, reduceDutyState } from '../duty-tracking';
import { MINUTE_MS, SECOND_MS } from '../time';
import { LOG_START_AT, TEST_DRIVER } from './logBuilders';

const START_MS = Date.parse(LOG_START_AT);
const COORDINATES = { lat: 39.12, lon: -88.51 };

/** Runs the duty reducer for TEST_DRIVER, and collects its events. */
export class DutyRecorder {
  state = createDutyState();
  events = [];
  nowMs = START_MS;
  hasGps = true;

  constructor() {
    this.dispatchInput({
      type: 'driversChanged',
      drivers: [{ ...TEST_DRIVER, exemptFlag: false, forbiddenStatuses: [] }],
    });
  }

  dispatchInput(input) {
    const result = reduceDutyState(this.state, input, { nowMs: this.nowMs, createId: () => crypto.randomUUID() });
    this.state = result.state;
    this.events.push(...result.events);
  }

  /** Sends `sample` now and every 5 seconds, until just before `minutes` have passed. */
  sendSamples(minutes: number, sample) {
    for (const endMs = this.nowMs + minutes * MINUTE_MS; this.nowMs < endMs; this.nowMs += 5 * SECOND_MS) {
      if (this.hasGps) this.dispatchInput({ type: 'locationFix', coordinates: COORDINATES });
      this.dispatchInput({ type: 'engineSample', sample });
    }
  }

  driveAt(speedMph: number, minutes: number) {
    this.sendSamples(minutes, { speedMph, engineRpm: 1200 });
  }

  stopEngine(minutes: number) {
    this.sendSamples(minutes, { speedMph: 0, engineRpm: 0 });
  }

  changeStatus(status) {
    const selection = { status, coordinates: COORDINATES, manualLocation: '', note: '' };
    this.dispatchInput({ type: 'statusSelected', driverId: TEST_DRIVER.id, selection });
  }

  advanceClock(minutes: number) {
    this.nowMs += minutes * MINUTE_MS;
    this.dispatchInput({ type: 'tick' });
  }

  /** Lists "STATUS@minute" for the events whose status matches `pattern`. */
  listEvents(pattern = /^(OFF|SB|D|ON|PC|YM)$/) {
    return this.events
      .filter(({ draft }) => pattern.test(draft.status))
      .map(({ draft }) => `${draft.faultCode ?? draft.status}@${(Date.parse(draft.startAt) - START_MS) / MINUTE_MS}`);
  }
}
