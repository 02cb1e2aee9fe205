const MAX_MESSAGE_BYTES = 4096;

/** Options for @fastify/websocket. */
export const upgradeOptions = {
  options: { maxPayload: MAX_MESSAGE_BYTES },
  // An error here is the client's, such as a message over the limit, and ws has already closed with its code.
  errorHandler: () => {},
  // The /ws route closes its own sockets, with a code.
  preClose: async () => {},
};
