import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../../tests/support/setUpTestServer';

const server = setUpTestServer();

it('turns query compilation off on its connections', async () => {
  const { rows } = await sql`SHOW jit`.execute(server.database);

  expect(rows).toEqual([{ jit: 'off' }]);
});
