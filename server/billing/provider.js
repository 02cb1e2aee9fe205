import { setTimeout as delay } from 'node:timers/promises';
import { localProvider } from './local-provider.js';

// Short enough that the app, which waits 15 s, still hears that the payment is processing.
const PROVIDER_TIMEOUT_MS = 8000;

export async function askProvider(call, timeoutMs = PROVIDER_TIMEOUT_MS) {
  const timer = new AbortController();
  const tooSlow = delay(timeoutMs, null, { signal: timer.signal }).then(() => {
    throw new Error('The payment provider did not answer in time.');
  });
  try {
    return await Promise.race([tooSlow, (async () => call())()]);
  } finally {
    timer.abort();
  }
}

const authorize = (provider, { providerToken, amountCents, id }) =>
  provider.authorize({
    token: providerToken,
    amountCents,
    currency: 'USD',
    idempotencyKey: `${id}:authorize`,
  });

const capture = (provider, { providerPaymentId, amountCents, id }) =>
  provider.capture({ paymentId: providerPaymentId, amountCents, idempotencyKey: `${id}:capture` });

const refund = (provider, { refundedPaymentId, providerPaymentId, amountCents, id }) =>
  provider.refund({
    paymentId: refundedPaymentId ?? providerPaymentId,
    amountCents,
    idempotencyKey: `${id}:refund`,
  });

const CALLS = { authorize, charge: authorize, capture, capture_hold: capture, release: refund, refund };

/**
 * Makes the call that a payment's `step` names, and gives `{approved, id?}`. It throws when the outcome is
 * unknown; the same call is then made again later, and its key keeps it from happening twice.
 */
export async function callProvider({ provider: configured }, payment) {
  // Test payments from before a real provider was set up stay with the local one.
  const provider = payment.test && !configured?.test ? localProvider : configured;
  if (!provider) throw new Error('PAYMENT_MODULE is no longer set.');
  const call = CALLS[payment.step];
  const answer = await askProvider(() => call(provider, payment), provider.timeoutMs);
  const isClear =
    answer?.approved === false || (answer?.approved === true && (answer.id || call !== authorize));
  if (!isClear) throw new Error('The payment provider gave no clear answer.');
  return answer;
}
