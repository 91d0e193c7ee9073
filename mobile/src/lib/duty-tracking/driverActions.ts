import { isStatusAllowed, RefusalError, type Equipment, type Snapshot, type StatusSelection } from '@dutyline/core';
import type { RecordingServices } from '../appServices';

export async function selectStatus(
  { dutyTracker }: RecordingServices,
  { user, company }: Snapshot,
  selection: StatusSelection,
): Promise<void> {
  if (!isStatusAllowed(selection.status, company, user))
    throw new RefusalError('status_not_allowed', `status ${selection.status} is turned off for this driver`);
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
