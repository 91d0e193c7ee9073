import { attachDefects, dvirRoutes, getFullName, listDefectChanges, mediaRoutes } from '@dutyline/core';
import type { FakeRouter } from './FakeRouter';
import { getRow, listDriverRows, type FakeStore } from './FakeStore';

export function addDocumentRoutes(router: FakeRouter, store: FakeStore): void {
  router.addRoute(dvirRoutes.create, ({ claims: { sub, companyId }, body }) => {
    const dvir = { ...body, driverId: sub, driverName: getFullName(getRow(store.users, sub)) };
    if (!store.dvirs.has(dvir.id)) {
      store.dvirs.set(dvir.id, dvir);
      for (const defect of listDefectChanges([...store.defects.values()], dvir))
        store.defects.set(defect.id, { ...defect, companyId });
    }
    return attachDefects(dvir, [...store.defects.values()]);
  });

  router.addRoute(dvirRoutes.list, ({ claims }) => ({
    items: listDriverRows(store.dvirs, claims.sub).map((dvir) => attachDefects(dvir, [...store.defects.values()])),
    nextOffset: null,
  }));

  router.addRoute(mediaRoutes.upload, ({ query: { key = crypto.randomUUID() } }) => ({ key }));
}
