import { once } from 'node:events';
import WebSocket from 'ws';

/**
 * A socket as the app opens it. `next(type, test)` gives the first such message that no earlier call has taken,
 * `heard` holds them all, and `closed` resolves to the close code.
 */
export async function openSocket({ url }, token) {
  const socket = new WebSocket(`${url.replace(/^http/, 'ws')}/ws?token=${token}`);
  const heard = [];
  const taken = new Set();
  socket.on('message', (bytes) => heard.push(JSON.parse(bytes)));
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');

  async function next(type, test = () => true) {
    for (;;) {
      const message = heard.find((one) => one.type === type && !taken.has(one) && test(one.data));
      if (message) return taken.add(message) && message.data;
      if (socket.readyState === WebSocket.CLOSED) throw new Error(`The socket closed before any ${type}`);
      await Promise.race([once(socket, 'message'), closed]);
    }
  }

  const send = (message) => socket.send(JSON.stringify(message));
  return { socket, heard, next, closed, send };
}

export async function subscribedSocket(server, person, businessId, language) {
  const client = await openSocket(server, person.token);
  client.send({ type: 'subscribe', businessId, language });
  await client.next('subscribed');
  return client;
}
