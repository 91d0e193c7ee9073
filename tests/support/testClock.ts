import { SimulatedClock } from '../../dev/simulators/SimulatedClock';

/** Friday 06:00 in Chicago. */
export const TEST_START_AT = '2027-01-08T12:00:00.000Z';

export function createTestClock(startAt = TEST_START_AT) {
  return new SimulatedClock(() => Date.parse(startAt));
}

export function getTestTime(minutesAfterStart: number) {
  return new Date(Date.parse(TEST_START_AT) + minutesAfterStart * 60_000).toISOString();
}
