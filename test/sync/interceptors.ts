import { createErrorResponse } from '../fakeServer/FakeServer';
import type { Interceptor } from './TestDevice';

export const dropRequest: Interceptor = async () => {
  throw new TypeError('Network request failed');
};

export const dropResponse: Interceptor = async (forward, request) => {
  await forward();
  return dropRequest(forward, request);
};

export function respondWithError(status: number, retryAfter?: string): Interceptor {
  return async () => {
    const response = createErrorResponse(status, 'injected_error');
    if (retryAfter) response.headers.set('Retry-After', retryAfter);
    return response;
  };
}

export function respondAsCaptivePortal(status: number): Interceptor {
  return async () => new Response('<html>Log in to the campus Wi-Fi</html>', { status });
}
