import { HOUR_MS, SECOND_MS } from '@dutyline/core';
import { createDeviceClock, type NativeClock } from './deviceClock';

jest.mock('../../modules/elapsed-time', () => ({ readElapsedMs: () => performance.now() }));

let clock: NativeClock;
let listener: jest.Mock;

beforeEach(() => {
  jest.useFakeTimers();
  clock = createDeviceClock();
  listener = jest.fn();
  clock.subscribeToTicks(listener);
});

afterEach(() => jest.useRealTimers());

it('ticks once a second', () => {
  jest.advanceTimersByTime(3 * SECOND_MS);

  expect(listener).toHaveBeenCalledTimes(3);
});

it('merges a burst of native callbacks into one tick', () => {
  clock.emitTick();
  clock.emitTick();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('keeps ticking after the device time is set back', () => {
  clock.emitTick();

  jest.setSystemTime(Date.now() - HOUR_MS);
  jest.advanceTimersByTime(SECOND_MS);

  expect(listener).toHaveBeenCalledTimes(2);
});
