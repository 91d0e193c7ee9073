import type { Finding, FindingKind, User } from '@dutyline/core';

export type FindingAction =
  'review' | 'assign' | 'remind' | 'openLog' | 'openDriver' | 'openTruck' | 'updateDates' | 'dismiss' | 'reopen';

/** Without the first, the next is the main action. */
const ACTIONS_BY_KIND: Record<FindingKind, FindingAction[]> = {
  malfunction: ['review', 'remind', 'openLog'],
  violation: ['review', 'openLog', 'remind'],
  expiring_credential: ['updateDates', 'remind'],
  device_offline: ['openDriver', 'openTruck'],
  unassigned_driving: ['assign', 'remind'],
  odometer_gap: ['review', 'openTruck'],
  personal_conveyance: ['openLog', 'review', 'remind'],
  yard_move: ['openLog', 'review', 'remind'],
  document_mismatch: ['openLog', 'review', 'remind'],
  missing_dvir: ['remind', 'review', 'openLog'],
  uncertified_log: ['remind', 'openLog'],
  missing_field: ['remind', 'openLog'],
};

/** Lists what `manager` can do about a finding of `driver`, the main action first. */
export function listFindingActions(
  { kind, state, driverId, vehicleId }: Finding,
  manager: User,
  driver: User | undefined,
): FindingAction[] {
  const canChange = manager.accessLevel === 'full';
  const canResolve = canChange && state === 'open';
  const isAvailable: Record<FindingAction, boolean> = {
    review: canResolve,
    assign: canResolve && driverId === null,
    remind: canResolve && driver?.active === true && driver.id !== manager.id,
    openLog: driverId !== null,
    openDriver: driverId !== null,
    openTruck: vehicleId !== null,
    updateDates: canResolve,
    dismiss: canResolve,
    reopen: canChange && (state === 'reviewed' || state === 'dismissed'),
  };
  return ACTIONS_BY_KIND[kind].concat('dismiss', 'reopen').filter((action) => isAvailable[action]);
}
