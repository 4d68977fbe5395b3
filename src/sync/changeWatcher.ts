import type { ApiClient } from '../lib/api/client';
import type { Unsubscribe } from '../lib/observable';
import { getBackoffDelayMs } from './backoff';

const POLL_INTERVAL_MS = 15_000;
// The server repeats the cursor at least every 60 s.
const HEARTBEAT_TIMEOUT_MS = 75_000;

type Handlers = {
  onCursor: (cursor: number) => void;
  /** Called when an open socket is lost, and then every 15 s until it is back. */
  onPoll: () => void;
};

/** Keeps the announcement socket open, and falls back to polling while it is down. */
export function watchChanges(
  api: ApiClient,
  token: string,
  { onCursor, onPoll }: Handlers
): Unsubscribe {
  let closeSocket: Unsubscribe;
  // Holds the heartbeat timeout while a socket exists, and the reconnect delay otherwise.
  let socketTimer: ReturnType<typeof setTimeout>;
  let isLive = false;
  let failureCount = 0;

  function setSocketTimer(callback: () => void, delayMs: number): void {
    clearTimeout(socketTimer);
    socketTimer = setTimeout(callback, delayMs);
  }

  function openSocket(): void {
    setSocketTimer(handleSocketLoss, HEARTBEAT_TIMEOUT_MS);
    closeSocket = api.openEventSocket(token, { onCursor: handleCursor, onClose: handleSocketLoss });
  }

  function handleCursor(cursor: number): void {
    isLive = true;
    failureCount = 0;
    setSocketTimer(handleSocketLoss, HEARTBEAT_TIMEOUT_MS);
    onCursor(cursor);
  }

  function handleSocketLoss(): void {
    closeSocket();
    failureCount += 1;
    setSocketTimer(openSocket, getBackoffDelayMs(failureCount));
    if (isLive) onPoll();
    isLive = false;
  }

  const pollTimer = setInterval(() => {
    if (!isLive) onPoll();
  }, POLL_INTERVAL_MS);
  openSocket();

  return () => {
    clearInterval(pollTimer);
    clearTimeout(socketTimer);
    closeSocket();
  };
}
