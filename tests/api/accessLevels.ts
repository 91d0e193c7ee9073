import { ROUTE_TABLE } from './routeTable';

const OWN_ACCOUNT_ROUTES = [
  'PATCH /profile',
  'PUT /profile/password',
  'PUT /profile/email',
  'POST /profile/deletion',
  'GET /notifications/socket',
];
/** These return a secret, or are about another user's account. */
const FULL_ACCESS_READS = ['GET /invites', 'GET /api-keys', 'GET /users/:id/sessions', 'GET /users/:id/history'];
const READS_BY_POST = ['POST /dispatch/candidates'];
const MAINTENANCE_ROUTES = [
  'GET /company/snapshot',
  'GET /changes',
  'POST /vehicles',
  'PUT /vehicles/:id',
  'DELETE /vehicles/:id',
  'POST /vehicles/:id/restoration',
  'GET /vehicles/:id/devices',
  'POST /trailers',
  'PUT /trailers/:id',
  'GET /trailer-locations',
  'GET /dvirs',
  'GET /dvirs/:id',
  'POST /defects/:id/sign-off',
  'GET /vehicles/:id/maintenance',
  'GET /due-services',
  'POST /service-schedules',
  'DELETE /service-schedules/:id',
  'POST /service-records',
  'DELETE /service-records/:id',
];

/** Says whether a limited manager or a read key gets an answer to the request in ROUTE_TABLE. */
export function isAllowed(level, routeName) {
  if (OWN_ACCOUNT_ROUTES.includes(routeName)) return level !== 'readKey';
  if (level === 'maintenance') return MAINTENANCE_ROUTES.includes(routeName);
  const isRead = routeName.startsWith('GET ') || READS_BY_POST.includes(routeName);
  return isRead && ROUTE_TABLE[routeName].callers.includes('manager') && !FULL_ACCESS_READS.includes(routeName);
}
