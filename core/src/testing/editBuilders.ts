import { buildTimeline } from '../duty-log';
import { applyChange, assertChangeValid, buildLogChange, planEdit } from '../log-edits';
import { MINUTE_MS } from '../time';
import { buildDutyEvent, getMinuteTimestamp, LOG_START_AT, TEST_DRIVER, TEST_INSTALLATION_ID } from './logBuilders';

export const EDIT_TIME_AT = getMinuteTimestamp(3000);
export const TEST_TIMEZONE = 'America/Chicago';
export const TEST_PERIOD_ID = '00000000-0000-4000-8000-000000000003';

/** ON, automatic D from minute 60 to 180, ON, and OFF from minute 240. Minute 1080 is midnight. */
export function buildShift() {
  return [
    { status: 'ON', startAt: getMinuteTimestamp(0) },
    { status: 'D', startAt: getMinuteTimestamp(60), origin: 'auto', drivingPeriodId: TEST_PERIOD_ID },
    { status: 'ON', startAt: getMinuteTimestamp(180), origin: 'auto', drivingPeriodId: TEST_PERIOD_ID },
    { status: 'OFF', startAt: getMinuteTimestamp(240) },
  ].map((draft, seq) => buildDutyEvent({ ...draft, seq }));
}

export function buildPlannedChange(events, plan, recordedAt = EDIT_TIME_AT) {
  return buildLogChange(events, plan, {
    editId: crypto.randomUUID(),
    driver: TEST_DRIVER,
    author: { ...TEST_DRIVER, firstName: 'Maria', lastName: 'Rivera' },
    timezone: TEST_TIMEZONE,
    origin: 'driver',
    recordState: 'active',
    recordedAt,
    counters: { installationId: TEST_INSTALLATION_ID, seq: events.length, sequenceId: 2 * events.length },
    createId: () => crypto.randomUUID(),
  }).change;
}

export function applyPlan(events, plan, addedPeriod?, recordedAt = EDIT_TIME_AT) {
  const change = buildPlannedChange(events, plan, recordedAt);
  assertChangeValid(events, change, recordedAt, addedPeriod);
  return applyChange(events, change);
}

export function planMinuteEdit(events, target, status, startMinute, endMinute) {
  const intent = {
    eventId: target?.id ?? null,
    status,
    startAt: getMinuteTimestamp(startMinute),
    endAt: endMinute === null ? null : getMinuteTimestamp(endMinute),
    manualLocation: 'Marion, IL',
    note: '',
    annotation: 'Correction',
  };
  return planEdit(events, intent, EDIT_TIME_AT);
}

export function applyEdit(events, target, status, startMinute, endMinute) {
  return applyPlan(events, planMinuteEdit(events, target, status, startMinute, endMinute));
}

export function formatTimeline(events) {
  return buildTimeline(events)
    .map(({ status, startAt }) => `${status}@${(Date.parse(startAt) - Date.parse(LOG_START_AT)) / MINUTE_MS}`)
    .join(' ');
}
