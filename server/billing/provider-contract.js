import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

const TEST_NUMBERS = { good: '4242424242424242', declined: '4000000000000002' };
const AMOUNT_CENTS = 1000;

/** What billing relies on a payment module to do, as named checks. They move a few dollars: use a sandbox. */
export function providerChecks(provider) {
  const numbers = provider.testNumbers ?? TEST_NUMBERS;
  const keyed = (fields) => ({
    amountCents: AMOUNT_CENTS,
    idempotencyKey: `${randomUUID()}:check`,
    ...fields,
  });
  const tokenize = (number) => provider.tokenize({ number, expMonth: 12, expYear: 2045, cvc: '123' });
  const authorization = async () => keyed({ token: (await tokenize(numbers.good)).token, currency: 'USD' });

  async function approved(call, request) {
    const answer = await provider[call](request);
    assert.equal(answer.approved, true, `${call} should answer {approved: true}`);
    return answer;
  }

  const hold = async () => (await approved('authorize', await authorization())).id;

  async function charge() {
    const paymentId = await hold();
    await approved('capture', keyed({ paymentId }));
    return paymentId;
  }

  return {
    async 'a token is text that does not hold the card number'() {
      const { token } = await tokenize(numbers.good);
      assert.ok(typeof token === 'string' && !token.includes(numbers.good), 'tokenize should answer {token}');
    },
    async 'a decline is an answer, not an error'() {
      const { token } = await tokenize(numbers.declined);
      const answer = token
        ? await provider.authorize(keyed({ token, currency: 'USD' }))
        : { approved: false };
      assert.equal(answer.approved, false, 'authorize should answer {approved: false}');
    },
    async 'a repeated authorize makes one hold'() {
      const request = await authorization();
      const answers = await Promise.all([approved('authorize', request), approved('authorize', request)]);
      assert.ok(typeof answers[0].id === 'string', 'authorize should answer with an id');
      assert.equal(answers[0].id, answers[1].id, 'the same key should give the same id');
    },
    async 'a token can be charged again, for extras'() {
      const request = await authorization();
      const first = await approved('authorize', request);
      const second = await approved('authorize', { ...request, ...keyed() });
      assert.notEqual(first.id, second.id, 'a new key should make a new payment');
    },
    async 'a repeated capture is approved again'() {
      const request = keyed({ paymentId: await hold() });
      await approved('capture', request);
      await approved('capture', request);
    },
    async 'refund releases a hold that was never captured'() {
      const request = keyed({ paymentId: await hold() });
      await approved('refund', request);
      await approved('refund', request);
    },
    async 'a repeated part refund goes once, and leaves the rest refundable'() {
      const paymentId = await charge();
      const part = keyed({ paymentId, amountCents: 400 });
      const [first, again] = [await approved('refund', part), await approved('refund', part)];
      assert.equal(first.id, again.id, 'the same key should give the same id');
      await approved('refund', keyed({ paymentId, amountCents: AMOUNT_CENTS - 400 }));
    },
  };
}

/** The `check-payments` command. Gives whether every check passed. */
export async function checkProvider(provider, print) {
  let allPassed = true;
  for (const [name, check] of Object.entries(providerChecks(provider))) {
    const fault = await check().then(
      () => null,
      (error) => error.message.split('\n')[0],
    );
    print(fault ? `FAIL ${name}: ${fault}` : `ok   ${name}`);
    allPassed &&= !fault;
  }
  return allPassed;
}
