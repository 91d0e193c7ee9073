import type { z } from 'zod';
import type { AccessLevel, Role } from './accounts';
import { removeInputLimits } from './removeInputLimits';

/** Who a bearer token identifies: a user with a role, a paired device, or a gateway with an `ingest` key. */
export type CallerKind = Role | 'device' | 'gateway';

/** One HTTP route. The server validates and authorizes by it, and the app's client is typed by it. */
export interface RouteContract {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path parameters are written `:name`. */
  path: string;
  summary: string;
  access: 'public' | readonly CallerKind[];
  /** The managers who may call it. By default these are `full`, and `readOnly` for GET. */
  accessLevels?: readonly AccessLevel[];
  /** True when it concerns the caller's own account. Every access level may then call it, and no API key. */
  isPersonal?: boolean;
  /** True for uploads, which a deactivated user needs for records made before the deactivation. */
  allowsDeactivatedUser?: boolean;
  /** True when `body` is a FormData, which the handler reads as a stream. */
  isMultipart?: boolean;
  /** Every truck calls it all day, so the server logs only its errors. */
  isTelemetry?: boolean;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes. */
export type RouteInput<Route extends RouteContract> = { [Part in keyof Route & RequestPart]: z.input<Route[Part]> };

/** What a handler receives after validation. */
export type RouteRequest<Route extends RouteContract> = { [Part in keyof Route & RequestPart]: z.output<Route[Part]> };

export type RouteBody<Route extends RouteContract> = z.output<Route['body']>;

export type RouteResponse<Route extends RouteContract> = z.output<Route['response']>;

interface HttpRequest {
  method: RouteContract['method'];
  url: string;
  body: unknown;
}

/** A response can reuse the schema of an upload. It does not inherit that schema's limits. */
export function defineRoute<const Route extends RouteContract>(route: Route): Route {
  return { ...route, response: removeInputLimits(route.response) };
}

export function buildHttpRequest<Route extends RouteContract>(route: Route, input: RouteInput<Route>): HttpRequest {
  const { params = {}, query = {}, body } = input as Partial<Record<RequestPart, Record<string, unknown>>>;
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(params[name])));
  const queryString = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { method: route.method, url: queryString ? `${path}?${queryString}` : path, body };
}

export function allowsAccessLevel({ accessLevels, isPersonal, method }: RouteContract, level: AccessLevel): boolean {
  if (accessLevels) return accessLevels.includes(level);
  return isPersonal === true || level === 'full' || (level === 'readOnly' && method === 'GET');
}
