import { getQuarterRange, positionRoutes, tripRoutes, type TimeRange } from '@dutyline/core';
import type { FastifyInstance } from 'fastify';
import { getCompanyTimeRange } from '../../accounts/companies/queries';
import { getAsset, getVehicle } from '../../equipment/vehicles/queries';
import { createCsvStream } from '../../infrastructure/csv/writeCsv';
import type { ServerDependencies } from '../../infrastructure/dependencies/ServerDependencies';
import { sendCsv } from '../../infrastructure/http/downloads';
import { registerRoute } from '../../infrastructure/http/registerRoute';
import { completeMileage, tryCompleteMileage } from '../tracks/awaitMileage';
import { applyNewPositions } from '../tracks/updateMileage';
import { createPositionAcceptor } from './acceptPositions';
import { listPositionRows, listTripRows } from './auditExports';
import { listVehicleLocations, readRouteLines } from './queries';
import { recordPreciseExport } from './recordPreciseExport';
import { listTrips } from './tripQueries';

export function registerPositionRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;
  const acceptPositions = createPositionAcceptor(dependencies);
  const getQuarterTimes = (companyId: string, quarter: string): Promise<TimeRange> =>
    getCompanyTimeRange(database, companyId, getQuarterRange(quarter));

  registerRoute(app, positionRoutes.upload, ({ caller, body }) => acceptPositions(caller, body.positions));
  registerRoute(app, positionRoutes.listLatest, async ({ caller: { companyId } }) => {
    await applyNewPositions(database, companyId);
    return { vehicles: await listVehicleLocations(database, companyId) };
  });
  registerRoute(app, positionRoutes.getRoute, async ({ caller: { companyId }, params, query }) => {
    const vehicle = await getAsset(database, companyId, params.id);
    await applyNewPositions(database, companyId);
    return { lines: await readRouteLines(database, vehicle.id, query) };
  });
  registerRoute(
    app,
    positionRoutes.export,
    async ({ caller: { companyId, user }, params, query: { quarter, precision } }, reply) => {
      const vehicle = await getVehicle(database, companyId, params.id);
      await completeMileage(dependencies, companyId);
      const range = await getQuarterTimes(companyId, quarter);
      if (precision === 'full') await recordPreciseExport(dependencies, user, vehicle, quarter, range);
      const rows = listPositionRows(database, vehicle, range, precision === 'full');
      return sendCsv(reply, `positions-${quarter}.csv`, createCsvStream(rows));
    },
  );
  registerRoute(app, tripRoutes.list, async ({ caller: { companyId }, query: { quarter, offset, vehicleId } }) => {
    await tryCompleteMileage(dependencies, companyId);
    return listTrips(database, { companyId, vehicleId }, await getQuarterTimes(companyId, quarter), offset);
  });
  registerRoute(app, tripRoutes.export, async ({ caller: { companyId }, query: { quarter } }, reply) => {
    await completeMileage(dependencies, companyId);
    const rows = listTripRows(database, companyId, await getQuarterTimes(companyId, quarter));
    return sendCsv(reply, `trips-${quarter}.csv`, createCsvStream(rows));
  });
}
