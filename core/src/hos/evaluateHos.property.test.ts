import fc from 'fast-check';
import { expect, it } from 'vitest';
import { logSegmentsArbitrary } from '../testing/logArbitraries';
import { buildLog } from '../testing/logBuilders';
import { MINUTE_MS } from '../time';
import { evaluateHos } from './evaluateHos';

function checkRandomLogs(assertProperty) {
  fc.assert(fc.property(logSegmentsArbitrary, assertProperty), { seed: 395, numRuns: 500 });
}

it('gives the same result for any event order', () => {
  checkRandomLogs((segments) => {
    const log = buildLog(segments);

    expect(evaluateHos({ ...log, events: [...log.events].reverse() })).toEqual(evaluateHos(log));
  });
});

it('adds no violation when the driver uses exactly the available time', () => {
  checkRandomLogs((segments) => {
    const { remainingMs, violations } = evaluateHos(buildLog(segments));
    const availableMinutes = Math.min(...Object.values(remainingMs)) / MINUTE_MS;

    expect(evaluateHos(buildLog([...segments, ['D', availableMinutes]])).violations).toEqual(violations);
  });
});

it('fills every clock after 34 hours off', () => {
  checkRandomLogs((segments) => {
    const { remainingMs, limitMs } = evaluateHos(buildLog([...segments, ['OFF', 2040]]));

    expect(remainingMs).toEqual(limitMs);
  });
});

it('lists recap days that add up to the cycle total', () => {
  checkRandomLogs((segments) => {
    const { recap, usage } = evaluateHos(buildLog(segments));

    expect(recap.reduce((totalMs, day) => totalMs + day.onDutyMs, 0)).toBe(usage.cycle.onDutyMs);
  });
});
