import { getFullName } from '../accounts';
import { compareText, mergeById } from '../collections';
import type { Defect, Fleet, FleetUpdate, SensorLimits, Trailer } from '../schemas';

/** More than one vehicle has in the 8 days for which a phone offers its drives. */
const MAX_CLAIMED_DRIVE_COUNT = 500;

/** Returns `fleet` with one page of the feed applied. Applying a page again changes nothing. */
export function applyFleetUpdate(fleet: Fleet, update: FleetUpdate): Fleet {
  const updatedVehicleIds = new Set(update.equipmentVehicleIds);
  const isKept = ({ vehicleId }: { vehicleId: string }): boolean => !updatedVehicleIds.has(vehicleId);
  // A driver's phone learns that a sensor has moved to a trailer, but not that it has left another truck.
  const updatedSerials = new Set(update.devices.filter(({ type }) => type === 'sensor').map(({ serial }) => serial));
  const keptDevices = fleet.devices.filter(
    (device) => isKept(device) && !(device.type === 'sensor' && updatedSerials.has(device.serial)),
  );
  const keptDeviceIds = new Set(keptDevices.map(({ id }) => id));
  const isDeviceKept = ({ deviceId }: SensorLimits): boolean => keptDeviceIds.has(deviceId);

  const claimedDriveIds = new Set([...fleet.claimedDriveIds, ...update.claimedDriveIds]);
  for (const { id } of update.recentUnassignedDrives) claimedDriveIds.delete(id);

  return {
    vehicles: mergeById(fleet.vehicles, update.vehicles).sort(compareUnitNumbers),
    trailers: mergeById(fleet.trailers, update.trailers).sort(compareUnitNumbers),
    drivers: mergeById(fleet.drivers, update.drivers).sort((left, right) =>
      compareText(getFullName(left), getFullName(right)),
    ),
    devices: [...keptDevices, ...update.devices],
    sensorReadings: [...fleet.sensorReadings.filter(isDeviceKept), ...update.sensorReadings],
    pendingSensorLimits: [...fleet.pendingSensorLimits.filter(isDeviceKept), ...update.pendingSensorLimits],
    defects: [...fleet.defects.filter(isKept), ...update.defects].sort(compareDefects),
    recentUnassignedDrives: [...fleet.recentUnassignedDrives.filter(isKept), ...update.recentUnassignedDrives],
    speedRequests: [...fleet.speedRequests.filter(isKept), ...update.speedRequests],
    claimedDriveIds: [...claimedDriveIds].slice(-MAX_CLAIMED_DRIVE_COUNT),
  };
}

function compareUnitNumbers(left: Trailer, right: Trailer): number {
  return compareText(left.unitNumber, right.unitNumber);
}

/** Unsafe defects come first, then the newest. */
function compareDefects(left: Defect, right: Defect): number {
  if (left.isUnsafe !== right.isUnsafe) return left.isUnsafe ? -1 : 1;
  return compareText(right.reportedAt, left.reportedAt);
}
