import { randomUUID } from 'node:crypto';
import { sumOf } from '#domain/money.js';

/**
 * A card processor that keeps books, honours idempotency keys and refuses what a real one would.
 * `faults[call]` is a queue of what goes wrong next: 'decline', 'error', 'hang' or 'lose_reply'.
 */
export function ledgerProvider() {
  const payments = new Map();
  const answers = new Map();
  const faults = { authorize: [], capture: [], refund: [] };

  // A processor refuses to release a hold only when it has already lapsed.
  function decline(call, { paymentId }) {
    const payment = payments.get(paymentId);
    if (call === 'refund' && payment.state === 'held') payment.state = 'lapsed';
    return { approved: false };
  }

  const once = (call, act) => async (request) => {
    const fault = faults[call].shift();
    if (fault === 'error') throw new Error('The processor is down.');
    if (fault === 'hang') return new Promise(() => {});
    const key = request.idempotencyKey;
    if (!answers.has(key)) answers.set(key, fault === 'decline' ? decline(call, request) : act(request));
    if (fault === 'lose_reply') throw new Error('The reply was lost.');
    return answers.get(key);
  };

  return {
    timeoutMs: 50,
    faults,
    payments,
    holds: () => [...payments.values()].filter(({ state }) => state === 'held'),
    netCents: () => sumOf([...payments.values()], 'netCents'),
    tokenize: async ({ number }) => ({
      token: `${number.endsWith('0002') ? 'bad' : 'good'}_${randomUUID()}`,
    }),
    authorize: once('authorize', ({ token, amountCents }) => {
      if (token.startsWith('bad')) return { approved: false };
      const id = randomUUID();
      payments.set(id, { amountCents, state: 'held', netCents: 0 });
      return { approved: true, id };
    }),
    capture: once('capture', ({ paymentId, amountCents }) => {
      const payment = payments.get(paymentId);
      if (payment.state !== 'held' || amountCents > payment.amountCents) return { approved: false };
      Object.assign(payment, { state: 'captured', netCents: amountCents });
      return { approved: true };
    }),
    refund: once('refund', ({ paymentId, amountCents }) => {
      const payment = payments.get(paymentId);
      if (payment.state === 'held') payment.state = 'released';
      else if (amountCents > payment.netCents) return { approved: false };
      else payment.netCents -= amountCents;
      return { approved: true, id: randomUUID() };
    }),
  };
}
