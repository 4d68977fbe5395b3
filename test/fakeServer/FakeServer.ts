import { randomInt, randomUUID } from 'node:crypto';
import type {
  AssistantRequest,
  ErrorBody,
  PendingWrite,
  PullResponse,
  ScannedEntry,
  SignInResponse
} from '../../src/lib/api/types';
import type { Clock } from '../../src/services/types';
import { FakeAccount } from './FakeAccount';
import { FakeSocket } from './FakeSocket';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPT_COUNT = 5;
const MAX_BATCH_SIZE = 200;
const MAX_QUESTION_LENGTH = 500;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

type SignInCode = { code: string; attemptCount: number; expiresAtMs: number };

function createJsonResponse<T>(body: T, status = 200): Response {
  return new Response(JSON.stringify(body), { status });
}

export function createErrorResponse(status: number, code: string): Response {
  return createJsonResponse<ErrorBody>({ code, message: code }, status);
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** An in-memory implementation of the API. The contract suite holds it to the real server. */
export class FakeServer {
  pageSize = 1000;
  areSocketsAvailable = true;
  scannedEntries: ScannedEntry[] = [];
  readonly assistantRequests: AssistantRequest[] = [];
  private readonly codesByEmail = new Map<string, SignInCode>();
  private readonly accountsByEmail = new Map<string, FakeAccount>();
  private readonly accountsByToken = new Map<string, FakeAccount>();
  private readonly sockets: FakeSocket[] = [];

  constructor(
    private readonly clock: Clock = { now: () => new Date() },
    private readonly createUserId: () => string = randomUUID
  ) {}

  getCode(email: string): string | undefined {
    return this.codesByEmail.get(email)?.code;
  }

  /** Returns the account of `email`, and creates it if there is none. */
  getAccount(email: string): FakeAccount {
    const existing = this.accountsByEmail.get(email);
    if (existing && !existing.isDeleted) return existing;
    const account = new FakeAccount(this.createUserId());
    this.accountsByEmail.set(email, account);
    return account;
  }

  /** Has the effect of restoring a backup that is older than the account of `email`. */
  loseAccount(email: string): void {
    this.getAccount(email).isLost = true;
    this.accountsByEmail.delete(email);
  }

  revokeToken(token: string): void {
    this.accountsByToken.delete(token);
    for (const socket of this.listOpenSockets()) {
      if (socket.token === token) socket.close();
    }
  }

  listOpenSockets(): FakeSocket[] {
    return this.sockets.filter(({ isClosed }) => !isClosed);
  }

  createSocket(): FakeSocket {
    const socket = new FakeSocket(() => this.sendCursor(socket));
    this.sockets.push(socket);
    if (!this.areSocketsAvailable) socket.close();
    return socket;
  }

  async handleRequest(request: Request): Promise<Response> {
    const { pathname, searchParams } = new URL(request.url);
    const route = `${request.method} ${pathname}`;
    if (route === 'GET /health') return createJsonResponse({ status: 'ok' });
    if (route === 'POST /auth/otp/request') return this.requestCode(await request.json());
    if (route === 'POST /auth/otp/verify') return this.verifyCode(await request.json());

    const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    const account = this.accountsByToken.get(token);
    if (!account) return createErrorResponse(401, 'invalid_token');
    if (account.isDeleted) return createErrorResponse(401, 'account_deleted');
    if (account.isLost) return createErrorResponse(401, 'account_lost');

    switch (route) {
      case 'POST /auth/logout':
        this.revokeToken(token);
        return new Response(null, { status: 204 });
      case 'GET /sync':
        return this.pullChanges(account, Number(searchParams.get('since')));
      case 'POST /sync':
        return this.pushWrites(account, await request.json());
      case 'POST /assistant':
        return this.answerQuestion(await request.json());
      case 'POST /scan':
        return this.scannedEntries.length > 0
          ? createJsonResponse({ entries: this.scannedEntries })
          : createErrorResponse(422, 'unreadable_image');
      case 'POST /account/deletion':
        account.isDeleted = true;
        this.announceChange(account);
        return new Response(null, { status: 202 });
      default:
        return createErrorResponse(404, 'not_found');
    }
  }

  private requestCode({ email }: { email: string }): Response {
    if (!EMAIL_PATTERN.test(email.trim())) return createErrorResponse(422, 'invalid_request');
    this.codesByEmail.set(normalizeEmail(email), {
      code: String(randomInt(1_000_000)).padStart(6, '0'),
      attemptCount: 0,
      expiresAtMs: this.clock.now().getTime() + CODE_LIFETIME_MS
    });
    return new Response(null, { status: 204 });
  }

  private verifyCode(body: { email: string; code: string }): Response {
    const email = normalizeEmail(body.email);
    const stored = this.codesByEmail.get(email);
    if (!stored || stored.expiresAtMs <= this.clock.now().getTime()) {
      return createErrorResponse(400, 'otp_expired');
    }
    if (stored.attemptCount >= MAX_ATTEMPT_COUNT) return createErrorResponse(400, 'otp_exhausted');
    stored.attemptCount += 1;
    if (stored.code !== body.code) return createErrorResponse(400, 'otp_invalid');

    this.codesByEmail.delete(email);
    const account = this.getAccount(email);
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return createJsonResponse<SignInResponse>({ token, userId: account.userId });
  }

  private pullChanges(account: FakeAccount, since: number): Response {
    const remaining = account.listChanges(since > account.revision ? 0 : since);
    const page = remaining.slice(0, this.pageSize);
    return createJsonResponse<PullResponse>({
      changes: page.map(({ change }) => change),
      cursor: page.at(-1)?.revision ?? account.revision,
      hasMore: remaining.length > page.length,
      serverTime: this.clock.now().toISOString()
    });
  }

  private pushWrites(account: FakeAccount, { writes }: { writes: PendingWrite[] }): Response {
    if (writes.length > MAX_BATCH_SIZE) return createErrorResponse(422, 'invalid_request');
    const previousRevision = account.revision;
    const results = account.applyWrites(writes, this.clock.now());
    if (account.revision > previousRevision) this.announceChange(account);
    return createJsonResponse({ results });
  }

  private answerQuestion(request: AssistantRequest): Response {
    const { length } = request.question.trim();
    if (length === 0 || length > MAX_QUESTION_LENGTH) {
      return createErrorResponse(422, 'invalid_request');
    }
    this.assistantRequests.push(request);
    return createJsonResponse({ reply: `Reply to ${request.question}` });
  }

  private announceChange(account: FakeAccount): void {
    for (const socket of this.listOpenSockets()) {
      if (this.accountsByToken.get(socket.token) === account) this.sendCursor(socket);
    }
  }

  private sendCursor(socket: FakeSocket): void {
    const account = this.accountsByToken.get(socket.token);
    if (account && !account.isDeleted && !account.isLost) socket.deliverCursor(account.revision);
    else socket.close();
  }
}
