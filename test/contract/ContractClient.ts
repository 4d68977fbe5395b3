import { randomUUID } from 'node:crypto';
import { createApiClient, type ApiClient } from '../../src/lib/api/client';
import type { PendingWrite, SignInResponse } from '../../src/lib/api/types';
import { createSession, type Backend } from '../sync/backends';

/** The app's API client, signed in to a new account for each test. */
export class ContractClient {
  backend!: Backend;
  api!: ApiClient;
  email!: string;
  session!: SignInResponse;

  async createAccount(backend: Backend): Promise<void> {
    this.backend = backend;
    this.api = createApiClient(backend.url, backend.transport);
    this.email = `${randomUUID()}@example.com`;
    this.session = await this.createSession();
  }

  createSession(email = this.email): Promise<SignInResponse> {
    return createSession(this.backend, this.api, email);
  }

  pushWrites(...writes: PendingWrite[]) {
    return this.api.pushWrites(writes, this.session);
  }

  pullChanges(since = 0) {
    return this.api.pullChanges(since, this.session);
  }
}

export function expectApiError(call: Promise<unknown>, status: number, code: string) {
  return expect(call).rejects.toMatchObject({ status, code });
}
