import { CLOSE, HEARTBEAT_MS } from '#domain/live.js';

const MAX_BACKLOG_BYTES = 2 * 1024 * 1024;
const CLOSE_GRACE_MS = 1000;

/** A message as bytes, so that it is encoded once however many sockets get it. */
export const frame = (type, data) => Buffer.from(JSON.stringify({ type, data }));

/** Sends frames in one write, since writing is most of what a broadcast costs. */
export function send({ socket, stream }, ...frames) {
  if (frames.length === 0 || socket.readyState !== socket.OPEN) return;
  // A phone that has stopped reading reloads everything when it reconnects.
  if (socket.bufferedAmount > MAX_BACKLOG_BYTES) return socket.terminate();
  stream.cork();
  for (const bytes of frames) socket.send(bytes, { binary: false });
  stream.uncork();
}

/**
 * The open sockets of this process. A client is `{socket, stream, tokenHash, userId}`, and once subscribed also has
 * `{businessId, role, t}`, which makes it an actor.
 */
export function createSockets() {
  const clients = new Set();
  const byBusiness = new Map();

  function unsubscribe(client) {
    const subscribers = byBusiness.get(client.businessId);
    subscribers?.delete(client);
    if (subscribers?.size === 0) byBusiness.delete(client.businessId);
  }

  function beat() {
    const heartbeat = frame('heartbeat');
    for (const client of clients) {
      if (client.silent) client.socket.terminate();
      Object.assign(client, { silent: true, messages: 0 });
      // Apps can't see a ping, so they get a message as well.
      client.socket.ping();
      send(client, heartbeat);
    }
  }
  const heart = setInterval(beat, HEARTBEAT_MS).unref();

  function closeWhere(matches, code) {
    for (const client of clients) if (matches(client)) client.socket.close(code);
  }

  return {
    beat,
    closeWhere,
    unsubscribe,
    add(socket, stream, tokenHash) {
      const client = { socket, stream, tokenHash, silent: false, messages: 0 };
      clients.add(client);
      socket.on('pong', () => (client.silent = false));
      socket.on('close', () => {
        clients.delete(client);
        unsubscribe(client);
      });
      return client;
    },
    subscribe(client, subscription) {
      if (!clients.has(client)) return;
      Object.assign(client, subscription);
      byBusiness.set(client.businessId, (byBusiness.get(client.businessId) ?? new Set()).add(client));
    },
    isWatched: (businessId) => byBusiness.has(businessId),
    subscribersOf: (businessId) => byBusiness.get(businessId) ?? [],
    revoke({ userId, businessId }) {
      // One that is between subscriptions may be about to join that business.
      const concerned = (client) =>
        client.userId === userId && (client.businessId ?? businessId) === businessId;
      closeWhere(concerned, CLOSE.accessChanged);
    },
    stop() {
      clearInterval(heart);
      closeWhere(() => true, CLOSE.goingAway);
      // A phone with no signal never answers the close, and would hold up the shutdown.
      setTimeout(() => clients.forEach(({ socket }) => socket.terminate()), CLOSE_GRACE_MS).unref();
    },
  };
}
