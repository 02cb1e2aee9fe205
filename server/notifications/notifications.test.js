import assert from 'node:assert/strict';
import test from 'node:test';
import { openForBusiness } from '../testing/business-day.js';
import { connectMail } from '../testing/mail.js';
import { subscribedSocket } from '../testing/socket.js';

const inbox = async (person) => (await person.get('/notifications')).items;
const kindsFor = async (person) => (await inbox(person)).map(({ kind }) => kind);
const unread = async (person) => (await person.get('/notifications/unread')).count;

function recordPushes(server) {
  const pushes = [];
  server.app.adapters.push = { notify: async (userId, message) => void pushes.push({ userId, ...message }) };
  return pushes;
}

test("the list is newest first, paged, and in its reader's language", async (context) => {
  const { customer, jobAt } = await openForBusiness(context);
  const job = await jobAt('on_site');
  assert.deepEqual(await kindsFor(customer), ['on_site', 'en_route_drop', 'scheduled', 'accepted']);

  const first = await customer.get('/notifications?limit=3');
  const rest = await customer.get(`/notifications?limit=3&cursor=${first.nextCursor}`);
  assert.deepEqual([...first.items, ...rest.items], await inbox(customer));
  assert.equal(rest.nextCursor, null);
  assert.equal(first.items[1].text, `Dana is on the way with your dumpster (#${job.number}).`);
  assert.match((await inbox(customer.with({ 'accept-language': 'es' })))[1].text, /^Dana .*camino/);
});

test('notices are read one at a time or up to one, and only by their owner', async (context) => {
  const { owner, customer, jobAt } = await openForBusiness(context);
  await jobAt('on_site');
  const [newest, second, , oldest] = await inbox(customer);
  await owner.post('/notifications/read', { id: newest.id });
  assert.equal(await unread(customer), 4);
  assert.deepEqual(await customer.post('/notifications/read', { id: oldest.id }), { count: 3 });
  assert.deepEqual(await customer.post('/notifications/read', { upTo: second.id }), { count: 1 });
  assert.deepEqual(await customer.post('/notifications/read', {}), { count: 0 });
  assert.equal(await unread(owner), 1);
});

test('a driver keeps nothing of a job that was taken from them', async (context) => {
  const { owner, driver, jobAt, act } = await openForBusiness(context);
  const job = await jobAt('scheduled');
  assert.deepEqual(await kindsFor(driver), ['stop_assigned']);
  await act(owner, job, 'assign', { driverId: null });
  assert.deepEqual(
    (await inbox(driver)).map(({ kind, jobId }) => [kind, jobId]),
    [['stop_removed', null]],
  );
  assert.equal(await unread(driver), 1);
});

test('an admin who comes back as a customer no longer sees what staff were told', async (context) => {
  const { owner, business, join, book } = await openForBusiness(context);
  const admin = await join('admin', 'Avery Admin');
  await book();
  assert.deepEqual(await kindsFor(admin), ['requested']);
  await owner.delete(`/drivers/${admin.user.id}`);
  await admin.post('/join', { code: business.joinCode });
  assert.deepEqual(await kindsFor(admin), []);
});

test('an owner who drives is told once', async (context) => {
  const { owner, customer, day, jobAt, act } = await openForBusiness(context);
  const job = await jobAt('on_site');
  await act(owner, job, 'assign', { driverId: owner.user.id });
  await act(customer, job, 'pickup-request', { date: day(5) });
  assert.deepEqual(await kindsFor(owner), ['pickup_requested', 'requested']);
});

test('the local push logs one line with none of the words, and none for a preview', async (context) => {
  const { server, owner, customer, business, book, move } = await openForBusiness(context);
  const job = await book();
  const client = await subscribedSocket(server, customer, business.id);
  await owner.post(`/jobs/${job.id}/status?preview=true`, { status: 'accepted' });
  await move(owner, job, 'declined', { reason: 'Gate code 4711 is wrong' });
  assert.match((await client.next('notification.created')).text, /4711/);
  await client.next('job.updated', ({ paymentState }) => paymentState === 'none');
  const lines = server.printed.filter((line) => line.includes(customer.user.id));
  assert.deepEqual(lines, [`Push to ${customer.user.id}: declined #${job.number}`]);
});

test("a push module gets the phone's token and the person's language, and is tried again", async (context) => {
  const { server, customer, jobAt } = await openForBusiness(context);
  await customer.patch('/me', { pushToken: 'made-up-token', language: 'es' });
  server.app.adapters.push = { notify: () => Promise.reject(new Error('Down')) };
  const job = await jobAt('accepted');
  await server.advance({});

  const pushes = recordPushes(server);
  await server.advance({ minutes: 1 });
  await server.advance({ minutes: 1 });
  const [push, ...others] = pushes.filter(({ userId }) => userId === customer.user.id);
  assert.deepEqual(
    [push.pushToken, push.title, push.jobId, others],
    ['made-up-token', 'Made-up Hauling', job.id, []],
  );
  assert.match(push.body, /pedido/);
});

for (const category of ['jobs', 'payments', 'reminders']) {
  test(`switching ${category} off silences those notices and no others`, async (context) => {
    const { server, owner, customer, jobAt, act } = await openForBusiness(context);
    await customer.patch('/me', { notify: { [category]: false } });
    const pushes = recordPushes(server);
    const job = await jobAt('on_site');
    await act(owner, job, 'refund', { amountCents: 100, reason: 'Sorry' });
    await server.advance({ days: 9 });

    const notices = await inbox(customer);
    assert.equal(new Set(notices.map((notice) => notice.category)).size, 3);
    for (const notice of notices) {
      const isOff = notice.category === category;
      assert.deepEqual(
        [notice.read, pushes.some(({ id }) => id === notice.id)],
        [isOff, !isOff],
        notice.kind,
      );
    }
  });
}

test('a declined extra is mailed to both sides, also to a customer with no account', async (context) => {
  const { server, provider, owner, join, jobAt, act } = await openForBusiness(context);
  const muted = await join('admin', 'Avery Admin');
  await muted.patch('/me', { notify: { payments: false } });
  const customer = { name: 'Pat Phone', phone: '512-555-0142', email: 'pat@example.com' };
  const job = await jobAt('completed', { by: owner, customer });
  const mail = await connectMail(context, server);
  provider.faults.authorize.push('decline');
  await act(owner, job, 'weight', { tons: 4.5 });
  await server.advance({});

  const sent = mail.received.map(({ to, subject }) => `${to.text} ${subject}`);
  const notice = `Made-up Hauling: order #${job.number}`;
  const invoice = 'pat@example.com Invoice INV-0002 from Made-up Hauling';
  assert.deepEqual(
    sent.toSorted(),
    [`${owner.user.email} ${notice}`, `pat@example.com ${notice}`, invoice].sort(),
  );
  assert.match(mail.received[sent.indexOf(`pat@example.com ${notice}`)].text, /\$81\.19 is due/);
  assert.ok(
    mail.received[sent.indexOf(`${owner.user.email} ${notice}`)].text.includes(`/app/jobs/${job.id}`),
  );
});
