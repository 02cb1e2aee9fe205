import { z } from 'zod';
import { CLOSE } from '#domain/live.js';
import { Refusal, refusalText } from '#domain/refusal.js';
import { id } from '#domain/schemas/common.js';
import { authenticate, hashToken, membershipIn } from '../platform/access.js';
import { translatorFor } from '../platform/localization.js';
import { frame, send } from './sockets.js';

const MAX_MESSAGES_A_BEAT = 20;

const subscription = z.object({
  type: z.literal('subscribe'),
  businessId: id.optional(),
  language: z.string().optional(),
});

function readSubscription(bytes) {
  try {
    return subscription.parse(JSON.parse(bytes));
  } catch {
    throw new Refusal('socket_message_unreadable');
  }
}

/** Admits a new socket and answers what it sends, one message at a time. */
export function converse(app, sockets, socket, request) {
  const token = String(request.query.token);
  const client = sockets.add(socket, request.raw.socket, hashToken(token));

  async function subscribe(bytes) {
    const { businessId: wanted, language } = readSubscription(bytes);
    sockets.unsubscribe(client);
    client.businessId = null;
    // Read again now that the socket's person is known, so that no removal can slip between the two.
    const { businessId, role } = membershipIn((await authenticate(app, token)).memberships, wanted);
    sockets.subscribe(client, { businessId, role, t: language ? translatorFor(language) : request.t });
    send(client, frame('subscribed', { businessId, role }));
  }

  function refuse(error) {
    if (!(error instanceof Refusal)) {
      app.log.error({ code: error.code, stack: error.stack }, 'Socket failed');
      return socket.close(CLOSE.serverFault);
    }
    if (error.status === 401) return socket.close(CLOSE.signedOut);
    send(client, frame('error', { code: error.code, message: refusalText(request.t, error) }));
    if (error.code === 'not_a_member') socket.close(CLOSE.accessChanged);
  }

  let turn = authenticate(app, token).then(({ userId }) => (client.userId = userId), refuse);
  socket.on('message', (bytes) => {
    client.messages += 1;
    if (client.messages > MAX_MESSAGES_A_BEAT) return socket.close(CLOSE.tooManyMessages);
    turn = turn.then(() => socket.readyState === socket.OPEN && subscribe(bytes)).catch(refuse);
  });
}
