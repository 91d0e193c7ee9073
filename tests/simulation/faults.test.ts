import { getViolationId } from '@dutyline/core';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { listDriverViolations } from '../../server/src/logbook/violations/queries';
import { TEST_START_AT } from '../support/testClock';
import { TestServer } from '../support/TestServer';
import { SIMULATION_SEEDS } from './SeededRandom';
import { simulateFleet } from './simulateFleet';

/** An edit that another change has overtaken is refused by design, and the driver is told. */
const CONFLICT_CODES = ['edit_outdated'];

const mapSorted = (rows, getText) => rows.map(getText).sort();

async function listServerRecords({ database }, { driver, vehicle }) {
  const { rows } = await sql`
    SELECT 'event' AS kind, id::text AS key FROM duty_events 
      WHERE (driver_id = ${driver.user.id} OR vehicle_id = ${vehicle.id}) AND recorded ->> 'edit' IS NULL
    UNION ALL SELECT 'dvir', id::text FROM dvirs WHERE vehicle_id = ${vehicle.id}
    UNION ALL SELECT 'fuelReceipt', id::text FROM fuel_receipts WHERE vehicle_id = ${vehicle.id}
    UNION ALL SELECT 'logEdit', id::text FROM log_edits WHERE driver_id = ${driver.user.id}
    UNION ALL SELECT 'position', to_char(at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') FROM positions WHERE vehicle_id = ${vehicle.id}
  `.execute(database);
  return mapSorted(rows, ({ kind, key }) => `${kind} ${key}`);
}

function listPhoneRecords({ sqlite }) {
  const statement = sqlite.prepare(`
    SELECT kind, iif(kind = 'position', occurred_at, record_id) AS key FROM queue_audit
    WHERE kind IN ('event', 'dvir', 'fuelReceipt', 'logEdit', 'position') AND record_id NOT IN (
      SELECT record_id FROM sync_queue WHERE kind = 'logEdit' AND state = 'failed')`);
  return mapSorted(statement.all(), ({ kind, key }) => `${kind} ${key}`);
}

describe.each(SIMULATION_SEEDS)('20 phones after 8 days of faults, seed %i', (seed) => {
  let server;
  let trucks;

  beforeAll(async () => {
    server = await new TestServer().start();
    trucks = await simulateFleet(server, seed);
  }, 600_000);
  afterAll(() => server.stopPhones().then(() => server.stop()));

  it('have delivered every record exactly once', async () => {
    for (const truck of trucks) expect(await listServerRecords(server, truck)).toEqual(listPhoneRecords(truck.phone));
  });

  it('have had an edit refused only for a conflict', () => {
    const refusals = trucks.flatMap(({ phone }) =>
      phone.sqlite
        .prepare("SELECT owner_id, error_code AS code, error_message FROM sync_queue WHERE state = 'failed'")
        .all(),
    );

    expect(refusals.filter(({ code }) => !CONFLICT_CODES.includes(code))).toEqual([]);
  });

  it('have the same logs as the server', async () => {
    for (const { driver, phone } of trucks)
      expect((await phone.readLog()).events).toEqual(await server.readEvents(driver));
  });

  it('compute the violations that the server has stored', async () => {
    for (const {
      driver: { user },
      phone,
    } of trucks) {
      const stored = (await listDriverViolations(server.database, user.id, TEST_START_AT)).filter(
        ({ state }) => state !== 'withdrawn',
      );

      const { violations } = await phone.evaluateHos();

      expect(mapSorted(violations, (violation) => getViolationId(user.id, violation))).toEqual(
        mapSorted(stored, ({ id }) => id),
      );
    }
  });
});
