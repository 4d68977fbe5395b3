import { createUpsert, type ClassEntry, type Edit } from '../../src/domain/records';
import { SessionManager, type Account } from '../../src/sync/SessionManager';
import { buildClass, buildSemester, buildWrite } from '../factories';
import { createFakeDevice, EMAIL } from '../fakeDevice';
import { FakeServer } from '../fakeServer/FakeServer';
import { flushPromises } from './timers';

/** Replaces the network for one route. `forward` delivers the request to the server. */
export type Interceptor = (forward: () => Promise<Response>, request: Request) => Promise<Response>;

/** The one class in the account of `createSeededServer`. Its room is LLT2. */
export const SEEDED_CLASS = buildClass();

export function createSeededServer(): FakeServer {
  const server = new FakeServer();
  const writes = [buildWrite('semester', buildSemester()), buildWrite('classEntry', SEEDED_CLASS)];
  server.getAccount(EMAIL).applyWrites(writes, new Date());
  return server;
}

/** A real `SessionManager` on a fake device. Each action waits for the work that it starts. */
export class TestDevice {
  readonly services: ReturnType<typeof createFakeDevice>;
  manager: SessionManager;
  clockSkewMs = 0;
  /** The route of each request that was sent, such as `GET /sync`. */
  requestLog: string[] = [];
  private readonly interceptors = new Map<string, Interceptor>();

  constructor(private readonly server: FakeServer) {
    this.services = createFakeDevice(server);
    this.services.clock.now = () => new Date(Date.now() + this.clockSkewMs);
    this.services.network.fetch = (request) => {
      const route = `${request.method} ${new URL(request.url).pathname}`;
      this.requestLog.push(route);
      const forward = () => server.handleRequest(request);
      return this.interceptors.get(route)?.(forward, request) ?? forward();
    };
    this.manager = new SessionManager(this.services);
  }

  /** Returns a device that has completed its first pull, with an empty `requestLog`. */
  static async createSignedIn(server: FakeServer): Promise<TestDevice> {
    const device = new TestDevice(server);
    await device.signIn();
    device.requestLog = [];
    return device;
  }

  get session() {
    return this.manager.session.getValue();
  }

  get account(): Account {
    if (this.session.status === 'signedIn') return this.session.account;
    throw new Error(`The session status is ${this.session.status}, not signedIn`);
  }

  get state() {
    return this.account.replica.state.getValue();
  }

  get records() {
    return this.account.replica.records.getValue();
  }

  get syncStatus() {
    return this.account.engine.status.getValue();
  }

  /** The rooms of the visible classes, sorted. */
  get rooms() {
    return this.records.classEntry.map(({ room }) => room).sort();
  }

  async signIn(email = EMAIL): Promise<void> {
    await this.services.api.requestCode(email);
    await this.manager.signIn(email, this.server.getCode(email.toLowerCase())!);
    await flushPromises();
  }

  /** Discards everything in memory and launches the app from storage. */
  async restartApp(): Promise<void> {
    await this.manager.stopSync();
    this.manager = new SessionManager(this.services);
    await this.manager.restoreSession();
    await flushPromises();
  }

  /** Saves and then starts a sync, as the editors do. */
  async saveEdits(...edits: Edit[]): Promise<void> {
    await this.account.replica.saveEdits(edits);
    void this.account.engine.syncNow();
    await flushPromises();
  }

  addClass(fields: Partial<ClassEntry>): Promise<void> {
    return this.saveEdits(createUpsert('classEntry', buildClass(fields)));
  }

  editSeededClass(fields: Partial<ClassEntry>): Promise<void> {
    return this.saveEdits(createUpsert('classEntry', { ...SEEDED_CLASS, ...fields }));
  }

  setConnected(isConnected: boolean): Promise<void> {
    this.services.isConnected.setValue(isConnected);
    return flushPromises();
  }

  setForeground(isForeground: boolean): Promise<void> {
    this.services.isForeground.setValue(isForeground);
    return flushPromises();
  }

  interceptRequests(route: string, interceptor: Interceptor): void {
    this.interceptors.set(route, interceptor);
  }

  interceptNextRequest(route: string, interceptor: Interceptor): void {
    this.interceptors.set(route, (forward, request) => {
      this.interceptors.delete(route);
      return interceptor(forward, request);
    });
  }

  /** Delays the server's next response on `route` until the returned function is called. */
  holdNextResponse(route: string): () => Promise<void> {
    let releaseResponse: () => void;
    const release = new Promise<void>((resolve) => (releaseResponse = resolve));
    this.interceptNextRequest(route, (forward) => forward().finally(() => release));
    return () => {
      releaseResponse();
      return flushPromises();
    };
  }

  removeInterceptors(): void {
    this.interceptors.clear();
  }

  /** Fails the next write of a storage key that contains `keyPart`. */
  failNextStorageWrite(keyPart: string): void {
    const { storage } = this.services;
    const { setItem } = storage;
    storage.setItem = async (key, value) => {
      if (!key.includes(keyPart)) return setItem(key, value);
      storage.setItem = setItem;
      throw new Error('The disk is full');
    };
  }
}
