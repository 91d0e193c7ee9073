import { snapshotRoute } from '@dutyline/core';
import { createMemoryStorage } from '../../../../tests/support/phoneStorage';
import { ApiError } from '../../api/errors';
import { sendRequest } from '../../api/sendRequest';
import { TokenStore } from './TokenStore';

jest.mock('../../api/sendRequest');

let store;

beforeEach(async () => {
  store = new TokenStore({ secureStorage: createMemoryStorage() });
  await store.saveToken('driver', 'first');
});

async function sendRefusedRequest(code, runDuringRequest = async () => {}) {
  jest.mocked(sendRequest).mockImplementation(async () => {
    await runDuringRequest();
    throw new ApiError(401, code, '');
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
