import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openForBusiness, paymentsOf } from '../testing/business-day.js';
import { localProvider } from './local-provider.js';
import { providerChecks } from './provider-contract.js';
import { ledgerProvider } from '../testing/ledger-provider.js';

const CASES = {
  'authorising a booking': {
    call: 'authorize',
    act: ({ book }) => book(),
    outcome: { status: 'requested', payments: ['charge pending 43300'], holds: 1, netCents: 0 },
  },
  'capturing at accept': {
    call: 'capture',
    from: 'requested',
    act: ({ owner, move }, job) => move(owner, job, 'accepted'),
    outcome: { status: 'accepted', payments: ['charge paid 43300'], holds: 0, netCents: 43300 },
  },
  'releasing a hold': {
    call: 'refund',
    from: 'requested',
    act: ({ customer, move }, job) => move(customer, job, 'cancelled'),
    outcome: { status: 'cancelled', payments: ['charge refunded 43300'], holds: 0, netCents: 0 },
  },
  'refunding a part': {
    call: 'refund',
    from: 'accepted',
    act: ({ owner, act }, job) => act(owner, job, 'refund', { amountCents: 1000, reason: 'Sorry' }),
    outcome: {
      status: 'accepted',
      payments: ['charge paid 43300', 'refund paid 1000'],
      holds: 0,
      netCents: 42300,
    },
  },
  'capturing an extra': {
    call: 'capture',
    from: 'completed',
    act: ({ owner, act }, job) => act(owner, job, 'weight', { tons: 4.5 }),
    outcome: {
      status: 'completed',
      payments: ['charge paid 43300', 'extra paid 8119'],
      holds: 0,
      netCents: 51419,
    },
  },
};

for (const [name, { call, from, act, outcome }] of Object.entries(CASES)) {
  for (const fault of ['hang', 'error', 'lose_reply']) {
    test(`${name} settles by itself after the provider's ${fault}`, async (t) => {
      const hauler = await openForBusiness(t);
      const { server, provider, jobAt, reload } = hauler;
      const before = from && (await jobAt(from));
      provider.faults[call].push(fault, fault);
      const { id } = await act(hauler, before);
      await server.advance({ minutes: 1 });
      assert.deepEqual(provider.faults[call], []);
      await server.advance({ minutes: 1 });

      const job = await reload({ id });
      const seen = {
        status: job.status,
        payments: paymentsOf(job),
        holds: provider.holds().length,
        netCents: provider.netCents(),
      };
      assert.deepEqual(seen, outcome);
      assert.deepEqual([job.paidCents, job.balanceCents], [outcome.netCents, 0]);
    });
  }
}

test('a job cancelled while its capture is unanswered ends with nothing kept', async (t) => {
  const { server, owner, customer, book, move, refuse, reload, provider } = await openForBusiness(t);
  const job = await book();
  provider.faults.capture.push('lose_reply', 'error');
  assert.equal((await move(owner, job, 'accepted')).paymentState, 'processing');
  assert.equal((await refuse(owner, job, 'status', { status: 'accepted' })).code, 'already_accepting');
  await move(customer, job, 'cancelled');
  await server.advance({ minutes: 1 });
  const { status, paidCents, invoices } = await reload(job);
  assert.deepEqual([status, paidCents, invoices, provider.netCents()], ['cancelled', 0, [], 0]);
});

for (const [name, provider] of Object.entries({ local: localProvider, bookkeeping: ledgerProvider() })) {
  test(`the ${name} provider meets the contract`, async () => {
    const checks = Object.values(providerChecks(provider));
    assert.ok(checks.length > 0);
    for (const check of checks) await check();
  });
}

test('the contract fails a provider that ignores idempotency keys', async () => {
  const honest = ledgerProvider();
  const forgetful = {
    ...honest,
    authorize: (request) => honest.authorize({ ...request, idempotencyKey: Math.random() }),
  };
  await assert.rejects(providerChecks(forgetful)['a repeated authorize makes one hold'], /same id/);
});
