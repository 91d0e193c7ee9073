import { UNIDENTIFIED_USERNAME } from '../accounts';
import { formatGeoLocation, roundCoordinates, type Coordinates } from '../geo';
import { isDutyStatus, type DutyEvent, type DutyStatus, type User, type Vehicle } from '../schemas';
import {
  correctTime,
  correctTimestamp,
  getTimezoneAt,
  getUtcOffsetMinutes,
  toTimestamp,
  type Calendar,
  type ClockCorrection,
} from '../time';
import { addCheckValue, buildRegulatoryRows, SEQUENCE_ID_COUNT } from './regulatoryRows';

/** The next record numbers of one installation. */
export interface EventCounters {
  installationId: string;
  seq: number;
  /** The event sequence id of Appendix A 4.4.4.1, which wraps after FFFF. */
  sequenceId: number;
}

/** The server numbers its own records from F000. */
const MAX_FIRST_SEQUENCE_ID = 0xe000;

/** Each installation starts at its own sequence id, so that two phones' rows in one file rarely share one. */
export function createEventCounters(installationId: string): EventCounters {
  return { installationId, seq: 0, sequenceId: parseInt(installationId.slice(0, 8), 16) % MAX_FIRST_SEQUENCE_ID };
}

type LocationFields = Pick<DutyEvent, 'lat' | 'lon' | 'locationSource' | 'locationText'>;

/** A required field that is added to events needs a value here, which events that were stored without it also get. */
export const EVENT_FIELD_DEFAULTS = {
  recordState: 'active',
  coDriverId: null,
  coDriverName: '',
  drivingPeriodId: null,
  milesSinceFix: 0,
  odometer: null,
  engineHours: null,
  accumulatedMiles: null,
  elapsedEngineHours: null,
  note: '',
  isVinFromEngine: false,
  trailerNumbers: '',
  shippingDocument: '',
  hasMalfunction: false,
  hasDiagnostic: false,
  faultCode: null,
  certification: null,
  priorDuty: null,
  clockCorrectionMs: 0,
  stoppedAt: null,
  annotatedEventId: null,
  edit: null,
} satisfies Partial<DutyEvent>;

const BLANK_ENGINE_VALUES = {
  odometer: null,
  engineHours: null,
  accumulatedMiles: null,
  elapsedEngineHours: null,
};

/** What happened. `createDutyEvent` derives the other fields. */
export interface EventDraft
  extends
    Pick<DutyEvent, 'id' | 'status' | 'origin' | 'startAt'>,
    Partial<Pick<DutyEvent, keyof typeof EVENT_FIELD_DEFAULTS | 'authorId' | 'recordedAt' | 'claim'>> {
  coordinates?: Coordinates;
  /** Used when there are no `coordinates`. */
  manualLocation?: string;
  hasPositioningMalfunction?: boolean;
}

export interface EventContext {
  /** Null for unassigned driving. */
  driver: Pick<User, 'id' | 'eldUsername'> | null;
  vehicle: Pick<Vehicle, 'id' | 'unitNumber' | 'vin'> | null;
  /** The home terminal's. */
  timezone: Calendar;
  /** The duty status in effect just before the event. */
  previousStatus: DutyStatus | undefined;
  counters: EventCounters;
}

/** Rounds to the precision of Appendix A 4.3.1.6: about 10 miles during PC, otherwise about 1 mile. */
export function roundEventCoordinates(coordinates: Coordinates, isPersonalConveyance: boolean): Coordinates {
  return roundCoordinates(coordinates, isPersonalConveyance ? 1 : 2);
}

function buildLocationFields(
  coordinates: Coordinates | undefined,
  manualLocation: string,
  hasPositioningMalfunction: boolean,
): LocationFields {
  if (hasPositioningMalfunction)
    return { lat: null, lon: null, locationSource: 'malfunction', locationText: manualLocation };
  if (coordinates) return { ...coordinates, locationSource: 'gps', locationText: formatGeoLocation(coordinates) };
  return { lat: null, lon: null, locationSource: manualLocation ? 'manual' : 'none', locationText: manualLocation };
}

/** Builds the immutable record of `draft`, and the counters for the next record. */
export function createDutyEvent(
  draft: EventDraft,
  context: EventContext,
): { event: DutyEvent; counters: EventCounters } {
  const { coordinates, manualLocation = '', hasPositioningMalfunction = false, ...recordedFields } = draft;
  const { driver, vehicle, timezone, previousStatus, counters } = context;
  const isPersonalConveyance = (isDutyStatus(draft.status) ? draft.status : previousStatus) === 'PC';
  // Appendix A 4.7.3(b)(2): during PC, only power events have miles and engine hours.
  const hidesEngineValues = isPersonalConveyance && draft.status !== 'POWER_UP' && draft.status !== 'SHUT_DOWN';
  const startMs = Date.parse(draft.startAt);
  const roundedCoordinates = coordinates && roundEventCoordinates(coordinates, isPersonalConveyance);

  const fields: Omit<DutyEvent, 'regulatoryRows'> = {
    ...EVENT_FIELD_DEFAULTS,
    authorId: driver?.id ?? null,
    recordedAt: draft.startAt,
    ...recordedFields,
    ...(hidesEngineValues && BLANK_ENGINE_VALUES),
    ...buildLocationFields(roundedCoordinates, manualLocation, hasPositioningMalfunction),
    installationId: counters.installationId,
    seq: counters.seq,
    driverId: driver?.id ?? null,
    eldUsername: driver?.eldUsername ?? UNIDENTIFIED_USERNAME,
    vehicleId: vehicle?.id ?? null,
    unitNumber: vehicle?.unitNumber ?? '',
    vin: vehicle?.vin ?? '',
    utcOffsetMinutes: getUtcOffsetMinutes(startMs, getTimezoneAt(startMs, timezone)),
  };
  const regulatoryRows = buildRegulatoryRows(fields, previousStatus, counters.sequenceId);
  return {
    event: { ...fields, regulatoryRows },
    counters: {
      ...counters,
      seq: counters.seq + 1,
      sequenceId: (counters.sequenceId + regulatoryRows.length) % SEQUENCE_ID_COUNT,
    },
  };
}

function updateCheckValues(event: DutyEvent): DutyEvent {
  return { ...event, regulatoryRows: event.regulatoryRows.map((row) => addCheckValue(event, row)) };
}

/** Returns an event that was recorded on an unconfirmed clock with its true time. It keeps its id and its numbers. */
export function correctEventTimes(event: DutyEvent, correction: ClockCorrection, timezone: string): DutyEvent {
  const recordedStartMs = Date.parse(event.startAt);
  const startMs = correctTime(recordedStartMs, correction);
  return updateCheckValues({
    ...event,
    startAt: toTimestamp(startMs),
    recordedAt: correctTimestamp(event.recordedAt, correction),
    stoppedAt: event.stoppedAt && correctTimestamp(event.stoppedAt, correction),
    clockCorrectionMs: event.clockCorrectionMs + startMs - recordedStartMs,
    utcOffsetMinutes: getUtcOffsetMinutes(startMs, timezone),
  });
}

/** Returns `event` with the UTC offset of `timezone`, so that a change of the terminal's zone distorts no duration. */
export function convertEventTimezone(event: DutyEvent, timezone: string): DutyEvent {
  const utcOffsetMinutes = getUtcOffsetMinutes(Date.parse(event.startAt), timezone);
  return utcOffsetMinutes === event.utcOffsetMinutes ? event : updateCheckValues({ ...event, utcOffsetMinutes });
}
