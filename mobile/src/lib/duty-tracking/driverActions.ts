import {
  assertStatusAllowed,
  blocksDriving,
  buildCertification,
  buildTimeline,
  findStatusAt,
  getCombination,
  getDayInterval,
  getLogSettings,
  isDefined,
  isMovingStatus,
  isRepeatedSelection,
  isSameDayContent,
  listCertifications,
  RefusalError,
  SECOND_MS,
  toTimestamp,
  type Account,
  type Certification,
  type Combination,
  type Drive,
  type DutyEvent,
  type Equipment,
  type LoadCorrection,
  type StatusSelection,
} from '@dutyline/core';
import type { LocalDatabase, SqlReader } from '../database/LocalDatabase';
import { readCombinationDefects } from '../defects/defects';
import { readDriverLog } from '../duty-log/readDriverLog';
import type { CompanyCache } from '../session/CompanyCache';
import type { Session } from '../session/Session';
import type { AppClock } from '../time/AppClock';
import type { DutyTracker } from './DutyTracker';

export interface ActionDependencies {
  clock: AppClock;
  companyCache: CompanyCache;
  database: LocalDatabase;
  dutyTracker: DutyTracker;
  session: Session;
}

async function assertSafeToDrive(
  { companyCache, database }: ActionDependencies,
  userId: string,
  combination: Combination,
): Promise<void> {
  const defect = (await readCombinationDefects(database, companyCache.getFleet(userId), combination)).find(
    blocksDriving,
  );
  if (defect) throw new RefusalError('unsafe_defect', `defect ${defect.id} is unsafe and open`);
}

/** A co-driver who selects D, PC or YM also becomes the operator. */
export async function changeStatus(
  dependencies: ActionDependencies,
  account: Account,
  selection: StatusSelection,
): Promise<void> {
  const { clock, database, dutyTracker } = dependencies;
  const { user, company } = account;
  assertStatusAllowed(selection.status, company, user);
  const combination = getCombination(dutyTracker.getState().equipment);
  if (selection.status === 'D') await assertSafeToDrive(dependencies, user.id, combination);
  if (isMovingStatus(selection.status) && dutyTracker.store.getState().operatorId !== user.id)
    await changeOperator(dependencies, user.id);

  const { events } = await database.runTransaction((reader) =>
    readDriverLog(reader, user.id, { startMs: clock.now(), endMs: clock.now() }),
  );
  const currentEvent = findStatusAt(buildTimeline(events), toTimestamp(clock.now()));
  const isRepeat = currentEvent?.vehicleId === combination.vehicleId && isRepeatedSelection(selection, currentEvent);
  await dutyTracker.performAction({ type: 'statusSelected', driverId: user.id, selection, isRepeat });
}

/** Records the location that the driver typed for `event`, which was recorded without one. */
export function enterMissingLocation(
  { dutyTracker }: ActionDependencies,
  { user }: Account,
  { id, startAt }: DutyEvent,
  manualLocation: string,
): Promise<void> {
  const draft = {
    status: 'LOCATION_ENTRY' as const,
    annotatedEventId: id,
    startAt,
    manualLocation,
  };
  return dutyTracker.performAction({ type: 'eventsEntered', driverId: user.id, drafts: [draft] });
}

/** Changes the given fields of the equipment, and keeps the others. In D, what is added must be safe. */
export async function changeEquipment(
  dependencies: ActionDependencies,
  { user }: Account,
  { vehicleId, ...load }: Pick<Equipment, 'vehicleId'> & Partial<Equipment>,
): Promise<void> {
  const { companyCache, dutyTracker } = dependencies;
  const { equipment: previous, operatorStatus } = dutyTracker.store.getState();
  const vehicle = companyCache.getFleet(user.id).vehicles.find(({ id }) => id === vehicleId) ?? null;
  const equipment = { ...previous, ...load, vehicle };
  if (operatorStatus === 'D') {
    await assertSafeToDrive(dependencies, user.id, {
      vehicleId: vehicleId === previous.vehicle?.id ? null : vehicleId,
      trailerNumbers: equipment.trailerNumbers === previous.trailerNumbers ? '' : equipment.trailerNumbers,
    });
  }
  await dutyTracker.performAction({ type: 'equipmentSelected', equipment });
}

async function readNewCertification(
  reader: SqlReader,
  { user, company }: Account,
  date: string,
): Promise<Certification | undefined> {
  const settings = getLogSettings({ user, company });
  const { events } = await readDriverLog(reader, user.id, getDayInterval(date, settings));
  const certification = buildCertification(events, date, settings);
  const isRepeat = listCertifications(events, date).some((previous) => isSameDayContent(previous, certification));
  return isRepeat ? undefined : certification;
}

/** A day that is certified as it stands gets no second certification. */
export function certifyDates(
  { database, dutyTracker }: ActionDependencies,
  account: Account,
  dates: string[],
): Promise<void> {
  return dutyTracker.performStoredAction(async () => {
    const certifications = await database.runTransaction((reader) =>
      Promise.all(dates.map((date) => readNewCertification(reader, account, date))),
    );
    const drafts = certifications
      .filter(isDefined)
      .map((certification) => ({ status: 'CERTIFICATION' as const, certification }));
    return { type: 'eventsEntered', driverId: account.user.id, drafts };
  });
}

/** Records the trailers and the shipping document of a past day, at that day's last second. */
export function correctDayLoad(
  { dutyTracker }: ActionDependencies,
  { user, company }: Account,
  date: string,
  correction: LoadCorrection,
): Promise<void> {
  const startAt = toTimestamp(getDayInterval(date, getLogSettings({ user, company })).endMs - SECOND_MS);
  const draft = { ...correction, status: 'LOAD_CORRECTION' as const, startAt };
  return dutyTracker.performAction({ type: 'eventsEntered', driverId: user.id, drafts: [draft] });
}

export function declineDrive({ dutyTracker }: ActionDependencies, { user }: Account, { id }: Drive): Promise<void> {
  return dutyTracker.performAction({
    type: 'eventsEntered',
    driverId: user.id,
    drafts: [{ status: 'DRIVE_DECLINED', annotatedEventId: id }],
  });
}

/** Sets `operatorId` to one of the two signed-in drivers (49 CFR 395 Appendix A 4.1.4(b)). */
export async function changeOperator({ dutyTracker, session }: ActionDependencies, operatorId: string): Promise<void> {
  if (dutyTracker.getState().engine.isMoving)
    throw new RefusalError('vehicle_moving', 'drivers cannot swap while the vehicle is in motion');
  await session.setPreferences({ operatorId });
}
