/** Replaces the global WebSocket. A test plays the server with `receive` and `drop`. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  sentMessages: unknown[] = [];
  onopen?: () => void;
  onmessage?: (message: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket | undefined {
    return FakeWebSocket.instances.at(-1);
  }

  send(message: string) {
    this.sentMessages.push(JSON.parse(message));
  }

  close() {
    this.onclose?.({ code: 1000 });
  }

  receive(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  drop(code = 1006) {
    this.onclose?.({ code });
  }
}
