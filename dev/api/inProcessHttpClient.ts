import axios, { type AxiosInstance } from 'axios';
import type { FastifyInstance, InjectOptions } from 'fastify';

export interface InProcessRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: string | FormData | undefined;
}
export interface InProcessResponse {
  status: number;
  body: string;
  headers?: Record<string, string>;
}

export type RequestHandler = (request: InProcessRequest) => Promise<InProcessResponse>;

/** Returns an axios client that calls `handleRequest` instead of the network. */
export function createInProcessHttpClient(handleRequest: RequestHandler): AxiosInstance {
  return axios.create({
    async adapter(config) {
      const headers = Object.fromEntries(
        Object.entries(config.headers.toJSON(true)).map(([name, value]) => [name.toLowerCase(), String(value)]),
      );
      const response = await handleRequest({
        method: config.method?.toUpperCase() ?? 'GET',
        url: config.url ?? '/',
        headers,
        body: config.data,
      });
      return { status: response.status, statusText: '', data: response.body, headers: response.headers ?? {}, config };
    },
  });
}

export function createInjectHandler(app: FastifyInstance): RequestHandler {
  return async (request) => {
    const response = await app.inject({ ...request, method: request.method as InjectOptions['method'] });
    const headers = Object.fromEntries(Object.entries(response.headers).map(([name, value]) => [name, String(value)]));
    return { status: response.statusCode, body: response.body, headers };
  };
}
