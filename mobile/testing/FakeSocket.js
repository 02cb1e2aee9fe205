/** Stands in for WebSocket. Nothing happens on it until a test plays the server's part. */
export class FakeSocket {
  static made = [];

  static get last() {
    return FakeSocket.made.at(-1);
  }

  sent = [];
  closed = false;

  constructor(url) {
    this.url = url;
    FakeSocket.made.push(this);
  }

  send(text) {
    this.sent.push(JSON.parse(text));
  }

  close() {
    this.closed = true;
  }

  accept() {
    this.onopen?.();
    this.emit('subscribed', { businessId: this.sent[0].businessId });
  }

  emit(type, data) {
    this.onmessage?.({ data: JSON.stringify({ type, data }) });
  }

  drop(code = 1006) {
    this.closed = true;
    this.onclose?.({ code });
  }
}

beforeEach(() => {
  FakeSocket.made = [];
});
