import { DUTY_STATUSES, TIMELINE_MARGIN_MS, toTimestamp, type DutyEvent, type Interval } from '@dutyline/core';
import type { SqlReader, Transaction } from '../database/LocalDatabase';

export const DUTY_EVENTS_TOPIC = 'duty_events';

/** Inserts `event`, or updates its record state, which is the only field that can change. */
export function saveEvent(transaction: Transaction, event: DutyEvent): Promise<void> {
  return transaction.writeRows(
    DUTY_EVENTS_TOPIC,
    `INSERT INTO duty_events (id, driver_id, vehicle_id, status, start_at, record_state, recorded)
     VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO UPDATE SET record_state = excluded.record_state`,
    [event.id, event.driverId, event.vehicleId, event.status, event.startAt, event.recordState, JSON.stringify(event)],
  );
}

/** Lists the driver's stored events of `interval`, with the neighbouring ones that the timeline needs. */
export async function listStoredEvents(reader: SqlReader, driverId: string, interval: Interval): Promise<DutyEvent[]> {
  const [openingRow] = await reader.selectRows<{ startAt: string }>(
    `SELECT start_at AS startAt FROM duty_events
     WHERE driver_id = ? AND start_at <= ? AND record_state = 'active' AND status IN (SELECT value FROM json_each(?))
     ORDER BY start_at DESC LIMIT 1`,
    [driverId, toTimestamp(interval.startMs), JSON.stringify(DUTY_STATUSES)],
  );
  const openingMs = openingRow ? Date.parse(openingRow.startAt) : interval.startMs;
  const rows = await reader.selectRows<Pick<DutyEvent, 'recordState'> & { recorded: string }>(
    `SELECT recorded, record_state AS recordState FROM duty_events
     WHERE driver_id = ? AND start_at >= ? AND start_at < ? ORDER BY start_at, rowid`,
    [driverId, toTimestamp(openingMs - TIMELINE_MARGIN_MS), toTimestamp(interval.endMs + TIMELINE_MARGIN_MS)],
  );
  return rows.map(({ recorded, recordState }) => ({ ...JSON.parse(recorded), recordState }));
}
