import type { RequestHandler } from '../api/inProcessHttpClient';
import { addAccountRoutes } from './accountRoutes';
import { addDutyLogRoutes } from './dutyLogRoutes';
import { FakeRouter } from './FakeRouter';
import { FakeStore } from './FakeStore';

export interface FakeServer {
  store: FakeStore;
  handleRequest: RequestHandler;
}

/** An in-memory server with the routes that the acceptance checks call. */
export function createFakeServer(clock: FakeStore['clock']): FakeServer {
  const router = new FakeRouter();
  const store = new FakeStore(clock);
  for (const addRoutes of [addAccountRoutes, addDutyLogRoutes]) addRoutes(router, store);
  return { store, handleRequest: (request) => router.handleRequest(request) };
}
