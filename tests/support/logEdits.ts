import { logEditRoutes } from '@dutyline/core';

export function buildIntent(event, fields = {}) {
  return {
    eventId: event?.id ?? null,
    status: event?.status,
    startAt: event?.startAt,
    endAt: null,
    manualLocation: event ? '' : 'Marion, IL',
    note: '',
    annotation: 'Correction',
    ...fields,
  };
}

export function proposeEdit(manager, event, fields) {
  return manager.send(logEditRoutes.propose, {
    body: { id: crypto.randomUUID(), driverId: event.driverId, intent: buildIntent(event, fields) },
  });
}
