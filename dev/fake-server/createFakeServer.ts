import type { RequestHandler } from '../api/inProcessHttpClient';
import { addAccountRoutes } from './accountRoutes';
import { addDocumentRoutes } from './documentRoutes';
import { addDutyLogRoutes } from './dutyLogRoutes';
import { FakeRouter } from './FakeRouter';
import { FakeStore } from './FakeStore';
import { addFeedRoutes } from './feedRoutes';
import { addIftaRoutes } from './iftaRoutes';
import { addLogEditRoutes } from './logEditRoutes';
import { addOfficeRoutes } from './officeRoutes';

interface FakeServer {
  store: FakeStore;
  handleRequest: RequestHandler;
}

/** An in-memory server with the routes that the acceptance checks call. */
export function createFakeServer(clock: FakeStore['clock']): FakeServer {
  const router = new FakeRouter();
  const store = new FakeStore(clock);
  for (const addRoutes of [
    addAccountRoutes,
    addFeedRoutes,
    addDutyLogRoutes,
    addLogEditRoutes,
    addDocumentRoutes,
    addIftaRoutes,
    addOfficeRoutes,
  ])
    addRoutes(router, store);
  return { store, handleRequest: (request) => router.handleRequest(request) };
}
