// What the two ends of the socket agree on.
export const HEARTBEAT_MS = 20_000;

/** Close codes. Ours, from 4400, follow the HTTP statuses that mean the same. */
export const CLOSE = {
  goingAway: 1001,
  serverFault: 1011,
  signedOut: 4401,
  accessChanged: 4403,
  tooManyMessages: 4429,
};
