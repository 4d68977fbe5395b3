import { ApiError, ConnectionError, TimeoutError } from './errors';
import type { ErrorBody } from './types';

type FetchResult<T> = { data?: T; error?: ErrorBody; response: Response };

type RequestOptions<T> = {
  timeoutMs: number;
  signal?: AbortSignal;
  /** Distinguishes the API's success response from a captive portal's. */
  isExpected: (result: FetchResult<T>) => boolean;
};

/**
 * Resolves with null when the request fails or `signal` aborts. It does not rely on `fetch` to
 * reject: on Android, Expo's `response.text()` never settles if the body is interrupted.
 */
function fetchUntilAborted<T>(
  fetchResult: (signal: AbortSignal) => Promise<T>,
  signal: AbortSignal
): Promise<T | null> {
  return new Promise((resolve) => {
    signal.addEventListener('abort', () => resolve(null));
    fetchResult(signal).then(resolve, () => resolve(null));
  });
}

/** Resolves with the response body, or rejects with an `ApiError` or a `ConnectionError`. */
export async function sendRequest<T>(
  fetchResult: (signal: AbortSignal) => Promise<FetchResult<T>>,
  { timeoutMs, signal, isExpected }: RequestOptions<T>
): Promise<T> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);

  const result = signal?.aborted ? null : await fetchUntilAborted(fetchResult, controller.signal);
  clearTimeout(timer);
  signal?.removeEventListener('abort', abortRequest);

  if (signal?.aborted) throw new ConnectionError('The request was aborted');
  if (controller.signal.aborted) throw new TimeoutError(`No response within ${timeoutMs} ms`);
  if (!result) throw new ConnectionError('The network request failed');

  const { data, error, response } = result;
  if (response.ok && isExpected(result)) return data as T;
  if (typeof error?.code === 'string' && typeof error.message === 'string') {
    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || 0;
    throw new ApiError(response.status, error.code, retryAfterSeconds);
  }
  throw new ConnectionError(`The response with status ${response.status} is not from the API`);
}
