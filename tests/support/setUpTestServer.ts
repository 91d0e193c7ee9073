import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { TestServer } from './TestServer';

/** Starts one server for the test file. Each test starts at TEST_START_AT with no rate limit in effect. */
export function setUpTestServer() {
  const server = new TestServer();
  beforeAll(async () => {
    await server.start();
  });
  beforeEach(async () => {
    server.clock.offsetMs = 0;
    await server.database.deleteFrom('rateLimits').execute();
  });
  afterEach(() => server.stopPhones());
  afterAll(() => server.stop());
  return server;
}
