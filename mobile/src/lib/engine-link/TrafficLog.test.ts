import { expect, it } from 'vitest';
import { FakeClock } from '../../adapters/testing/FakeClock';
import { TrafficLog } from './TrafficLog';

it('keeps the latest 5 connections', () => {
  const log = new TrafficLog(new FakeClock());

  for (const serviceUuid of 'abcdef') log.openConnection({ serviceUuid }, undefined);

  expect(log.exportConnections().map(({ serviceUuid }) => serviceUuid)).toEqual([...'bcdef']);
});

it('omits the middle of a long connection', () => {
  const clock = new FakeClock();
  const log = new TrafficLog(clock);
  const recordTransmission = log.openConnection({ serviceUuid: 'a' }, undefined);

  for (let index = 0; index < 2500; index += 1) {
    recordTransmission('sent', Uint8Array.of(0x0d));
    clock.advanceTime(1);
  }

  const [{ first, latest }] = log.exportConnections();
  expect(first.at(-1)).toEqual([999, 'sent', '0d']);
  expect(latest[0]).toEqual([1500, 'sent', '0d']);
});
