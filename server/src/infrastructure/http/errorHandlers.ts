import { getHttpStatus, RefusalError } from '@dutyline/core';
import type { FastifyError, FastifyInstance } from 'fastify';

function convertToRefusal(error: FastifyError): RefusalError {
  if (error instanceof RefusalError) return error;
  if (error.statusCode === 413) return new RefusalError('payload_too_large', error.message);
  if (error.statusCode && error.statusCode < 500) return new RefusalError('invalid_request', error.message);
  return new RefusalError('internal_error', 'the server failed to process the request');
}

/** Gives every error the body `{ error: { code, message } }`. */
export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { code, message } = convertToRefusal(error);
    if (code === 'internal_error') request.log.error({ error }, 'request failed');
    // The unread rest of an upload would block the next request on its connection.
    if (request.routeOptions.config.contract?.isMultipart) request.raw.unpipe().resume();
    void reply.header('cache-control', 'no-store');
    return reply.status(getHttpStatus(code)).type('application/json').send({ error: { code, message } });
  });

  app.setNotFoundHandler(async (request) => {
    throw new RefusalError('route_not_found', `no route matches ${request.method} ${request.url}`);
  });
}
