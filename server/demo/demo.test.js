import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { startServer } from '../testing/harness.js';
import { clientFor } from './client.js';
import { buildDemo, demoSettings } from './demo.js';

const MOMENTS = {
  'a Sunday, just past midnight, as the clocks change': '2027-03-14T06:00:30.000Z',
  'a Monday, late at night': '2027-11-09T05:50:00.000Z',
  'a Saturday afternoon': '2028-07-01T20:00:00.000Z',
};

for (const [moment, now] of Object.entries(MOMENTS)) {
  test(`on ${moment}, the demo is in the middle of a busy week`, async (context) => {
    const app = await buildDemo({}, () => now);
    context.after(() => app.close());
    await app.listen({ host: '127.0.0.1', port: 0 });
    const as = async (role) => clientFor(app, (await clientFor(app).post('/demo/sign-in', { role })).token);
    const { demo } = await clientFor(app).get('/config');
    assert.deepEqual(
      demo.map(({ role }) => role),
      ['owner', 'driver', 'customer'],
    );

    const owner = await as('owner');
    const { items } = await owner.get('/jobs?limit=200');
    const jobs = await Promise.all(items.map(({ id }) => owner.get(`/jobs/${id}`)));
    const cases = {
      'new request': (job) => job.paymentState === 'authorized',
      'failed card': (job) => job.paymentState === 'failed' && job.payBy > now,
      'drop due today': (job) => job.status === 'scheduled' && job.dropDate === job.today,
      'delivery today, with a photo': (job) =>
        job.deliveredDate === job.today && job.events.some(({ photoId }) => photoId),
      'overdue pickup': (job) => job.status === 'on_site' && job.pickupDate < job.today,
      problem: (job) => job.alerts.some(({ kind }) => kind === 'problem'),
      swap: (job) => job.swapOf && job.dropDate === job.today,
      extension: (job) => job.events.some(({ kind }) => kind === 'extended'),
      'fee to approve': (job) => job.fees.some(({ state }) => state === 'reported'),
      'unpaid phone job': (job) => job.paymentState === 'unpaid' && job.balanceCents > 0,
      discount: (job) => job.events.some(({ kind }) => kind === 'discount'),
      'tax exemption': (job) => job.quote.taxCents === 0,
      'agreed terms': (job) => job.terms,
    };
    assert.deepEqual(
      Object.keys(cases).filter((name) => !jobs.some(cases[name])),
      [],
    );
    assert.ok(
      jobs.every(({ events }) => events.every(({ at }) => at <= now)),
      'nothing has happened in the future',
    );

    assert.ok((await (await as('driver')).get('/jobs?state=open')).items.length > 3);
    assert.equal((await (await as('customer')).get('/jobs')).items.length, 3);
    assert.ok((await owner.get('/analytics')).orders > 40);
  });
}

test('the demo stays on loopback and away from real data, senders and modules', async (context) => {
  const env = {
    HOST: '0.0.0.0',
    PUBLIC_URL: 'https://book.example.com',
    DATA_DIR: path.join(tmpdir(), `never-made-${process.pid}`),
    DATABASE_URL: 'not an address',
    SMTP_URL: 'not an address',
    SMS_MODULE: './missing.js',
    PAYMENT_MODULE: './missing.js',
    PUSH_MODULE: './missing.js',
  };
  assert.deepEqual(demoSettings(env), demoSettings({}));
  const app = await buildDemo(env);
  context.after(() => app.close());
  assert.equal(app.settings.host, '127.0.0.1');
  assert.equal(existsSync(env.DATA_DIR), false);
});

test('a real server has no one-tap sign-in', async (context) => {
  const { anonymous } = await startServer(context);
  assert.equal((await anonymous.refused('POST', '/demo/sign-in', { role: 'owner' })).status, 404);
  assert.equal((await anonymous.get('/config')).demo, null);
});
