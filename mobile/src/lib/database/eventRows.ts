import {
  CLAIM_STATUSES,
  compareEvents,
  DUTY_STATUSES,
  getUtcDate,
  readStoredEvent,
  TIMELINE_MARGIN_MS,
  toTimestamp,
  type DutyEvent,
  type Interval,
} from '@dutyline/core';
import type { SqlReader, Transaction } from '../database/LocalDatabase';

export const DUTY_EVENTS_TOPIC = 'duty_events';

type EventRow = Pick<DutyEvent, 'recordState'> & { recorded: string };

function convertRowToEvent({ recorded, recordState }: EventRow): DutyEvent {
  return { ...readStoredEvent(JSON.parse(recorded)), recordState };
}

/** Inserts `event`, or advances its record state, which is the only field that can change. */
export function saveEvent(transaction: Transaction, event: DutyEvent): Promise<void> {
  const { id, driverId, vehicleId, status, startAt, recordState, certification } = event;
  return transaction.writeRows(
    DUTY_EVENTS_TOPIC,
    `INSERT INTO duty_events (id, driver_id, vehicle_id, status, start_at, record_state, certified_date, recorded)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET record_state = excluded.record_state
     WHERE record_state IN ('pending_edit', 'active') AND excluded.record_state != 'pending_edit'`,
    [id, driverId, vehicleId, status, startAt, recordState, certification?.date ?? null, JSON.stringify(event)],
  );
}

/** Only for an event that has not been uploaded. */
export async function replaceEvent(transaction: Transaction, event: DutyEvent): Promise<void> {
  await transaction.writeRows(DUTY_EVENTS_TOPIC, 'DELETE FROM duty_events WHERE id = ?', [event.id]);
  await saveEvent(transaction, event);
}

/**
 * Lists a driver's stored events of `interval`, with the neighbouring ones that the timeline needs, the earlier
 * claims of rule sets and exemptions, and the later
 * certifications of those days. `replacedIds` are active in the table but replaced by an unsent edit.
 */
export async function listStoredEvents(
  reader: SqlReader,
  driverId: string | null,
  interval: Interval,
  replacedIds: string[] = [],
): Promise<DutyEvent[]> {
  const [openingRow] = await reader.selectRows<{ startAt: string }>(
    `SELECT start_at AS startAt FROM duty_events
     WHERE driver_id IS ? AND start_at <= ? AND record_state = 'active'
       AND status IN (SELECT value FROM json_each(?)) AND id NOT IN (SELECT value FROM json_each(?))
     ORDER BY start_at DESC LIMIT 1`,
    [driverId, toTimestamp(interval.startMs), JSON.stringify(DUTY_STATUSES), JSON.stringify(replacedIds)],
  );
  const startAt = toTimestamp((openingRow ? Date.parse(openingRow.startAt) : interval.startMs) - TIMELINE_MARGIN_MS);
  const endAt = toTimestamp(interval.endMs + TIMELINE_MARGIN_MS);

  const rows = await reader.selectRows<EventRow>(
    `SELECT recorded, record_state AS recordState FROM duty_events WHERE driver_id IS ? AND start_at >= ? AND start_at < ?
     UNION ALL
     SELECT recorded, record_state FROM duty_events WHERE driver_id IS ? AND certified_date BETWEEN ? AND ? AND start_at >= ?`,
    [driverId, startAt, endAt, driverId, getUtcDate(Date.parse(startAt)), endAt, endAt],
  );
  const claimRows = await reader.selectRows<EventRow>(
    `SELECT recorded, recordState FROM (
       SELECT recorded, record_state AS recordState,
         row_number() OVER (PARTITION BY recorded ->> 'claim' ORDER BY start_at DESC, recorded ->> 'seq' DESC) AS recency
       FROM duty_events INDEXED BY duty_events_by_status
       WHERE driver_id IS ? AND status IN (SELECT value FROM json_each(?)) AND start_at < ? AND record_state = 'active'
     ) WHERE recency = 1`,
    [driverId, JSON.stringify(CLAIM_STATUSES), startAt],
  );
  return [...rows, ...claimRows].map(convertRowToEvent).sort(compareEvents);
}

/** Lists the malfunction and diagnostic events of every user of this phone. */
export async function listStoredFaultEvents(reader: SqlReader): Promise<DutyEvent[]> {
  const rows = await reader.selectRows<EventRow>(
    "SELECT recorded, record_state AS recordState FROM duty_events WHERE status LIKE 'MALFUNCTION%' OR status LIKE 'DIAGNOSTIC%'",
  );
  return rows.map(convertRowToEvent);
}

/** Undoes the `effects` of an edit that the server no longer has. */
export async function revertEditEffects(transaction: Transaction, effects: DutyEvent[]): Promise<void> {
  for (const { id, recordState } of effects) {
    const wasReplaced = recordState === 'inactive_changed';
    const statement = wasReplaced
      ? "UPDATE duty_events SET record_state = 'active' WHERE id = ?"
      : 'DELETE FROM duty_events WHERE id = ?';
    await transaction.writeRows(DUTY_EVENTS_TOPIC, statement, [id]);
  }
}

/** Removes the phone's copies of proposed events. The next pull brings those that the server has. */
export function deletePendingEvents(transaction: Transaction): Promise<void> {
  return transaction.writeRows(DUTY_EVENTS_TOPIC, "DELETE FROM duty_events WHERE record_state = 'pending_edit'");
}
