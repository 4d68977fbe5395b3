import { FakeServer } from '../fakeServer/FakeServer';
import { createFakeBackend, startRealBackend, type Backend } from '../sync/backends';
import { defineAccountTests } from './account';
import { ContractClient } from './ContractClient';
import { defineEventTests } from './events';
import { defineModelTests } from './models';
import { definePullTests } from './pull';
import { definePushTests } from './push';
import { defineSignInTests } from './signIn';

const fakeServer = new FakeServer();

describe.each([
  ['fake', async () => createFakeBackend(fakeServer)],
  ['real', startRealBackend]
])('the %s server', (_, startBackend) => {
  const client = new ContractClient();
  let backend: Backend;

  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.stop());
  beforeEach(() => client.createAccount(backend));

  test('answers GET /health without a token', async () => {
    const response = await backend.transport.fetch(new Request(`${backend.url}/health`));

    expect([response.status, await response.json()]).toEqual([200, { status: 'ok' }]);
  });

  describe('sign-in', () => defineSignInTests(client));
  describe('sessions and deletion', () => defineAccountTests(client));
  describe('GET /sync', () => definePullTests(client));
  describe('POST /sync', () => definePushTests(client));
  describe('WebSocket /sync/events', () => defineEventTests(client));
  describe('models', () => defineModelTests(client, fakeServer));
});
