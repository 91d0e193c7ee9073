import { getFullName } from '../accounts';
import { compareText, mergeById } from '../collections';
import type { Defect, Fleet, FleetUpdate } from '../schemas';

/** More than one vehicle has in the 8 days for which a phone offers its drives. */
const MAX_CLAIMED_DRIVE_COUNT = 500;

/** Returns `fleet` with one page of the feed applied. Applying a page again changes nothing. */
export function applyFleetUpdate(fleet: Fleet, update: FleetUpdate): Fleet {
  const updatedVehicleIds = new Set(update.equipmentVehicleIds);
  const isKept = ({ vehicleId }: { vehicleId: string }): boolean => !updatedVehicleIds.has(vehicleId);
  const keptDevices = fleet.devices.filter(isKept);
  const keptDeviceIds = new Set(keptDevices.map(({ id }) => id));
  const keptReadings = fleet.sensorReadings.filter(({ deviceId }) => keptDeviceIds.has(deviceId));

  const claimedDriveIds = new Set([...fleet.claimedDriveIds, ...update.claimedDriveIds]);
  for (const { id } of update.recentUnassignedDrives) claimedDriveIds.delete(id);

  return {
    vehicles: mergeById(fleet.vehicles, update.vehicles).sort((left, right) =>
      compareText(left.unitNumber, right.unitNumber),
    ),
    drivers: mergeById(fleet.drivers, update.drivers).sort((left, right) =>
      compareText(getFullName(left), getFullName(right)),
    ),
    devices: [...keptDevices, ...update.devices],
    sensorReadings: [...keptReadings, ...update.sensorReadings],
    defects: [...fleet.defects.filter(isKept), ...update.defects].sort(compareDefects),
    recentUnassignedDrives: [...fleet.recentUnassignedDrives.filter(isKept), ...update.recentUnassignedDrives],
    claimedDriveIds: [...claimedDriveIds].slice(-MAX_CLAIMED_DRIVE_COUNT),
  };
}

/** Unsafe defects come first, then the newest. */
function compareDefects(left: Defect, right: Defect): number {
  if (left.isUnsafe !== right.isUnsafe) return left.isUnsafe ? -1 : 1;
  return compareText(right.reportedAt, left.reportedAt);
}
