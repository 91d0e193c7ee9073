import {
  canDrive,
  getGraceEndAt,
  RefusalError,
  type Position,
  type positionRoutes,
  type RouteResponse,
} from '@dutyline/core';
import { createVehicleCompanyLookup } from '../../equipment/vehicles/access';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import type { Caller, UserCaller } from '../../infrastructure/http/callers';
import { PositionWriter } from './PositionWriter';

export type PositionAcceptor = (
  caller: Caller,
  positions: Position[],
) => Promise<RouteResponse<typeof positionRoutes.upload>>;

/** A deactivated driver's positions are accepted for as long as their automatic driving is, so that no miles are missing. */
function filterAcceptedPositions({ role, deactivatedAt }: UserCaller['user'], positions: Position[]): Position[] {
  if (deactivatedAt === null) return positions;
  const acceptedUntilAt = canDrive(role) ? getGraceEndAt(deactivatedAt) : deactivatedAt;
  return positions.filter(({ at }) => at <= acceptedUntilAt);
}

/** Returns a function that checks and stores one upload of positions. */
export function createPositionAcceptor(dependencies: ServerDependencies): PositionAcceptor {
  const writer = new PositionWriter(dependencies);
  const findCompanyId = createVehicleCompanyLookup(dependencies.database);

  async function assertWritable(caller: Caller, vehicleId: string): Promise<void> {
    const isWritable =
      caller.kind === 'device'
        ? caller.device.vehicleId === vehicleId
        : (await findCompanyId(vehicleId)) === caller.companyId;
    if (!isWritable) throw new RefusalError('unknown_vehicle', `vehicleId ${vehicleId} is not available to the caller`);
  }

  return async (caller, uploadedPositions) => {
    const vehicleIds = new Set(uploadedPositions.map(({ vehicleId }) => vehicleId));
    await Promise.all([...vehicleIds].map((vehicleId) => assertWritable(caller, vehicleId)));

    const user = caller.kind === 'device' ? undefined : caller.user;
    const source = {
      companyId: caller.companyId,
      driverId: user && canDrive(user.role) ? user.id : null,
      isFromTracker: caller.kind === 'device' && caller.device.type !== 'eld',
    };
    const positions = user ? filterAcceptedPositions(user, uploadedPositions) : uploadedPositions;
    // Object.assign avoids a copy of each row, on the route with the most traffic.
    await writer.writePositions(positions.map((position) => Object.assign(position, source)));
    return { acceptedCount: positions.length, logRevision: user?.logRevision };
  };
}
