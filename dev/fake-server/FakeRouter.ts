import {
  getHttpStatus,
  parseOrRefuse,
  RefusalError,
  type CallerKind,
  type RouteContract,
  type RouteRequest,
} from '@dutyline/core';
import { jwtDecode } from 'jwt-decode';
import type { z } from 'zod';
import type { InProcessRequest, InProcessResponse } from '../api/inProcessHttpClient';

interface FakeClaims {
  sub: string;
  companyId: string;
  role: CallerKind;
}

type FakeHandler<Route extends RouteContract> = (
  request: RouteRequest<Route> & { claims: FakeClaims },
) => z.input<Route['response']>;

const ANONYMOUS_CLAIMS: FakeClaims = { sub: '', companyId: '', role: 'driver' };

export function createUnsignedToken(claims: FakeClaims): string {
  return `e30.${btoa(JSON.stringify(claims))}.`;
}

function authorizeRequest(route: RouteContract, { headers: { authorization } }: InProcessRequest): FakeClaims {
  if (route.access === 'public') return ANONYMOUS_CLAIMS;
  if (!authorization) throw new RefusalError('unauthorized', 'the Authorization header is missing');
  const claims = jwtDecode<FakeClaims>(authorization);
  if (!route.access.includes(claims.role)) throw new RefusalError('forbidden', `role ${claims.role} has no access`);
  return claims;
}

/** Matches, authorizes and validates requests by the route contracts of `core`. */
export class FakeRouter {
  private readonly routes: { route: RouteContract; pattern: RegExp; handler: FakeHandler<RouteContract> }[] = [];

  addRoute<Route extends RouteContract>(route: Route, handler: FakeHandler<Route>): void {
    const pattern = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    this.routes.push({ route, pattern, handler: handler as FakeHandler<RouteContract> });
  }

  async handleRequest(request: InProcessRequest): Promise<InProcessResponse> {
    try {
      return { status: 200, body: JSON.stringify(this.runHandler(request)) };
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      return {
        status: getHttpStatus(error.code),
        body: JSON.stringify({ error: { code: error.code, message: error.message } }),
      };
    }
  }

  private runHandler(request: InProcessRequest): unknown {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    const match = this.routes.find(({ route, pattern }) => route.method === request.method && pattern.test(pathname));
    if (!match) throw new RefusalError('route_not_found', `no route matches ${request.method} ${pathname}`);

    const { route, pattern, handler } = match;
    return route.response.parse(
      handler({
        claims: authorizeRequest(route, request),
        params: route.params && parseOrRefuse(route.params, { ...pattern.exec(pathname)?.groups }),
        query: route.query && parseOrRefuse(route.query, Object.fromEntries(searchParams)),
        body:
          route.body && parseOrRefuse(route.body, route.isMultipart ? request.body : JSON.parse(String(request.body))),
      }),
    );
  }
}
