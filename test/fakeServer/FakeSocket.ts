const HEARTBEAT_INTERVAL_MS = 60_000;

/** The client's end of an in-memory WebSocket. Events arrive asynchronously, as on a network. */
export class FakeSocket {
  onopen: ((event: Event) => void) | null = null;
  onmessage: ((event: MessageEvent) => void) | null = null;
  onclose: ((event: CloseEvent) => void) | null = null;
  token = '';
  isClosed = false;
  /** A half-open socket drops every message without closing. */
  isHalfOpen = false;
  private heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  /** `sendCursor` is called when the token arrives, and for each heartbeat. */
  constructor(private readonly sendCursor: () => void) {
    void Promise.resolve().then(() => !this.isClosed && this.onopen?.({} as Event));
  }

  send(data: unknown): void {
    this.token = JSON.parse(String(data)).token;
    this.sendCursor();
  }

  deliverCursor(cursor: number): void {
    if (this.isHalfOpen) return;
    clearTimeout(this.heartbeatTimer);
    this.heartbeatTimer = setTimeout(this.sendCursor, HEARTBEAT_INTERVAL_MS);
    const event = { data: JSON.stringify({ cursor }) } as MessageEvent;
    void Promise.resolve().then(() => !this.isClosed && this.onmessage?.(event));
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.heartbeatTimer);
    void Promise.resolve().then(() => this.onclose?.({} as CloseEvent));
  }
}
