import {
  canDrive,
  driverRoutes,
  dutyLogRoutes,
  evaluateLog,
  partitionRecords,
  validateUploadedEvent,
  type DriverSummary,
  type User,
} from '@dutyline/core';
import type { FakeRouter } from './FakeRouter';
import { getRow, listCompanyRows, type FakeStore } from './FakeStore';

function summarizeDriver(store: FakeStore, driver: User): DriverSummary {
  const { currentEvent, remainingMs } = evaluateLog(
    store.listDriverEvents(driver.id),
    getRow(store.companies, driver.companyId),
    store.clock.now(),
  );
  return { driver, currentStatus: currentEvent ?? null, remainingMs, lastSyncedAt: null };
}

export function addDutyLogRoutes(router: FakeRouter, store: FakeStore): void {
  router.addRoute(dutyLogRoutes.uploadEvents, ({ claims, body }) => {
    const vehicleIds = new Set(listCompanyRows(store.vehicles, claims.companyId).map((vehicle) => vehicle.id));
    const context = { driverId: claims.sub, deactivatedAt: null, vehicleIds, nowMs: store.clock.now() };
    const { valid, refused } = partitionRecords(body.events, (record) => validateUploadedEvent(record, context));
    for (const event of valid) if (!store.events.has(event.id)) store.events.set(event.id, event);
    store.revision += 1;
    return { acceptedIds: valid.map((event) => event.id), refused };
  });

  router.addRoute(dutyLogRoutes.pullChanges, ({ claims }) => ({
    revision: store.revision,
    hasMore: false,
    events: store.listDriverEvents(claims.sub),
  }));

  router.addRoute(dutyLogRoutes.listEvents, ({ params }) => ({ events: store.listDriverEvents(params.id) }));

  router.addRoute(driverRoutes.get, ({ params }) => summarizeDriver(store, getRow(store.users, params.id)));

  router.addRoute(driverRoutes.list, ({ claims }) => ({
    drivers: listCompanyRows(store.users, claims.companyId)
      .filter(({ role }) => canDrive(role))
      .map((driver) => summarizeDriver(store, driver)),
    nextOffset: null,
  }));
}
