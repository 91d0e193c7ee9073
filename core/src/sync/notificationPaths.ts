import type { NotificationSubject, PushMessage } from '../schemas';

/** The app's typed routes check that each of these exists. */
export type NotificationPath =
  | '/account-activity'
  | `/manager/vehicles/${string}`
  | '/driver/home'
  | '/driver/messages'
  | '/manager/map'
  | `/manager/messages/${string}`
  | `/manager/shipment?number=${string}`
  | '/driver/violations'
  | '/driver/dvir'
  | '/driver/sensors'
  | '/driver/edit-requests'
  | `/driver/logs?date=${string}`
  | '/manager/violations'
  | '/driver/export'
  | '/driver/log-imports'
  | '/manager/log-imports'
  | '/manager/transfers'
  | '/manager/defects'
  | '/manager/maintenance'
  | '/manager/malfunctions'
  | '/manager/fleet?section=sensors'
  | `/manager/safety/${string}`
  | `/manager/drivers/${string}/logs?date=${string}`;

/** Returns the app route that shows `subject`. */
export function getNotificationPath({ kind, id, date = '' }: NotificationSubject): NotificationPath {
  switch (kind) {
    case 'hours':
    case 'ownEquipment':
      return '/driver/home';
    case 'ownMessage':
      return '/driver/messages';
    case 'message':
      return `/manager/messages/${id}`;
    case 'shipment':
      return `/manager/shipment?number=${encodeURIComponent(id)}`;
    case 'stop':
      return '/manager/map';
    case 'ownAccount':
      return '/account-activity';
    case 'vehicle':
      return `/manager/vehicles/${id}`;
    case 'ownLog':
      return `/driver/logs?date=${date}`;
    case 'ownViolation':
      return '/driver/violations';
    case 'ownDefect':
      return '/driver/dvir';
    case 'ownSensor':
      return '/driver/sensors';
    case 'editRequest':
      return '/driver/edit-requests';
    case 'driverLog':
      return `/manager/drivers/${id}/logs?date=${date}`;
    case 'violation':
      return '/manager/violations';
    case 'defect':
      return '/manager/defects';
    case 'service':
      return '/manager/maintenance';
    case 'malfunction':
      return '/manager/malfunctions';
    case 'ownLogImport':
      return '/driver/log-imports';
    case 'logImport':
      return '/manager/log-imports';
    case 'ownTransfer':
      return '/driver/export';
    case 'transfer':
      return '/manager/transfers';
    case 'sensor':
      return '/manager/fleet?section=sensors';
    case 'safetyEvent':
      return `/manager/safety/${id}`;
  }
}

export function buildPushMessage({
  id,
  deduplicationKey,
  title,
  body,
  subject,
}: Omit<PushMessage, 'path'> & { subject: NotificationSubject }): PushMessage {
  return { id, deduplicationKey, title, body, subject, path: getNotificationPath(subject) };
}
