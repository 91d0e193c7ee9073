import { MINUTE_MS } from '@dutyline/core';
import { expect, it } from 'vitest';
import { buildHosWarnings } from './hosWarnings';

const LIMIT_MS = Date.parse('2027-01-08T20:00:00Z');

const buildWarnings = (status) =>
  buildHosWarnings((key) => key, { id: 'driver', firstName: 'Maria' }, { status, isStopped: false }, [
    { clock: 'window', rule: 'window14', atMs: LIMIT_MS },
  ]);

it('warns 60 and 15 minutes before a limit', () => {
  expect(buildWarnings('ON').map(({ atMs }) => (LIMIT_MS - atMs) / MINUTE_MS)).toEqual([60, 15]);
});

it('announces the violation just after the limit in D', () => {
  expect(buildWarnings('D').at(-1)).toMatchObject({ atMs: LIMIT_MS + 1, subject: { kind: 'ownViolation' } });
});

it('is silent in the sleeper berth', () => {
  expect(buildWarnings('SB')).toMatchObject([{ isSilent: true }, { isSilent: true }]);
});
