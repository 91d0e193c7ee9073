import {
  canDrive,
  getQuarterTimeRange,
  positionRoutes,
  RefusalError,
  tripRoutes,
  type TimeRange,
} from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import type { Caller } from '../auth/authentication';
import { getCompany } from '../companies/queries';
import { createCsvStream } from '../csv/writeCsv';
import { readPage } from '../database/pagination';
import type { ServerDependencies } from '../dependencies';
import { registerRoute } from '../http/registerRoute';
import { sendCsv } from '../http/sendCsv';
import { updateMileage } from '../mileage/updateMileage';
import { createVehicleCompanyLookup } from '../vehicles/access';
import { getVehicle } from '../vehicles/queries';
import { listPositionRows, listTripRows } from './auditExports';
import { PositionWriter } from './PositionWriter';
import { listVehicleLocations, readRouteLines } from './queries';

export function registerPositionRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;
  const writer = new PositionWriter(dependencies);
  const findCompanyId = createVehicleCompanyLookup(database);
  const isWritable = async (caller: Caller, vehicleId: string): Promise<boolean> =>
    caller.kind === 'device'
      ? caller.device.vehicleId === vehicleId
      : (await findCompanyId(vehicleId)) === caller.companyId;
  const getQuarterTimes = async (companyId: string, quarter: string): Promise<TimeRange> =>
    getQuarterTimeRange(quarter, (await getCompany(database, companyId)).timezone);

  registerRoute(app, positionRoutes.upload, async ({ caller, body }) => {
    const vehicleIds = [...new Set(body.positions.map(({ vehicleId }) => vehicleId))];
    const otherId = vehicleIds[(await Promise.all(vehicleIds.map((id) => isWritable(caller, id)))).indexOf(false)];
    if (otherId) throw new RefusalError('unknown_vehicle', `vehicleId ${otherId} is not available to the caller`);

    const user = caller.kind === 'device' ? undefined : caller.user;
    const source = {
      companyId: caller.companyId,
      driverId: user && canDrive(user.role) ? user.id : null,
      isFromTracker: caller.kind === 'device' && caller.device.type !== 'eld',
    };
    const positions = body.positions.filter(({ at }) => !user?.deactivatedAt || at <= user.deactivatedAt);
    await writer.writePositions(positions.map((position) => Object.assign(position, source)));
    return { acceptedCount: positions.length };
  });

  registerRoute(app, positionRoutes.listLatest, async ({ caller: { companyId } }) => {
    await updateMileage(database, companyId);
    return { vehicles: await listVehicleLocations(database, companyId) };
  });

  registerRoute(app, positionRoutes.getRoute, async ({ caller: { companyId }, params, query }) => {
    const vehicle = await getVehicle(database, companyId, params.id);
    await updateMileage(database, companyId);
    return { lines: await readRouteLines(database, vehicle.id, query) };
  });

  registerRoute(app, positionRoutes.export, async ({ caller: { companyId }, params, query: { quarter } }, reply) => {
    const vehicle = await getVehicle(database, companyId, params.id);
    await updateMileage(database, companyId);
    return sendCsv(
      reply,
      `positions-${quarter}.csv`,
      createCsvStream(listPositionRows(database, vehicle, await getQuarterTimes(companyId, quarter))),
    );
  });

  registerRoute(app, tripRoutes.list, async ({ caller: { companyId }, query: { quarter, offset, ...filter } }) => {
    await updateMileage(database, companyId);
    const { startAt, endAt } = await getQuarterTimes(companyId, quarter);
    const { items, nextOffset } = await readPage(
      database
        .selectFrom('trips')
        .select('trip')
        .where((where) => where.and({ ...filter, companyId }))
        .where('startAt', '>=', startAt)
        .where('startAt', '<', endAt)
        .orderBy('startAt', 'desc')
        .orderBy('vehicleId'),
      offset,
    );
    return { items: items.map(({ trip }) => trip), nextOffset };
  });

  registerRoute(app, tripRoutes.export, async ({ caller: { companyId }, query: { quarter } }, reply) => {
    await updateMileage(database, companyId);
    return sendCsv(
      reply,
      `trips-${quarter}.csv`,
      createCsvStream(listTripRows(database, companyId, await getQuarterTimes(companyId, quarter))),
    );
  });
}
