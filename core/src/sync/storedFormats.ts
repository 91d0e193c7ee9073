import type { z } from 'zod';
import { EVENT_FIELD_DEFAULTS } from '../duty-log';
import { dvirSchema, removeInputLimits, type DutyEvent, type EditRequest, type LogChange } from '../schemas';

// Recorded JSON is never rewritten, so it can lack the fields that were added since. These are its only readers.

type DefaultedEventField = keyof typeof EVENT_FIELD_DEFAULTS;
export type StoredEvent = Omit<DutyEvent, DefaultedEventField> & Partial<Pick<DutyEvent, DefaultedEventField>>;
export type StoredLogChange = Omit<LogChange, 'events'> & { events: StoredEvent[] };
export type StoredDvir = z.input<typeof dvirSchema>;

export function readStoredEvent(event: StoredEvent): DutyEvent {
  // Object.assign is several times faster than two spreads for an object of this size.
  return Object.assign({}, EVENT_FIELD_DEFAULTS, event);
}

function readStoredLogChange(change: StoredLogChange): LogChange {
  return { ...change, events: change.events.map(readStoredEvent) };
}

export function readStoredEditRequest(
  request: Omit<EditRequest, 'proposed'> & { proposed: StoredLogChange },
): EditRequest {
  return { ...request, proposed: readStoredLogChange(request.proposed) };
}

/** Returns the reader of a record whose added fields have defaults in `schema`. */
export function createStoredReader<Schema extends z.ZodType>(schema: Schema): (stored: unknown) => z.output<Schema> {
  const storedSchema = removeInputLimits(schema);
  return (stored) => storedSchema.parse(stored);
}

export const readStoredDvir = createStoredReader(dvirSchema);
