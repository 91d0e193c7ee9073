import { describe, expect, it } from 'vitest';
import { applyServerTime, correctTime, getAppTime, resumeAnchor } from './appTime';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations';

const START_MS = Date.parse('2027-01-08T12:00:00Z');
const anchor = { appMs: START_MS, wallMs: START_MS, elapsedMs: DAY_MS, pendingDriftMs: 0, estimatedGaps: [] };

describe('a process that starts', () => {
  it('ignores a wall clock that was set back while it was not running', () => {
    const resumed = resumeAnchor(anchor, { wallMs: START_MS - HOUR_MS, elapsedMs: DAY_MS + HOUR_MS });

    expect(resumed.appMs).toBe(START_MS + HOUR_MS);
  });

  it('applies the last offset to the wall clock after a reboot', () => {
    const stored = { ...anchor, wallMs: START_MS - 2 * HOUR_MS };

    expect(resumeAnchor(stored, { wallMs: START_MS - HOUR_MS, elapsedMs: MINUTE_MS }).appMs).toBe(START_MS + HOUR_MS);
  });

  it('detects a reboot after which the phone has run for longer than before', () => {
    const resumed = resumeAnchor(anchor, { wallMs: START_MS + 3 * DAY_MS, elapsedMs: 2 * DAY_MS });

    expect(resumed.appMs).toBe(START_MS + 3 * DAY_MS);
  });

  it('is later than the stored time after a reboot with the wall clock set back', () => {
    expect(resumeAnchor(anchor, { wallMs: START_MS - DAY_MS, elapsedMs: MINUTE_MS }).appMs).toBeGreaterThan(START_MS);
  });
});

describe('a confirmed anchor', () => {
  it('refuses a server time that the wall clock does not support', () => {
    expect(applyServerTime(anchor, START_MS + DAY_MS)).toBeNull();
  });

  it('accepts a time on which the server and the wall clock agree', () => {
    const result = applyServerTime({ ...anchor, wallMs: START_MS - DAY_MS }, START_MS - DAY_MS);

    expect(result.anchor.appMs).toBe(START_MS - DAY_MS);
  });

  it('does not go back for a correction of 6 minutes', () => {
    const serverMs = START_MS - 6 * MINUTE_MS;

    expect(applyServerTime({ ...anchor, wallMs: serverMs }, serverMs).anchor).toMatchObject({
      appMs: START_MS,
      pendingDriftMs: -6 * MINUTE_MS,
    });
  });

  it('keeps advancing while it loses a lead of 30 seconds', () => {
    const result = applyServerTime(anchor, START_MS - 30 * SECOND_MS);

    const timesMs = [SECOND_MS, HOUR_MS].map((delayMs) => getAppTime(result.anchor, DAY_MS + delayMs) - START_MS);

    expect(timesMs).toEqual([990, HOUR_MS - 30 * SECOND_MS]);
  });
});

it('takes a correction that is longer than the last gap from the gap before it', () => {
  const estimatedGaps = [
    { startMs: 1 * HOUR_MS, endMs: 6 * HOUR_MS },
    { startMs: 8 * HOUR_MS, endMs: 9 * HOUR_MS },
  ];
  const { correction } = applyServerTime({ ...anchor, appMs: 10 * HOUR_MS, estimatedGaps }, 6 * HOUR_MS);

  const correctedHours = [1, 6, 8, 9, 10].map((hour) => correctTime(hour * HOUR_MS, correction) / HOUR_MS);

  expect(correctedHours).toEqual([1, 3, 5, 5, 6]);
});
