import { beforeAll, beforeEach, expect, it } from 'vitest';
import { setUpTestServer } from '../support/setUpTestServer';
import { createCompanyRecords, restoreTokens, sendToRoute } from './fixtures';
import { ROUTE_TABLE } from './routeTable';

const server = setUpTestServer();
const WRITING_ROUTES = Object.entries(ROUTE_TABLE).filter(([name]) => !name.startsWith('GET'));
const REQUEST_COUNT = 3;

let records;

beforeAll(async () => {
  ({ driverRecords: records } = await createCompanyRecords(server));
});
beforeEach(() => restoreTokens(server));

it.each(WRITING_ROUTES)('%s has no server error for concurrent copies of a request', async (name, route) => {
  const input = await route.buildInput(records);
  const token = route.callers === 'public' ? undefined : records[route.callers[0]].token;

  const responses = await Promise.all(
    Array.from({ length: REQUEST_COUNT }, () => sendToRoute(server, name, input, token)),
  );

  const statusCodes = responses.map(({ statusCode }) => statusCode);
  expect(statusCodes).toContain(route.successStatus);
  expect(statusCodes).not.toContain(500);
});
