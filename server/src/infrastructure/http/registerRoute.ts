import {
  errorResponseSchema,
  type emptyObjectSchema,
  type RouteContract,
  type RouteRequest,
  type RouteResponse,
} from '@dutyline/core';
import type { FastifyInstance, FastifyReply, RouteOptions } from 'fastify';
import { z } from 'zod';
import type { Caller, GatewayCaller } from './callers';

/** The callers that `access` admits. */
type RouteCaller<Route extends RouteContract> = Route['access'] extends readonly (infer Kind)[]
  ? (Caller | GatewayCaller) & { kind: Kind }
  : null;

type HandlerRequest<Route extends RouteContract> = RouteRequest<Route> & {
  caller: RouteCaller<Route>;
  ip: string;
};

/** Converts a contract to Fastify's options. Use it directly only for a route that streams or returns a file. */
export function buildRouteOptions(
  route: RouteContract,
): Pick<RouteOptions, 'method' | 'url' | 'config' | 'logLevel' | 'compress' | 'schema'> {
  const { method, path, summary, access, params, query, body, response } = route;
  return {
    method,
    url: path,
    config: { contract: route },
    logLevel: route.isTelemetry ? 'error' : undefined,
    // The response to an upload is too small to gain from compression.
    ...(method !== 'GET' && { compress: false }),
    schema: {
      summary,
      ...(access !== 'public' && { security: [{ bearer: [...access] }] }),
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && (route.isMultipart ? { consumes: ['multipart/form-data'] } : { body: z.compile(body) })),
      response: { 200: response, '4xx': errorResponseSchema },
    },
  };
}

/** Serves `route`. The handler runs after the caller is authorized and the request is validated. */
export function registerRoute<Route extends RouteContract>(
  app: FastifyInstance,
  route: Route,
  handler: (request: HandlerRequest<Route>, reply: FastifyReply) => Promise<RouteResponse<Route>>,
): void {
  app.route({
    ...buildRouteOptions(route),
    handler: (request: unknown, reply) => handler(request as HandlerRequest<Route>, reply),
  });
}

/** Serves a route whose response is an empty object. */
export function registerCommand<Route extends RouteContract & { response: typeof emptyObjectSchema }>(
  app: FastifyInstance,
  route: Route,
  handler: (request: HandlerRequest<Route>) => Promise<void>,
): void {
  app.route({
    ...buildRouteOptions(route),
    async handler(request: unknown) {
      await handler(request as HandlerRequest<Route>);
      return {};
    },
  });
}
