import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../../tests/support/setUpTestServer';

const server = setUpTestServer();

async function countChangeRowUpdates(transaction) {
  const { rows } =
    await sql`SELECT n_tup_upd AS count FROM pg_stat_xact_user_tables WHERE relname = 'fleet_changes'`.execute(
      transaction,
    );
  return rows[0].count;
}

it("writes a subject's change row once when a transaction changes the subject twice", async () => {
  const { vehicle } = await server.createFleet();

  const updateCount = await server.database.transaction().execute(async (transaction) => {
    const initialCount = await countChangeRowUpdates(transaction);
    for (const plate of ['FIRST', 'SECOND'])
      await transaction.updateTable('vehicles').set({ plate }).where('id', '=', vehicle.id).execute();
    await sql`SET CONSTRAINTS ALL IMMEDIATE`.execute(transaction);
    return (await countChangeRowUpdates(transaction)) - initialCount;
  });

  expect(updateCount).toBe(1);
});
