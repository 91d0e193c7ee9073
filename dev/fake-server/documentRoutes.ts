import {
  attachDefects,
  dvirRoutes,
  getFullName,
  getLogDate,
  listDefectChanges,
  mediaRoutes,
  PAGE_SIZE,
  resolveDateRange,
  toTimestamp,
  transferRoutes,
  type DvirReport,
  type DvirWithDefects,
} from '@dutyline/core';
import type { FakeRouter } from './FakeRouter';
import { getRow, listDriverRows, type FakeStore } from './FakeStore';

export function addDocumentRoutes(router: FakeRouter, store: FakeStore): void {
  const acceptReport = (
    { sub, companyId }: { sub: string; companyId: string },
    report: DvirReport,
  ): DvirWithDefects => {
    const dvir = { ...report, driverId: sub, driverName: getFullName(getRow(store.users, sub)) };
    if (!store.dvirs.has(dvir.id)) {
      store.dvirs.set(dvir.id, dvir);
      for (const defect of listDefectChanges([...store.defects.values()], dvir))
        store.defects.set(defect.id, { ...defect, companyId });
    }
    return attachDefects(dvir, [...store.defects.values()]);
  };

  router.addRoute(dvirRoutes.create, ({ claims, body }) => acceptReport(claims, body));

  router.addRoute(dvirRoutes.createMany, ({ claims, body }) => ({
    dvirs: body.reports.map((report) => acceptReport(claims, report)),
  }));

  router.addRoute(dvirRoutes.list, ({ claims, query: { offset } }) => {
    const dvirs = listDriverRows(store.dvirs, claims.sub).reverse();
    const endOffset = offset + PAGE_SIZE;
    return {
      items: dvirs.slice(offset, endOffset).map((dvir) => attachDefects(dvir, [...store.defects.values()])),
      nextOffset: endOffset < dvirs.length ? endOffset : null,
    };
  });

  router.addRoute(transferRoutes.create, ({ claims, body: { id = crypto.randomUUID(), ...body } }) => {
    const range = resolveDateRange(
      body,
      getLogDate(store.clock.now(), getRow(store.companies, claims.companyId).timezone),
    );
    store.transfers.set(id, {
      requestedAt: toTimestamp(store.clock.now()),
      ...body,
      ...range,
      driverId: body.driverId ?? null,
      id,
      state: 'sent',
      response: 'FMCSA status: Valid',
      submissionId: id,
    });
    return getRow(store.transfers, id);
  });

  router.addRoute(transferRoutes.list, ({ claims }) => ({
    items: listDriverRows(store.transfers, claims.sub),
    nextOffset: null,
  }));

  router.addRoute(mediaRoutes.upload, ({ query: { key = crypto.randomUUID() } }) => ({ key }));
}
