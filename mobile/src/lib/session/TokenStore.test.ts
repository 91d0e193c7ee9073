import { snapshotRoute } from '@dutyline/core';
import { beforeEach, expect, it } from 'vitest';
import { buildErrorResponse, createBaseDependencies } from '../../../../tests/support/baseDependencies';

let handleRequest, store;

beforeEach(async () => {
  ({ handleRequest, tokens: store } = await createBaseDependencies());
  await store.saveToken('driver', 'first');
});

async function sendRefusedRequest(code, runDuringRequest = async () => {}) {
  handleRequest.mockImplementation(async () => {
    await runDuringRequest();
    return buildErrorResponse(401, code);
  });
  await expect(store.createSender('driver')(snapshotRoute, { query: {} })).rejects.toMatchObject({ code });
}

it('deletes a rejected token', async () => {
  await sendRefusedRequest('unauthorized');

  expect(await store.readToken('driver')).toBeNull();
});

it("keeps a deactivated driver's token for their unsent records", async () => {
  await sendRefusedRequest('account_deactivated');

  expect(await store.readToken('driver')).toBe('first');
});

it('keeps a token that replaced the rejected one during the request', async () => {
  await sendRefusedRequest('unauthorized', () => store.saveToken('driver', 'second'));

  expect(await store.readToken('driver')).toBe('second');
});
