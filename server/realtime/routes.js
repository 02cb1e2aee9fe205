import { broadcast } from './broadcast.js';
import { converse } from './conversation.js';
import { createSockets } from './sockets.js';

export default async function realtimeRoutes(app) {
  const sockets = createSockets();
  app.addHook('preClose', async () => sockets.stop());
  const settled = broadcast(app, sockets);
  app.addHook('onClose', async () => void (await settled()));

  // A browser can't add a header to a socket, so the token comes in the address and `converse` checks it.
  app.get('/ws', { websocket: true, config: { access: 'public' } }, (socket, request) =>
    converse(app, sockets, socket, request),
  );
}
