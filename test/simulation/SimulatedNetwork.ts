import type { Transport } from '../../src/lib/api/client';
import type { PendingWrite } from '../../src/lib/api/types';
import { createErrorResponse } from '../fakeServer/FakeServer';
import type { ServerHistory } from './ServerHistory';

export const DELIVERIES = [
  'respond',
  'delayResponse',
  'loseResponse',
  'loseRequest',
  'serverError',
  'captivePortal',
  'refuseBatch'
] as const;

export type Delivery = (typeof DELIVERIES)[number];

type Exchange = {
  request: Request;
  /** Resolves with the empty string for a pull. */
  body: Promise<string>;
  /** Set once the server has handled the request. */
  response?: Response;
  resolve: (response: Response) => void;
  reject: (error: Error) => void;
};

async function readWrites({ body }: Exchange): Promise<PendingWrite[]> {
  const text = await body;
  return text ? JSON.parse(text).writes : [];
}

/** One device's link to the server. It holds each `/sync` request until the schedule delivers it. */
export class SimulatedNetwork {
  private readonly unanswered = new Set<Exchange>();
  private pushes: Exchange[] = [];

  constructor(
    private readonly fetchFromServer: Transport['fetch'],
    private readonly history: ServerHistory
  ) {}

  /** Ignores the request's abort signal, so that a response can still arrive afterwards. */
  sendRequest(request: Request): Promise<Response> {
    if (new URL(request.url).pathname !== '/sync') return this.fetchFromServer(request);
    return new Promise((resolve, reject) => {
      const exchange = { request, body: request.text(), resolve, reject };
      this.unanswered.add(exchange);
      if (request.method === 'POST') this.pushes.push(exchange);
    });
  }

  listActiveExchanges(): Exchange[] {
    return [...this.unanswered].filter(({ request }) => !request.signal.aborted);
  }

  async deliverRequest(delivery: Delivery): Promise<void> {
    const [exchange] = this.listActiveExchanges();
    if (!exchange) return;
    switch (delivery) {
      case 'respond':
        return this.forwardResponse(exchange);
      case 'delayResponse':
        await this.getServerResponse(exchange);
        return;
      case 'loseResponse':
        await this.getServerResponse(exchange);
        return this.endExchange(exchange, null);
      case 'loseRequest':
        return this.endExchange(exchange, null);
      case 'serverError':
        return this.endExchange(exchange, createErrorResponse(503, 'database_unavailable'));
      case 'captivePortal':
        return this.endExchange(exchange, new Response('<html></html>', { status: 403 }));
      case 'refuseBatch':
        if ((await readWrites(exchange)).length <= 1) return this.forwardResponse(exchange);
        return this.endExchange(exchange, createErrorResponse(413, 'body_too_large'));
    }
  }

  async answerAbandonedRequest(): Promise<void> {
    const exchange = [...this.unanswered].find(({ request }) => request.signal.aborted);
    if (exchange) await this.forwardResponse(exchange);
  }

  /** Delivers a copy of an earlier push, which may be one that was lost. */
  async repeatPush(pushIndex: number): Promise<void> {
    if (this.pushes.length > 0) await this.callServer(this.pushes[pushIndex % this.pushes.length]);
  }

  /** Node never collects a `Request` that a listener of its abort signal can still reach. */
  releaseRequests(): void {
    this.unanswered.clear();
    this.pushes = [];
  }

  private async forwardResponse(exchange: Exchange): Promise<void> {
    this.endExchange(exchange, await this.getServerResponse(exchange));
  }

  private endExchange(exchange: Exchange, response: Response | null): void {
    this.unanswered.delete(exchange);
    if (response) exchange.resolve(response);
    else exchange.reject(new TypeError('Network request failed'));
  }

  private async getServerResponse(exchange: Exchange): Promise<Response> {
    exchange.response ??= await this.callServer(exchange);
    return exchange.response;
  }

  private async callServer(exchange: Exchange): Promise<Response> {
    const { url, method, headers } = exchange.request;
    const body = (await exchange.body) || undefined;
    const earliestMs = Date.now();
    const response = await this.fetchFromServer(new Request(url, { method, headers, body }));
    const text = await response.text();
    if (method === 'POST' && response.ok) {
      const arrival = { earliestMs, latestMs: Date.now() };
      this.history.recordPush(await readWrites(exchange), JSON.parse(text).results, arrival);
    }
    return new Response(text, { status: response.status });
  }
}
