import {
  assertChangeValid,
  buildEditRequest,
  listAnswerEffects,
  listChangeEffects,
  logEditRoutes,
  planEdit,
  RefusalError,
  toTimestamp,
  type DutyEvent,
} from '@dutyline/core';
import type { FakeRouter } from './FakeRouter';
import { getRow, listDriverRows, type FakeStore } from './FakeStore';

export function addLogEditRoutes(router: FakeRouter, store: FakeStore): void {
  const saveEvents = (events: DutyEvent[]): void => {
    for (const event of events) store.events.set(event.id, event);
    store.revision += 1;
  };

  router.addRoute(logEditRoutes.propose, ({ claims, body: { id, driverId, intent } }) => {
    const events = listDriverRows(store.events, driverId);
    const recordedAt = toTimestamp(store.clock.now());
    const { request } = buildEditRequest('edit', events, planEdit(events, intent, recordedAt), {
      editId: id,
      recordedAt,
      driver: getRow(store.users, driverId),
      author: getRow(store.users, claims.sub),
      timezone: getRow(store.companies, claims.companyId).timezone,
      counters: { installationId: claims.companyId, seq: store.revision, sequenceId: 0 },
      createId: () => crypto.randomUUID(),
    });
    store.editRequests.set(id, request);
    saveEvents(request.proposed.events);
    return request;
  });

  router.addRoute(logEditRoutes.upload, ({ claims, body }) => {
    const events = listDriverRows(store.events, claims.sub);
    const nowAt = toTimestamp(store.clock.now());
    if (body.kind === 'edit') {
      assertChangeValid(events, body.change, nowAt);
      saveEvents(listChangeEffects(events, body.change));
    } else if (body.kind === 'answer') {
      const request = getRow(store.editRequests, body.requestId);
      saveEvents(
        listAnswerEffects(events, request, body.isAccepted, getRow(store.companies, claims.companyId).timezone, nowAt),
      );
      request.state = body.isAccepted ? 'accepted' : 'rejected';
    } else {
      throw new RefusalError('route_not_found', `the fake server does not implement kind ${body.kind}`);
    }
    return {};
  });
}
