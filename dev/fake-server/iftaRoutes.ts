import {
  compareText,
  computeIftaReturn,
  getQuarter,
  iftaReportSchema,
  iftaRoutes,
  positionRoutes,
  receiptRoutes,
  toTimestamp,
  type IftaActivity,
  type Vehicle,
} from '@dutyline/core';
import { listPublishedRates } from '@dutyline/server/src/mileage/ifta/rates';
import { advanceTrack, type TrackState } from '@dutyline/server/src/mileage/tracks/advanceTrack';
import type { FakeRouter } from './FakeRouter';
import { getRow, listCompanyRows, type FakeStore } from './FakeStore';

export function addIftaRoutes(router: FakeRouter, store: FakeStore): void {
  const listMileage = ({ id, companyId, fuelType }: Vehicle): IftaActivity[] => {
    let state: TrackState = {};
    return store.positions
      .filter(({ vehicleId }) => vehicleId === id)
      .sort((left, right) => compareText(left.at, right.at))
      .flatMap((position) => {
        const step = advanceTrack(
          state,
          { ...position, driverId: null, isFromTracker: false },
          getRow(store.companies, companyId).timezone,
        );
        state = step.state;
        return step.entries.map((entry) => ({ ...entry, fuelType }));
      });
  };

  router.addRoute(positionRoutes.upload, ({ body }) => {
    store.positions.push(...body.positions);
    return { acceptedCount: body.positions.length };
  });

  router.addRoute(positionRoutes.listLatest, ({ claims }) => ({
    vehicles: listCompanyRows(store.vehicles, claims.companyId).map(({ id }) => ({
      vehicleId: id,
      driverId: null,
      status: null,
      position: store.positions.findLast(({ vehicleId }) => vehicleId === id) ?? null,
    })),
  }));

  router.addRoute(receiptRoutes.save, ({ claims: { sub, companyId }, body }) => {
    const defaults = {
      fuelType: getRow(store.vehicles, body.vehicleId).fuelType,
      updatedAt: toTimestamp(store.clock.now()),
    };
    store.receipts.set(body.id, { ...defaults, ...body, companyId, purchaserId: sub, isLocked: false, deleted: false });
    return getRow(store.receipts, body.id);
  });

  router.addRoute(iftaRoutes.getReport, ({ claims: { companyId }, query: { quarter } }) => {
    const activities = [
      ...listCompanyRows(store.vehicles, companyId).flatMap(listMileage),
      ...listCompanyRows(store.receipts, companyId),
    ];
    const iftaReturn = computeIftaReturn(
      activities.filter(({ date }) => getQuarter(date) === quarter),
      listPublishedRates(quarter),
    );
    return iftaReportSchema.parse({
      ...iftaReturn,
      quarter,
      unallocatedMiles: [],
      duplicateReceipts: [],
      adjustments: [],
      filedAt: null,
      differences: [],
    });
  });
}
