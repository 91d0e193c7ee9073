import {
  APP_VERSION_HEADER,
  buildHttpRequest,
  CHECKPOINT_HEADER,
  errorResponseSchema,
  formatCheckpoint,
  MINUTE_MS,
  REQUEST_COUNT_HEADER,
  SECOND_MS,
  type Checkpoint,
  type RouteContract,
  type RouteInput,
  type RouteResponse,
} from '@dutyline/core';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import { version as appVersion } from '../../package.json';
import { ApiError, ConnectionError, ResponseFormatError } from './errors';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
/** Enough for a 10 MB photo at 50 kbit/s. */
const UPLOAD_TIMEOUT_MS = 30 * MINUTE_MS;

/** Calls the API on behalf of one user or device. */
export type RequestSender = <Route extends RouteContract>(
  route: Route,
  input: RouteInput<Route>,
) => Promise<RouteResponse<Route>>;

export interface CheckpointExchange {
  checkpoint: Checkpoint;
  /** Called with the server's count for the checkpoint, after a success and after `history_lost`. */
  onRequestCount: (requestCount: number) => void;
}

function parseResponse<Route extends RouteContract>(route: Route, status: number, data: unknown): RouteResponse<Route> {
  const requestName = `${route.method} ${route.path}`;
  if (status === 200) {
    const response = route.response.safeParse(data);
    if (response.success) return response.data as RouteResponse<Route>;
    const isJson = typeof data === 'object';
    if (isJson) throw new ResponseFormatError(`${requestName} returned ${z.prettifyError(response.error)}`);
  }
  const apiError = errorResponseSchema.safeParse(data).data?.error;
  if (apiError && status >= 400) throw new ApiError(status, apiError.code, apiError.message);
  const message = `${requestName} returned status ${status} with a body that is not from the API`;
  throw status >= 500 ? new ApiError(status, 'internal_error', message) : new ConnectionError(message);
}

/** Resolves only with a response that matches the contract. Otherwise throws one of the errors in `./errors`. */
export async function sendRequest<Route extends RouteContract>(
  httpClient: AxiosInstance,
  route: Route,
  input: RouteInput<Route>,
  token?: string,
  exchange?: CheckpointExchange,
): Promise<RouteResponse<Route>> {
  const { method, url, body } = buildHttpRequest(route, input);
  const { status, data, headers } = await httpClient
    .request({
      method,
      url,
      data: body,
      headers: {
        Accept: '*/*',
        Authorization: token && `Bearer ${token}`,
        [APP_VERSION_HEADER]: appVersion,
        [CHECKPOINT_HEADER]: exchange && formatCheckpoint(exchange.checkpoint),
        ...(route.isMultipart && { 'Content-Type': 'multipart/form-data' }),
      },
      timeout: route.isMultipart ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      validateStatus: () => true,
    })
    .catch((error: Error) => {
      throw new ConnectionError(`${method} ${route.path} failed: ${error.message}`);
    });
  if (headers[REQUEST_COUNT_HEADER] !== undefined) exchange?.onRequestCount(Number(headers[REQUEST_COUNT_HEADER]));
  return parseResponse(route, status, data);
}
