import { CLOSE, HEARTBEAT_MS } from '#domain/live.js';
import { serverAddress } from './api/client';

const CONNECT_TIMEOUT_MS = 15_000;
const SILENCE_MS = 2.5 * HEARTBEAT_MS;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

// The random part keeps phones from all coming back at once after a restart of the server.
const retryDelayMs = (failures) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

/**
 * Keeps a socket subscribed to one business, reopening it whenever it closes or falls silent.
 * @param onMessage hears each `{type, data}`, and `subscribed` each time that the socket is live again
 * @param onDown hears the close code, if there was one
 */
export function keepSocketOpen({ token, businessId, language, onMessage, onDown }) {
  const url = serverAddress(`/ws?token=${encodeURIComponent(token)}`).replace(/^http/, 'ws');
  let socket = null;
  let failures = 0;
  let timer;

  function after(delayMs, act) {
    clearTimeout(timer);
    timer = setTimeout(act, delayMs);
  }

  function close() {
    clearTimeout(timer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function lose(event) {
    close();
    if (event?.code !== CLOSE.signedOut) after(retryDelayMs(failures++), open);
    onDown(event?.code);
  }

  function receive({ data }) {
    after(SILENCE_MS, lose);
    const message = JSON.parse(data);
    if (message.type === 'subscribed') failures = 0;
    onMessage(message);
  }

  function open() {
    close();
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'subscribe', businessId, language }));
    socket.onmessage = receive;
    socket.onclose = lose;
    after(CONNECT_TIMEOUT_MS, lose);
  }

  open();
  return { reopen: open, close };
}
