import {
  assertChangeValid,
  assertStatusesAllowed,
  buildLogChange,
  expandToLogDays,
  listAnswerEffects,
  listChangeEffects,
  listPreviewIntervals,
  mergeById,
  parseTimeRange,
  planDriveAddition,
  planEdit,
  toTimestamp,
  type ChangePlan,
  type Drive,
  type DutyEvent,
  type EditIntent,
  type EditRequest,
  type EventCounters,
  type Interval,
  type LogChange,
  type LogEdit,
  type Snapshot,
} from '@dutyline/core';
import type { BaseServices } from '../appServices';
import type { Transaction } from '../database/LocalDatabase';
import { readEventCounters, storedEventCounters } from '../duty-log/eventCounters';
import { readDriverLog } from '../duty-log/readDriverLog';
import { enqueueRecord } from '../sync/queueRows';

type EditorServices = Pick<BaseServices, 'adapters' | 'clock' | 'database'>;
type PlanChange = (events: DutyEvent[], nowAt: string) => ChangePlan;

/** Reads what a preview of a change within `range` needs, with `readInterval` as the source. */
export async function readPreviewEvents(
  range: Interval,
  nowMs: number,
  readInterval: (interval: Interval) => Promise<{ events: DutyEvent[] }>,
): Promise<DutyEvent[]> {
  const logs = await Promise.all(listPreviewIntervals(range, nowMs).map(readInterval));
  return mergeById(
    [],
    logs.flatMap(({ events }) => events),
  );
}

/** Builds and validates the change that `planChange` describes. For a preview, omit `counters`. */
export function buildValidChange(
  { adapters, clock }: EditorServices,
  { user, company }: Pick<Snapshot, 'user' | 'company'>,
  events: DutyEvent[],
  {
    planChange,
    claimedDrive,
    counters = { installationId: user.id, seq: 0, sequenceId: 0 },
  }: { planChange: PlanChange; claimedDrive?: Drive; counters?: EventCounters },
): { id: string; recordedAt: string; change: LogChange; counters: EventCounters } {
  const id = adapters.createUuid();
  const recordedAt = toTimestamp(clock.now());
  const built = buildLogChange(events, planChange(events, recordedAt), {
    editId: id,
    recordedAt,
    counters,
    driver: user,
    author: user,
    timezone: company.timezone,
    origin: claimedDrive ? 'unassigned' : 'driver',
    recordState: 'active',
    createId: adapters.createUuid,
  });
  assertChangeValid(events, built.change, recordedAt, claimedDrive);
  assertStatusesAllowed(events, built.change, company, user);
  return { id, recordedAt, ...built };
}

function enqueueLogEdit(
  transaction: Transaction,
  driverId: string,
  edit: LogEdit,
  effects: DutyEvent[],
): Promise<void> {
  const occurredAt = [edit.recordedAt, ...effects.map(({ startAt }) => startAt)].reduce((earliest, time) =>
    time < earliest ? time : earliest,
  );
  return enqueueRecord(transaction, {
    kind: 'logEdit',
    ownerId: driverId,
    recordId: edit.id,
    occurredAt,
    payload: { edit, effects },
  });
}

function recordChange(
  services: EditorServices,
  account: Snapshot,
  range: Interval,
  planChange: PlanChange,
  claimedDrive?: Drive,
): Promise<void> {
  const driverId = account.user.id;
  return services.database.runTransaction(async (transaction) => {
    const events = await readPreviewEvents(range, services.clock.now(), (interval) =>
      readDriverLog(transaction, driverId, interval),
    );
    const { counters, ...record } = buildValidChange(services, account, events, {
      planChange,
      claimedDrive,
      counters: await readEventCounters(transaction),
    });
    const edit: LogEdit = claimedDrive
      ? { ...record, kind: 'claim', drivingPeriodId: claimedDrive.id }
      : { ...record, kind: 'edit' };
    await storedEventCounters.write(transaction, counters);
    await enqueueLogEdit(transaction, driverId, edit, listChangeEffects(events, record.change));
  });
}

export function editLog(services: EditorServices, account: Snapshot, intent: EditIntent): Promise<void> {
  const range = parseTimeRange({ startAt: intent.startAt, endAt: intent.endAt ?? toTimestamp(services.clock.now()) });
  return recordChange(services, account, range, (events, nowAt) => planEdit(events, intent, nowAt));
}

export function planClaim({ vehicles }: Snapshot, drive: Drive, annotation: string): PlanChange {
  return (events) =>
    planDriveAddition(events, drive, vehicles.find(({ id }) => id === drive.vehicleId) ?? null, annotation);
}

export function claimDrive(
  services: EditorServices,
  account: Snapshot,
  drive: Drive,
  annotation: string,
): Promise<void> {
  return recordChange(services, account, parseTimeRange(drive), planClaim(account, drive, annotation), drive);
}

export function answerEditRequest(
  { adapters, clock, database }: EditorServices,
  { company }: Snapshot,
  request: EditRequest,
  isAccepted: boolean,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const recordedAt = toTimestamp(clock.now());
    const { events } = await readDriverLog(
      transaction,
      request.driverId,
      expandToLogDays(request.proposed, company.timezone),
    );
    const effects = listAnswerEffects(events, request, isAccepted, company.timezone, recordedAt);
    await enqueueLogEdit(
      transaction,
      request.driverId,
      { kind: 'answer', id: adapters.createUuid(), recordedAt, requestId: request.id, isAccepted },
      effects,
    );
  });
}

/** The driving stays in this driver's log until the co-driver accepts it. */
export function offerDriveToCoDriver(
  { adapters, clock, database }: EditorServices,
  { user }: Snapshot,
  eventId: string,
  annotation: string,
): Promise<void> {
  const edit: LogEdit = {
    kind: 'reassignment',
    id: adapters.createUuid(),
    recordedAt: toTimestamp(clock.now()),
    eventId,
    annotation,
  };
  return database.runTransaction((transaction) => enqueueLogEdit(transaction, user.id, edit, []));
}
