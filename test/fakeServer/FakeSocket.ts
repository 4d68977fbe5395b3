/** The client's end of an in-memory WebSocket. Events arrive asynchronously, as on a network. */
export class FakeSocket {
  onopen: ((event: Event) => void) | null = null;
  onmessage: ((event: MessageEvent) => void) | null = null;
  onclose: ((event: CloseEvent) => void) | null = null;
  token: string | null = null;
  isClosed = false;

  constructor(private readonly onToken: (socket: FakeSocket) => void) {
    void Promise.resolve().then(() => !this.isClosed && this.onopen?.({} as Event));
  }

  send(data: unknown): void {
    this.token = JSON.parse(String(data)).token;
    this.onToken(this);
  }

  deliverCursor(cursor: number): void {
    const event = { data: JSON.stringify({ cursor }) } as MessageEvent;
    void Promise.resolve().then(() => !this.isClosed && this.onmessage?.(event));
  }

  close(): void {
    this.isClosed = true;
    void Promise.resolve().then(() => this.onclose?.({} as CloseEvent));
  }
}
