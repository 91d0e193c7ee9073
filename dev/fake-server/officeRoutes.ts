import { documentRoutes, getFullName, getLogDate, messageRoutes } from '@dutyline/core';
import type { FakeRouter } from './FakeRouter';
import { getRow, listDriverRows, type FakeStore } from './FakeStore';

export function addOfficeRoutes(router: FakeRouter, store: FakeStore): void {
  router.addRoute(messageRoutes.send, ({ claims, body }) => {
    for (const message of body.messages.filter(({ id }) => !store.messages.has(id))) {
      store.messages.set(message.id, {
        ...message,
        seq: store.messages.size + 1,
        senderName: getFullName(getRow(store.users, claims.sub)),
        isFromDriver: message.driverId === claims.sub,
        deliveredAt: null,
        readAt: null,
      });
    }
    store.revision += 1;
    return { messages: body.messages.map(({ id }) => getRow(store.messages, id)) };
  });

  router.addRoute(messageRoutes.confirm, () => ({}));

  router.addRoute(documentRoutes.save, ({ claims, body }) => {
    const { timezone } = getRow(store.companies, claims.companyId);
    store.documents.set(body.id, { ...body, date: getLogDate(Date.parse(body.at), timezone) });
    return getRow(store.documents, body.id);
  });

  router.addRoute(documentRoutes.list, ({ claims }) => ({
    items: listDriverRows(store.documents, claims.sub).filter(({ isWithdrawn }) => !isWithdrawn),
    nextOffset: null,
  }));
}
