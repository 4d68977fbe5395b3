import { ApiError } from '../lib/api/errors';
import { Mutex } from '../lib/mutex';
import { createObservable } from '../lib/observable';
import { readJson, writeJson } from '../services/jsonStorage';
import type { Services } from '../services/types';
import { queueLostRecords } from './lostAccount';
import { Replica } from './Replica';
import { ReplicaStorage } from './ReplicaStorage';
import { SyncEngine } from './SyncEngine';

const IDENTITY_KEY = 'v1/identity';

type Identity = {
  userId: string;
  email: string;
  /** The server reported that it was restored from a backup that lacks this account. */
  isLost?: boolean;
};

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

/** An address gets a new user id only after its previous account is deleted or lost. */
function isReplacedAccount(previous: Identity, current: Identity): boolean {
  const isSameEmail = previous.email.trim().toLowerCase() === current.email.trim().toLowerCase();
  return isSameEmail && previous.userId !== current.userId;
}

/** Owns the signed-in account: its token, its replica and its sync engine. */
export class SessionManager {
  readonly session = createObservable<Session>({ status: 'loading' });
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: Dependencies) {}

  /** Opens the stored account from the cache, without waiting for the network. */
  restoreSession(): Promise<void> {
    return this.runTransition(async () => {
      const { tokenStorage } = this.dependencies;
      const [identity, token] = await Promise.all([this.readIdentity(), tokenStorage.loadToken()]);
      if (identity && token) return this.openAccount(identity, token);
      // The iOS keychain survives a reinstall, so a token without an identity is stale.
      if (token) await tokenStorage.deleteToken();
      const reason = identity ? 'expired' : null;
      this.session.setValue({ status: 'signedOut', reason, email: identity?.email ?? '' });
    });
  }

  async signIn(email: string, code: string): Promise<void> {
    const { api, storage, tokenStorage } = this.dependencies;
    const { token, userId } = await api.verifyCode(email, code);
    const identity = { userId, email };
    await this.mutex.runExclusive(async () => {
      const previous = await this.readIdentity();
      if (previous && isReplacedAccount(previous, identity)) {
        if (previous.isLost) await queueLostRecords(previous.userId, userId, this.dependencies);
        await new ReplicaStorage(storage, previous.userId).deleteAll();
      }
      // The token is deleted first and stored last, so it is never beside another identity.
      await tokenStorage.deleteToken();
      await writeJson(storage, IDENTITY_KEY, identity);
      await tokenStorage.saveToken(token);
      await this.openAccount(identity, token);
    });
  }

  /** Deletes the account's data from this device. It works offline. */
  signOut(account: Account): Promise<void> {
    account.engine.stop();
    // Offline, the token is discarded without being revoked.
    this.dependencies.api.logOut(account).catch(() => undefined);
    return this.closeAccount(account, null);
  }

  /** Rejects, with local data intact, unless the server confirms the deletion. */
  async deleteAccount(account: Account): Promise<void> {
    try {
      await this.dependencies.api.requestDeletion(account);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
      // A retry after a lost response finds the account already deleted.
      if (error.code !== 'account_deleted') {
        await this.closeUnauthorizedAccount(account, error);
        throw error;
      }
    }
    await this.closeAccount(account, 'deleted');
  }

  stopSync(): Promise<void> {
    return this.mutex.runExclusive(async () => this.getAccount()?.engine.stop());
  }

  private getAccount(): Account | null {
    const session = this.session.getValue();
    return session.status === 'signedIn' ? session.account : null;
  }

  private readIdentity(): Promise<Identity | null> {
    return readJson<Identity | null>(this.dependencies.storage, IDENTITY_KEY, null);
  }

  private async openAccount(identity: Identity, token: string): Promise<void> {
    // Two open replicas of one account would overwrite each other's queue.
    const previous = this.getAccount();
    previous?.engine.stop();
    await previous?.replica.close();

    const replica = await Replica.open(identity.userId, this.dependencies);
    const onUnauthorized = (error: ApiError) => void this.closeUnauthorizedAccount(account, error);
    const engine = new SyncEngine({ ...this.dependencies, replica, token, onUnauthorized });
    const account: Account = { ...identity, token, replica, engine };
    engine.start();
    this.session.setValue({ status: 'signedIn', account });
  }

  private closeUnauthorizedAccount(account: Account, { code }: ApiError): Promise<void> {
    if (code === 'account_deleted') return this.closeAccount(account, 'deleted');
    return this.closeAccount(account, 'expired', { isLost: code === 'account_lost' });
  }

  private closeAccount(
    account: Account,
    reason: SignOutReason,
    { isLost = false } = {}
  ): Promise<void> {
    return this.runTransition(async () => {
      // An account that has just expired is no longer current, but a sign-out still erases it.
      const current = this.getAccount();
      if (current && current !== account) return;
      const { storage, tokenStorage } = this.dependencies;
      account.engine.stop();
      // An expired session keeps its identity, cache and queue for the same account's sign-in.
      const isExpired = reason === 'expired';
      await (isExpired ? account.replica.close() : account.replica.deleteFromDevice());
      const { userId, email } = account;
      if (isLost) await writeJson(storage, IDENTITY_KEY, { userId, email, isLost });
      await tokenStorage.deleteToken();
      if (!isExpired) await storage.removeItem(IDENTITY_KEY);
      this.session.setValue({ status: 'signedOut', reason, email: isExpired ? account.email : '' });
    });
  }

  private runTransition(transition: () => Promise<void>): Promise<void> {
    return this.mutex
      .runExclusive(transition)
      .catch((error: unknown) => this.session.setValue({ status: 'failed', error }));
  }
}
