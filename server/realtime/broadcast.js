import { CLOSE } from '#domain/live.js';
import { readScope } from '../platform/work.js';
import { MESSAGES } from './messages.js';
import { send } from './sockets.js';

/** Passes the bus's events on to the sockets. Gives the function that waits for those under way. */
export function broadcast(app, sockets) {
  const queues = new Map();

  async function deliver(businessId, events) {
    const scope = await readScope(app, { businessId });
    const writers = [];
    for (const event of events) {
      writers.push(await MESSAGES[event.type](scope, event, sockets.subscribersOf(businessId)));
    }
    for (const client of sockets.subscribersOf(businessId)) {
      send(client, ...writers.map((messageFor) => messageFor(client)).filter(Boolean));
    }
  }

  // A business's events go out in order. Repeats that gather meanwhile go once, since each reads the latest state.
  async function drain(businessId, waiting) {
    await new Promise(setImmediate);
    while (waiting.size > 0) {
      const events = [...waiting.values()];
      waiting.clear();
      await deliver(businessId, events).catch((error) => {
        app.log.error({ code: error.code, stack: error.stack }, 'Live update failed');
        sockets.closeWhere((client) => client.businessId === businessId, CLOSE.serverFault);
      });
    }
    queues.delete(businessId);
  }

  function enqueue(event) {
    const { businessId } = event;
    if (!sockets.isWatched(businessId)) return;
    if (!queues.has(businessId)) {
      const waiting = new Map();
      queues.set(businessId, { waiting, drained: drain(businessId, waiting) });
    }
    queues.get(businessId).waiting.set(JSON.stringify(event), event);
  }

  for (const type of Object.keys(MESSAGES)) app.bus.on(type, enqueue);
  app.bus.on('access.revoked', sockets.revoke);
  app.bus.on('session.ended', ({ tokenHash }) =>
    sockets.closeWhere((client) => client.tokenHash === tokenHash, CLOSE.signedOut),
  );
  // A removal may be among the events that were lost. Reconnecting checks access again, and reloads the rest.
  app.bus.on('resync', () => sockets.closeWhere(() => true, CLOSE.goingAway));

  return () => Promise.all([...queues.values()].map(({ drained }) => drained));
}
