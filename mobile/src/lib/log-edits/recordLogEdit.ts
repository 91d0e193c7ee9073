import {
  assertChangeValid,
  assertStatusesAllowed,
  buildLogChange,
  deduplicateById,
  expandToLogDays,
  getLogSettings,
  listAnswerEffects,
  listChangeEffects,
  listPreviewIntervals,
  parseTimeRange,
  planDriveClaim,
  planEdit,
  RefusalError,
  toTimestamp,
  type Account,
  type ChangePlan,
  type Drive,
  type DutyEvent,
  type EditIntent,
  type EditRequest,
  type EventCounters,
  type Fleet,
  type Interval,
  type LogChange,
  type LogEdit,
} from '@dutyline/core';
import type { Transaction } from '../database/LocalDatabase';
import { readEventCounters, storedEventCounters } from '../duty-log/eventCounters';
import { readDriverLog } from '../duty-log/readDriverLog';
import type { EnqueueDependencies } from '../records/enqueueNow';
import { enqueueRecord } from '../records/queueRows';
import type { CompanyCache } from '../session/CompanyCache';

type PlanChange = (events: DutyEvent[], nowAt: string) => ChangePlan;

/** Reads what a preview of a change within `range` needs, with `readInterval` as the source. */
export async function readPreviewEvents(
  range: Interval,
  nowMs: number,
  readInterval: (interval: Interval) => Promise<{ events: DutyEvent[] }>,
): Promise<DutyEvent[]> {
  const logs = await Promise.all(listPreviewIntervals(range, nowMs).map(readInterval));
  return deduplicateById(logs.flatMap(({ events }) => events));
}

/** Builds and validates the change that `planChange` describes. For a preview, omit `counters`. */
export function buildValidChange(
  { adapters, clock }: EnqueueDependencies,
  { user, company }: Account,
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
    timezone: getLogSettings({ user, company }),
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
  let occurredAt = edit.recordedAt;
  for (const { startAt } of effects) {
    if (startAt < occurredAt) occurredAt = startAt;
  }
  return enqueueRecord(transaction, {
    kind: 'logEdit',
    ownerId: driverId,
    recordId: edit.id,
    occurredAt,
    payload: { edit, effects },
  });
}

function recordChange(
  dependencies: EnqueueDependencies,
  account: Account,
  range: Interval,
  planChange: PlanChange,
  claimedDrive?: Drive,
): Promise<void> {
  const driverId = account.user.id;
  return dependencies.database.runTransaction(async (transaction) => {
    const events = await readPreviewEvents(range, dependencies.clock.now(), (interval) =>
      readDriverLog(transaction, driverId, interval),
    );
    const { counters, ...record } = buildValidChange(dependencies, account, events, {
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

export function editLog(dependencies: EnqueueDependencies, account: Account, intent: EditIntent): Promise<void> {
  const range = parseTimeRange({
    startAt: intent.startAt,
    endAt: intent.endAt ?? toTimestamp(dependencies.clock.now()),
  });
  return recordChange(dependencies, account, range, (events, nowAt) => planEdit(events, intent, nowAt));
}

export function planClaim({ vehicles }: Fleet, drive: Drive, annotation: string): PlanChange {
  return (events) =>
    planDriveClaim(events, drive, vehicles.find(({ id }) => id === drive.vehicleId) ?? null, annotation);
}

export function claimDrive(
  dependencies: EnqueueDependencies & { companyCache: CompanyCache },
  account: Account,
  drive: Drive,
  annotation: string,
): Promise<void> {
  const fleet = dependencies.companyCache.getFleet(account.user.id);
  return recordChange(dependencies, account, parseTimeRange(drive), planClaim(fleet, drive, annotation), drive);
}

export function answerEditRequest(
  { adapters, clock, database }: EnqueueDependencies,
  { user, company }: Account,
  request: EditRequest,
  isAccepted: boolean,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const recordedAt = toTimestamp(clock.now());
    const { events } = await readDriverLog(
      transaction,
      request.driverId,
      expandToLogDays(request.proposed, getLogSettings({ user, company })),
    );
    const isRejected = events.some(({ edit, recordState }) => edit?.id === request.id && recordState === 'rejected');
    if (isRejected && !isAccepted) return;
    if (isRejected) throw new RefusalError('edit_outdated', `edit request ${request.id} is rejected`);
    const effects = listAnswerEffects(events, request, isAccepted, getLogSettings({ user, company }), recordedAt);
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
  { adapters, clock, database }: EnqueueDependencies,
  { user }: Account,
  eventId: string,
  annotation: string,
  restoresRest = false,
): Promise<void> {
  const edit: LogEdit = {
    kind: 'reassignment',
    restoresRest,
    id: adapters.createUuid(),
    recordedAt: toTimestamp(clock.now()),
    eventId,
    annotation,
  };
  return database.runTransaction((transaction) => enqueueLogEdit(transaction, user.id, edit, []));
}

/** The server makes the change, so the drive stays in the log until the phone has a signal. */
export function requestDriveReturn(
  { adapters, clock, database }: EnqueueDependencies,
  { user }: Account,
  eventId: string,
  annotation: string,
): Promise<void> {
  const edit: LogEdit = {
    kind: 'return',
    id: adapters.createUuid(),
    recordedAt: toTimestamp(clock.now()),
    eventId,
    annotation,
  };
  return database.runTransaction((transaction) => enqueueLogEdit(transaction, user.id, edit, []));
}
