import type { ApiError } from '../lib/api/errors';
import { Mutex } from '../lib/mutex';
import { createObservable } from '../lib/observable';
import { readJson, writeJson } from '../services/jsonStorage';
import type { Services } from '../services/types';
import { Replica } from './Replica';
import { SyncEngine } from './SyncEngine';

const IDENTITY_KEY = 'v1/identity';

type Identity = { userId: string; email: string };

export type Account = Identity & { token: string; replica: Replica; engine: SyncEngine };

type SignOutReason = 'expired' | 'deleted' | null;

export type Session =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'signedOut'; reason: SignOutReason; email: string }
  | { status: 'signedIn'; account: Account };

type Dependencies = Pick<
  Services,
  'api' | 'clock' | 'createId' | 'storage' | 'tokenStorage' | 'isConnected' | 'isForeground'
>;

/** Owns the signed-in account: its token, its replica and its sync engine. */
export class SessionManager {
  readonly session = createObservable<Session>({ status: 'loading' });
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: Dependencies) {}

  /** Opens the stored account from the cache, without waiting for the network. */
  restoreSession(): Promise<void> {
    return this.runTransition(async () => {
      const { storage, tokenStorage } = this.dependencies;
      const [identity, token] = await Promise.all([
        readJson<Identity | null>(storage, IDENTITY_KEY, null),
        tokenStorage.loadToken()
      ]);
      if (identity && token) return this.openAccount(identity, token);
      // The iOS keychain survives a reinstall, so a token without an identity is stale.
      if (token) await tokenStorage.deleteToken();
      this.session.setValue({ status: 'signedOut', reason: null, email: '' });
    });
  }

  async signIn(email: string, code: string): Promise<void> {
    const { api, storage, tokenStorage } = this.dependencies;
    const { token, userId } = await api.verifyCode(email, code);
    await this.mutex.runExclusive(async () => {
      // The token is stored last and deleted first, so it is never beside another identity.
      await writeJson(storage, IDENTITY_KEY, { userId, email });
      await tokenStorage.saveToken(token);
      await this.openAccount({ userId, email }, token);
    });
  }

  /** Deletes the account's data from this device. It works offline. */
  signOut(account: Account): Promise<void> {
    account.engine.stop();
    // Offline, the token is discarded without being revoked.
    this.dependencies.api.logOut(account).catch(() => undefined);
    return this.closeAccount(account, null);
  }

  /** Rejects, with local data intact, unless the server accepts the request. */
  async deleteAccount(account: Account): Promise<void> {
    await this.dependencies.api.requestDeletion(account);
    await this.closeAccount(account, 'deleted');
  }

  stopSync(): Promise<void> {
    return this.mutex.runExclusive(async () => this.getAccount()?.engine.stop());
  }

  private getAccount(): Account | null {
    const session = this.session.getValue();
    return session.status === 'signedIn' ? session.account : null;
  }

  private async openAccount(identity: Identity, token: string): Promise<void> {
    const replica = await Replica.open(identity.userId, this.dependencies);
    const onUnauthorized = ({ code }: ApiError) => {
      void this.closeAccount(account, code === 'account_deleted' ? 'deleted' : 'expired');
    };
    const engine = new SyncEngine({ ...this.dependencies, replica, token, onUnauthorized });
    const account: Account = { ...identity, token, replica, engine };
    engine.start();
    this.session.setValue({ status: 'signedIn', account });
  }

  private closeAccount(account: Account, reason: SignOutReason): Promise<void> {
    return this.runTransition(async () => {
      if (account !== this.getAccount()) return;
      const { storage, tokenStorage } = this.dependencies;
      account.engine.stop();
      // The cache and queue of an expired session wait for the same account to sign in.
      const isExpired = reason === 'expired';
      await (isExpired ? account.replica.close() : account.replica.deleteFromDevice());
      await tokenStorage.deleteToken();
      await storage.removeItem(IDENTITY_KEY);
      this.session.setValue({ status: 'signedOut', reason, email: isExpired ? account.email : '' });
    });
  }

  private runTransition(transition: () => Promise<void>): Promise<void> {
    return this.mutex
      .runExclusive(transition)
      .catch((error: unknown) => this.session.setValue({ status: 'failed', error }));
  }
}
