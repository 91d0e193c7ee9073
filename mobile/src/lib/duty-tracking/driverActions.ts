import {
  assertStatusAllowed,
  blocksDriving,
  buildCertification,
  findExceptionRefusal,
  getDayInterval,
  RefusalError,
  type Equipment,
  type HosException,
  type Snapshot,
  type StatusSelection,
} from '@dutyline/core';
import type { RecordingServices } from '../appServices';
import { readDriverLog, readRecentLog } from '../duty-log/readDriverLog';
import { readVehicleDefects } from '../dvir/defects';

export async function selectStatus(
  { database, dutyTracker }: RecordingServices,
  account: Snapshot,
  selection: StatusSelection,
): Promise<void> {
  const { user, company } = account;
  assertStatusAllowed(selection.status, company, user);
  if (selection.status === 'D') {
    const defect = (await readVehicleDefects(database, account, dutyTracker.getState().equipment.vehicle?.id)).find(
      blocksDriving,
    );
    if (defect) throw new RefusalError('unsafe_defect', `defect ${defect.id} is unsafe and open`);
  }
  await dutyTracker.performAction({ type: 'statusSelected', driverId: user.id, selection });
}

/** Changes the given fields of the equipment, and keeps the others. */
export function selectEquipment(
  { dutyTracker }: Pick<RecordingServices, 'dutyTracker'>,
  { vehicles }: Snapshot,
  { vehicleId, ...load }: Pick<Equipment, 'vehicleId'> & Partial<Equipment>,
): Promise<void> {
  const vehicle = vehicles.find(({ id }) => id === vehicleId) ?? null;
  return dutyTracker.performAction({
    type: 'equipmentSelected',
    equipment: { ...dutyTracker.getState().equipment, ...load, vehicle },
  });
}

export async function certifyDates(
  { database, dutyTracker }: RecordingServices,
  { user, company }: Snapshot,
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
  { database, dutyTracker, clock }: RecordingServices,
  { user, company }: Snapshot,
  exception: HosException,
  note: string,
): Promise<void> {
  const { events } = await database.runTransaction((reader) => readRecentLog(reader, user.id, clock.now()));
  const refusal = findExceptionRefusal(events, exception, company, clock.now());
  if (refusal) throw new RefusalError(refusal, `the log rules out ${exception}`);
  await dutyTracker.performAction({ type: 'eventsEntered', driverId: user.id, drafts: [{ status: exception, note }] });
}

/** Hands the wheel to one of the two signed-in drivers (49 CFR 395 Appendix A 4.1.4(b)). */
export async function selectOperator({ dutyTracker, session }: RecordingServices, operatorId: string): Promise<void> {
  if (dutyTracker.getState().engine.isMoving)
    throw new RefusalError('vehicle_moving', 'drivers cannot swap while the vehicle is in motion');
  await session.setPreferences({ operatorId });
}
