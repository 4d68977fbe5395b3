/** The API answered with its `{code, message}` error body. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly retryAfterSeconds = 0
  ) {
    super(`The API responded with status ${status} and code ${code}`);
  }
}

/** No answer came from the API: the network failed, or a proxy or captive portal replied. */
export class ConnectionError extends Error {}

export class TimeoutError extends ConnectionError {}
