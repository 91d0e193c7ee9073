import { expect, it } from 'vitest';
import { buildLog, buildLogSettings, buildStatusEvents } from '../testing/logBuilders';
import { MINUTE_MS } from '../time';
import { listUpcomingLimits } from './upcomingLimits';

function getMinutesToLimits(segments) {
  const log = buildLog(segments);
  const nowMs = Date.parse(log.evaluatedAt);
  return Object.fromEntries(
    listUpcomingLimits(buildStatusEvents(segments), buildLogSettings(), nowMs).map(({ clock, atMs }) => [
      clock,
      (atMs - nowMs) / MINUTE_MS,
    ]),
  );
}

it('projects every clock while driving', () => {
  expect(getMinutesToLimits([['D', 60]])).toEqual({ drive: 600, window: 780, break: 420, cycle: 4140 });
});

it('projects only the window and the cycle while on duty', () => {
  expect(
    getMinutesToLimits([
      ['D', 60],
      ['ON', 60],
    ]),
  ).toEqual({ window: 720, cycle: 4080 });
});

it('projects nothing when a reset completes before the window ends', () => {
  expect(
    getMinutesToLimits([
      ['D', 60],
      ['OFF', 60],
    ]),
  ).toEqual({});
});
