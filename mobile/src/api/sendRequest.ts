import {
  buildHttpRequest,
  errorResponseSchema,
  MINUTE_MS,
  SECOND_MS,
  type RouteContract,
  type RouteInput,
  type RouteResponse,
} from '@dutyline/core';
import type { AxiosInstance } from 'axios';
import { ApiError, ConnectionError } from './errors';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

/** Calls the API on behalf of one user or device. */
export type RequestSender = <Route extends RouteContract>(
  route: Route,
  input: RouteInput<Route>,
) => Promise<RouteResponse<Route>>;

/** Resolves only with a response that matches the contract. Otherwise throws an ApiError or a ConnectionError. */
export async function sendRequest<Route extends RouteContract>(
  httpClient: AxiosInstance,
  route: Route,
  input: RouteInput<Route>,
  token?: string,
): Promise<RouteResponse<Route>> {
  const { method, url, body } = buildHttpRequest(route, input);
  const { status, data } = await httpClient
    .request({
      method,
      url,
      data: body,
      headers: {
        Authorization: token && `Bearer ${token}`,
        ...(route.isMultipart && { 'Content-Type': 'multipart/form-data' }),
      },
      timeout: route.isMultipart ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
      validateStatus: () => true,
    })
    .catch((error: Error) => {
      throw new ConnectionError(`${method} ${route.path} failed: ${error.message}`);
    });

  if (status === 200) {
    const response = route.response.safeParse(data);
    if (response.success) return response.data as RouteResponse<Route>;
  }
  const apiError = errorResponseSchema.safeParse(data).data?.error;
  if (apiError && status >= 400) throw new ApiError(status, apiError.code, apiError.message);
  throw new ConnectionError(`${method} ${route.path} returned status ${status} with a body that is not from the API`);
}
