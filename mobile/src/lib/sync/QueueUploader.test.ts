import { toTimestamp } from '@dutyline/core';
import { beforeEach, expect, it, vi } from 'vitest';
import {
  buildErrorResponse,
  buildResponse,
  createBaseDependencies,
  TEST_VEHICLE,
} from '../../../../tests/support/baseDependencies';
import { buildDrive, ILLINOIS } from '../../../../tests/support/positions';
import { enqueueNow } from '../records/enqueueNow';
import { listUnsyncedRows } from '../records/queueRows';
import { QueueUploader } from './QueueUploader';

const POSITIONS = buildDrive(TEST_VEHICLE.id, ILLINOIS, 2);
const ACCEPTANCE = buildResponse({ acceptedCount: 1 });
const SERVER_ERROR = buildErrorResponse(500, 'internal_error');
let base, uploader;

beforeEach(async () => {
  base = await createBaseDependencies();
  uploader = new QueueUploader(base, 'telemetry', vi.fn());
  await base.clock.synchronizeWith(async () => ({ serverTime: toTimestamp(base.clock.now()) }));
  await base.tokens.saveToken('driver', 'token');
  for (const position of POSITIONS) await enqueueNow(base, 'position', 'driver', position);
});

/** Sets up a healthy server that answers each batch with the first position by `response`. */
function answerFirstPosition(response) {
  base.handleRequest.mockImplementation(async ({ url, body }) => {
    if (url === '/health') return buildResponse({ status: 'ok' });
    return body.includes(POSITIONS[0].at) ? response : ACCEPTANCE;
  });
}

async function failUploads(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await expect(uploader.uploadRows()).rejects.toThrow();
}

async function listRowStates() {
  const rows = await listUnsyncedRows(base.database, 'driver', 'position');
  return rows.map(({ state }) => state);
}

it('removes the rows that the server accepts', async () => {
  answerFirstPosition(ACCEPTANCE);

  await uploader.uploadRows();

  expect(await listRowStates()).toEqual([]);
});

it("sends nothing without the owner's token", async () => {
  await base.tokens.deleteToken('driver');

  await uploader.uploadRows();

  expect(base.handleRequest).not.toHaveBeenCalled();
});

it('fails only the invalid row of a refused batch', async () => {
  answerFirstPosition(buildErrorResponse(400, 'invalid_request'));

  await uploader.uploadRows();

  expect(await listRowStates()).toEqual(['failed']);
});

it('keeps every row while the server is down', async () => {
  base.handleRequest.mockResolvedValue(SERVER_ERROR);

  await failUploads(10);

  expect(await listRowStates()).toEqual(['local', 'local', 'local']);
});

it.each([
  [4, 3],
  [5, 1],
])('after %i server errors for the first row has %i rows left', async (attemptCount, rowCount) => {
  answerFirstPosition(SERVER_ERROR);

  await failUploads(attemptCount);

  expect(await listRowStates()).toHaveLength(rowCount);
});
