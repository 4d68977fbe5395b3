import { EventEmitter, on } from 'node:events';
import { buildSemester, buildWrite } from '../factories';
import type { ContractClient } from './ContractClient';

// Below the 60 s heartbeat, which would otherwise pass for an announcement.
const EVENT_TIMEOUT_MS = 50_000;

export function defineEventTests(client: ContractClient): void {
  let closeSocket: () => void;

  afterEach(() => closeSocket());

  /** Returns a function that resolves with the socket's next cursor, or with `'closed'`. */
  function openSocket(token = client.session.token): () => Promise<number | 'closed'> {
    const emitter = new EventEmitter();
    const events = on(emitter, 'event', { signal: AbortSignal.timeout(EVENT_TIMEOUT_MS) });
    closeSocket = client.api.openEventSocket(token, {
      onCursor: (cursor) => emitter.emit('event', cursor),
      onClose: () => emitter.emit('event', 'closed')
    });
    return async () => (await events.next()).value[0];
  }

  test('sends the current cursor once authenticated', async () => {
    await client.pushWrites(buildWrite('semester', buildSemester()));

    const readEvent = openSocket();

    expect(await readEvent()).toBe(1);
  });

  test("sends the cursor after another device's change", async () => {
    const readEvent = openSocket((await client.createSession()).token);
    expect(await readEvent()).toBe(0);

    await client.pushWrites(buildWrite('semester', buildSemester()));

    expect(await readEvent()).toBe(1);
  });

  test('closes without a cursor for an unknown token', async () => {
    const readEvent = openSocket('unknown');

    expect(await readEvent()).toBe('closed');
  });

  test.each(['logOut', 'requestDeletion'] as const)('closes after %s', async (methodName) => {
    const readEvent = openSocket();
    expect(await readEvent()).toBe(0);

    await client.api[methodName](client.session);

    expect(await readEvent()).toBe('closed');
  });
}
