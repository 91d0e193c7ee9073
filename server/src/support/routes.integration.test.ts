import { supportRoutes } from '@dutyline/core';
import { beforeEach, expect, it } from 'vitest';
import { sendRequest } from '../../../mobile/src/api/sendRequest';
import { setUpTestServer } from '../../../tests/support/setUpTestServer';
import { TEST_START_AT } from '../../../tests/support/testClock';

const server = setUpTestServer();

function buildRequest() {
  return {
    id: crypto.randomUUID(),
    language: 'pa',
    sender: '',
    replyAddress: 'harjit@example.com',
    message: 'ਮੇਰਾ ELD ਨਹੀਂ ਜੁੜ ਰਿਹਾ',
    requestedAt: TEST_START_AT,
  };
}

const createRequest = (body) => sendRequest(server.httpClient, supportRoutes.create, { body });

beforeEach(() => void server.smtp.messages.splice(0));

it('e-mails a chat request to support with its language and reply address', async () => {
  const request = buildRequest();

  await createRequest(request);
  await server.runJobs();

  expect(server.listMail('support@example.com')).toMatchObject([
    {
      subject: 'Dutyline chat request (pa)',
      replyTo: request.replyAddress,
      text: expect.stringContaining(request.message),
    },
  ]);
});

it('e-mails a repeated request once', async () => {
  const request = buildRequest();

  await createRequest(request);
  await createRequest(request);
  await server.runJobs();

  expect(server.smtp.messages).toHaveLength(1);
});

it('reports a request as forwarded only after the e-mail is sent', async () => {
  const received = await createRequest(buildRequest());

  await server.runJobs();

  const forwarded = await sendRequest(server.httpClient, supportRoutes.getState, { params: received });
  expect(received.state).toBe('received');
  expect(forwarded.state).toBe('forwarded');
});
