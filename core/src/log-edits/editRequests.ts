import { getFullName } from '../accounts';
import { filterUncertifiedDates, listDrivingPeriods, type DrivingPeriod, type EventCounters } from '../duty-log';
import { RefusalError, type DutyEvent, type EditRequest, type User } from '../schemas';
import type { Calendar } from '../time';
import { buildLogChange, type ChangeContext, type ChangePlan } from './buildLogChange';
import { listChangeEffects, listRejectionEffects } from './changeEffects';
import { listChangedDates } from './previewChange';
import { assertChangeValid } from './validateChange';

/** Returns the driving period that an assignment or a reassignment adds. */
export function getRequestedPeriod({ proposed }: Pick<EditRequest, 'proposed'>): DrivingPeriod | undefined {
  return listDrivingPeriods(listChangeEffects([], proposed))[0];
}

function assertRequestValid(events: DutyEvent[], request: EditRequest, nowAt: string): void {
  assertChangeValid(events, request.proposed, nowAt, request.kind === 'edit' ? undefined : getRequestedPeriod(request));
}

/** Builds a valid request, whose events have no effect until the driver accepts it. */
export function buildEditRequest(
  kind: EditRequest['kind'],
  events: DutyEvent[],
  plan: ChangePlan,
  context: Omit<ChangeContext, 'origin' | 'recordState'> & { driver: User },
): { request: EditRequest; counters: EventCounters } {
  const { change, counters } = buildLogChange(events, plan, {
    ...context,
    origin: kind === 'assignment' ? 'unassigned' : 'edit',
    recordState: 'pending_edit',
  });
  const request: EditRequest = {
    id: context.editId,
    kind,
    driverId: context.driver.id,
    eventIds: change.replacedEventIds,
    drivingPeriodId: kind === 'edit' ? null : (getRequestedPeriod({ proposed: change })?.id ?? null),
    proposedBy: context.author.id,
    proposerName: getFullName(context.author),
    proposedAt: context.recordedAt,
    proposed: change,
    annotation: plan.annotation,
    state: 'pending',
  };
  assertRequestValid(events, request, context.recordedAt);
  return { request, counters };
}

/** 49 CFR 395.30(d): a carrier's edit applies only to days that the driver has certified. */
export function listDatesToCertifyFirst(
  events: DutyEvent[],
  { kind, proposed }: EditRequest,
  calendar: Calendar,
): string[] {
  return kind === 'edit' ? filterUncertifiedDates(events, listChangedDates(events, proposed, calendar), calendar) : [];
}

/** Returns the events that the driver's answer changes, or throws when the request cannot be answered that way. */
export function listAnswerEffects(
  events: DutyEvent[],
  request: EditRequest,
  isAccepted: boolean,
  calendar: Calendar,
  nowAt: string,
): DutyEvent[] {
  const isAnswerable = isAccepted ? request.state === 'pending' : request.state !== 'accepted';
  if (!isAnswerable) throw new RefusalError('edit_outdated', `edit request ${request.id} is ${request.state}`);
  if (!isAccepted) return listRejectionEffects(request.proposed);

  assertRequestValid(events, request, nowAt);
  const uncertifiedDates = listDatesToCertifyFirst(events, request, calendar);
  if (uncertifiedDates.length > 0)
    throw new RefusalError('day_not_certified', `${uncertifiedDates.join(', ')} must be certified first`);
  return listChangeEffects(events, request.proposed);
}
