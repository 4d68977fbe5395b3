import { installFakeTimers } from '../../test/sync/timers';
import type { ApiClient } from '../lib/api/client';
import { watchChanges } from './changeWatcher';

function startWatcher() {
  const closeSocket = jest.fn();
  const openEventSocket = jest.fn().mockReturnValue(closeSocket);
  const handlers = { onCursor: jest.fn(), onPoll: jest.fn() };
  const stopWatching = watchChanges({ openEventSocket } as unknown as ApiClient, 'token', handlers);
  return {
    ...handlers,
    openEventSocket,
    closeSocket,
    stopWatching,
    emitCursor: (cursor: number) => openEventSocket.mock.lastCall[1].onCursor(cursor),
    emitClose: () => openEventSocket.mock.lastCall[1].onClose()
  };
}

let watcher: ReturnType<typeof startWatcher>;

beforeEach(() => {
  installFakeTimers();
  watcher = startWatcher();
});

test('reports each cursor', () => {
  watcher.emitCursor(4);
  watcher.emitCursor(7);

  expect(watcher.onCursor.mock.calls).toEqual([[4], [7]]);
});

test('polls every 15 s until the socket sends its first cursor', () => {
  jest.advanceTimersByTime(45_000);
  watcher.emitCursor(1);
  jest.advanceTimersByTime(60_000);

  expect(watcher.onPoll).toHaveBeenCalledTimes(3);
});

test('polls at once when a live socket closes', () => {
  watcher.emitCursor(1);

  watcher.emitClose();

  expect(watcher.onPoll).toHaveBeenCalledTimes(1);
});

test('does not poll for a failed connection attempt', () => {
  watcher.emitClose();

  expect(watcher.onPoll).not.toHaveBeenCalled();
});

test('keeps a socket that sends a heartbeat every 60 s', () => {
  for (let minute = 0; minute < 10; minute += 1) {
    watcher.emitCursor(1);
    jest.advanceTimersByTime(60_000);
  }

  expect(watcher.closeSocket).not.toHaveBeenCalled();
});

test('closes a socket that is silent for 75 s', () => {
  watcher.emitCursor(1);

  jest.advanceTimersByTime(75_000);

  expect(watcher.closeSocket).toHaveBeenCalledTimes(1);
});

test('doubles the delay between failed connection attempts', () => {
  watcher.emitClose();
  jest.advanceTimersByTime(1_000);
  watcher.emitClose();

  jest.advanceTimersByTime(1_999);
  expect(watcher.openEventSocket).toHaveBeenCalledTimes(2);

  jest.advanceTimersByTime(1);
  expect(watcher.openEventSocket).toHaveBeenCalledTimes(3);
});

test('resets the delay once a socket is live', () => {
  watcher.emitClose();
  jest.advanceTimersByTime(1_000);
  watcher.emitCursor(1);
  watcher.emitClose();

  jest.advanceTimersByTime(1_000);

  expect(watcher.openEventSocket).toHaveBeenCalledTimes(3);
});

test('closes the socket and clears its timers when it stops', () => {
  watcher.stopWatching();

  expect(watcher.closeSocket).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
