import { expect, it } from 'vitest';
import { buildDutyEvent } from '../testing/logBuilders';
import { createEventCounters } from './createDutyEvent';

const vehicle = { id: crypto.randomUUID(), unitNumber: 'T204', vin: '1XXEXAMP8LE000123' };
const listCodes = (event) => event.regulatoryRows.map(({ eventType, eventCode }) => `${eventType}/${eventCode}`);

it('computes the event check value from home terminal time', () => {
  const event = buildDutyEvent(
    {
      status: 'D',
      startAt: '2026-03-10T13:15:30.000Z',
      accumulatedMiles: 1,
      elapsedEngineHours: 0.4,
      coordinates: { lat: 41.8781, lon: -87.6298 },
    },
    { vehicle },
  );

  expect(event.regulatoryRows).toMatchObject([{ checkValue: 'DA' }]);
});

it('starts PC with an OFF row and an indication row', () => {
  expect(listCodes(buildDutyEvent({ status: 'PC' }))).toEqual(['1/1', '3/1']);
});

it('clears the YM indication at the next status', () => {
  expect(listCodes(buildDutyEvent({ status: 'D' }, { previousStatus: 'YM' }))).toEqual(['3/0', '1/3']);
});

it('wraps the sequence id after FFFF', () => {
  expect(buildDutyEvent({ status: 'YM', seq: 0xffff }).regulatoryRows).toMatchObject([
    { sequenceId: 0xffff },
    { sequenceId: 0 },
  ]);
});

it('keeps one decimal of the location during PC', () => {
  expect(buildDutyEvent({ status: 'PC', coordinates: { lat: 41.12, lon: -87.86 } })).toMatchObject({
    lat: 41.1,
    lon: -87.9,
  });
});

it('omits the odometer during PC', () => {
  expect(buildDutyEvent({ status: 'INTERMEDIATE', odometer: 1200 }, { previousStatus: 'PC' }).odometer).toBeNull();
});

it('starts two installations at different sequence ids', () => {
  const sequenceIds = ['00000100-0000-4000-8000-000000000000', '00005000-0000-4000-8000-000000000000'].map(
    (installationId) => createEventCounters(installationId).sequenceId,
  );

  expect(sequenceIds).toEqual([0x100, 0x5000]);
});
