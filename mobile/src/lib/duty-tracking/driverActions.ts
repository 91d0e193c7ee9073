import {
  assertStatusAllowed,
  blocksDriving,
  buildCertification,
  findExceptionRefusal,
  getDayInterval,
  RefusalError,
  type Account,
  type Equipment,
  type HosException,
  type StatusSelection,
} from '@dutyline/core';
import type { LocalDatabase } from '../database/LocalDatabase';
import { readVehicleDefects } from '../defects/defects';
import { readDriverLog, readRecentLog } from '../duty-log/readDriverLog';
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

export async function selectStatus(
  { companyCache, database, dutyTracker }: ActionDependencies,
  account: Account,
  selection: StatusSelection,
): Promise<void> {
  const { user, company } = account;
  assertStatusAllowed(selection.status, company, user);
  if (selection.status === 'D') {
    const defect = (
      await readVehicleDefects(database, companyCache.getFleet(user.id), dutyTracker.getState().equipment.vehicle?.id)
    ).find(blocksDriving);
    if (defect) throw new RefusalError('unsafe_defect', `defect ${defect.id} is unsafe and open`);
  }
  await dutyTracker.performAction({ type: 'statusSelected', driverId: user.id, selection });
}

/** Changes the given fields of the equipment, and keeps the others. */
export function selectEquipment(
  { companyCache, dutyTracker }: ActionDependencies,
  { user }: Account,
  { vehicleId, ...load }: Pick<Equipment, 'vehicleId'> & Partial<Equipment>,
): Promise<void> {
  const vehicle = companyCache.getFleet(user.id).vehicles.find(({ id }) => id === vehicleId) ?? null;
  return dutyTracker.performAction({
    type: 'equipmentSelected',
    equipment: { ...dutyTracker.getState().equipment, ...load, vehicle },
  });
}

export async function certifyDates(
  { database, dutyTracker }: ActionDependencies,
  { user, company }: Account,
  dates: string[],
): Promise<void> {
  const drafts = await database.runTransaction((reader) =>
    Promise.all(
      dates.map(async (date) => {
        const { events } = await readDriverLog(reader, user.id, getDayInterval(date, company.timezone));
        return { status: 'CERTIFICATION' as const, certification: buildCertification(events, date, company.timezone) };
      }),
    ),
  );
  await dutyTracker.performAction({ type: 'eventsEntered', driverId: user.id, drafts });
}

export async function claimException(
  { database, dutyTracker, clock }: ActionDependencies,
  { user, company }: Account,
  exception: HosException,
  note: string,
): Promise<void> {
  const { events } = await database.runTransaction((reader) => readRecentLog(reader, user.id, clock.now()));
  const refusal = findExceptionRefusal(events, exception, company, clock.now());
  if (refusal) throw new RefusalError(refusal, `the log rules out ${exception}`);
  await dutyTracker.performAction({ type: 'eventsEntered', driverId: user.id, drafts: [{ status: exception, note }] });
}

/** Hands the wheel to one of the two signed-in drivers (49 CFR 395 Appendix A 4.1.4(b)). */
export async function selectOperator({ dutyTracker, session }: ActionDependencies, operatorId: string): Promise<void> {
  if (dutyTracker.getState().engine.isMoving)
    throw new RefusalError('vehicle_moving', 'drivers cannot swap while the vehicle is in motion');
  await session.setPreferences({ operatorId });
}
