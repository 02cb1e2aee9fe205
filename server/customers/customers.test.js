import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../testing/harness.js';
import { createHauler } from '../testing/hauler.js';

const JOSE = { name: 'José Peña', phone: '(512) 555-0142' };

async function setUp(context) {
  const server = await startServer(context);
  const hauler = await createHauler(server, { containers: 8 });
  const { owner } = hauler;
  return {
    ...hauler,
    server,
    phoneBooking: (customer, fields) =>
      hauler.book({ by: owner, card: null, customer, contactPhone: undefined, ...fields }),
    names: async (q = '') =>
      (await owner.get(`/customers?q=${encodeURIComponent(q)}`)).items.map(({ name }) => name),
  };
}

const jobIds = async (person) => (await person.get('/jobs')).items.map(({ id }) => id);

test('customers are listed by name, and found however their name or phone is typed', async (t) => {
  const { book, phoneBooking, names } = await setUp(t);
  await phoneBooking(JOSE);
  await phoneBooking({ name: 'Ada Made-up', phone: '512-555-0143', email: 'ada@example.com' });
  await book();

  assert.deepEqual(await names(), ['Ada Made-up', 'Casey Customer', 'José Peña']);
  for (const q of ['pena', 'PEÑA, josé', '512.555.0142', '+1 512 555 0142', '555-0142']) {
    assert.deepEqual(await names(q), ['José Peña'], q);
  }
  assert.deepEqual(await names(' Ada@Example.com'), ['Ada Made-up']);
  assert.deepEqual(await names('jos_z%'), []);
});

test('pages hold each person once, whatever their size', async (t) => {
  const { owner, book, join, phoneBooking } = await setUp(t);
  for (const digit of [3, 4, 5]) await phoneBooking({ name: 'Same Name', phone: `512-555-014${digit}` });
  await phoneBooking(JOSE);
  await book({ by: await join('customer', 'Zed Peña', JOSE.phone) });

  for (const limit of [1, 2, 3, 4]) {
    const seen = [];
    let cursor = '';
    do {
      const page = await owner.get(`/customers?limit=${limit}${cursor && `&cursor=${cursor}`}`);
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    assert.equal(seen.length, 5);
    assert.equal(new Set(seen).size, 5);
  }
});

test("one person's records are one customer, with all their jobs and one balance", async (t) => {
  const { owner, book, join, phoneBooking, takeTo, names } = await setUp(t);
  const byPhone = await takeTo(await phoneBooking(JOSE), 'accepted');
  const own = await book({ by: await join('customer', 'Pepe', JOSE.phone) });
  await owner.post(`/jobs/${byPhone.id}/pay`, { method: 'cash', amountCents: 10000 });

  assert.deepEqual(await names(), ['Casey Customer', 'José Peña']);
  assert.deepEqual(await names('pepe'), ['José Peña']);
  const person = await owner.get(`/customers/${own.customerId}`);
  assert.deepEqual(person, await owner.get(`/customers/${byPhone.customerId}`));
  assert.deepEqual(
    [person.jobCount, person.balanceCents, person.accountName, person.links.map(({ id }) => id)],
    [2, 33300, 'Pepe', [byPhone.customerId]],
  );
  assert.equal((await owner.get('/customers?q=jose')).items[0].balanceCents, 33300);
});

test('undoing a link takes the phone bookings from the account until staff allow it again', async (t) => {
  const { owner, business, book, join, phoneBooking, takeTo } = await setUp(t);
  const stranger = await join('customer', 'Wrong Person', JOSE.phone);
  const own = await book({ by: stranger });
  const byPhone = await takeTo(await phoneBooking(JOSE), 'accepted');
  const toldOfIt = async () =>
    (await stranger.get('/notifications')).items.some(({ jobId }) => jobId === byPhone.id);
  assert.deepEqual(await jobIds(stranger), [byPhone.id, own.id]);
  assert.ok(await toldOfIt());

  const unlinked = await owner.post(`/customers/${byPhone.customerId}/unlink`);
  assert.deepEqual([unlinked.hasAccount, unlinked.linkBlocked, unlinked.jobCount], [false, true, 1]);
  await stranger.post('/join', { code: business.joinCode });
  await owner.patch(`/customers/${byPhone.customerId}`, { name: 'José A. Peña' });
  assert.deepEqual(await jobIds(stranger), [own.id]);
  assert.equal((await stranger.refused('GET', `/jobs/${byPhone.id}`)).status, 404);
  assert.ok(!(await toldOfIt()));

  for (const id of [byPhone.customerId, own.customerId]) {
    assert.equal((await owner.refused('POST', `/customers/${id}/unlink`)).code, 'customer_not_linked');
  }
  await owner.patch(`/customers/${byPhone.customerId}`, { linkBlocked: false });
  assert.deepEqual(await jobIds(stranger), [byPhone.id, own.id]);
});

test('correcting a mistyped phone moves the jobs to the right account', async (t) => {
  const { owner, join, phoneBooking } = await setUp(t);
  const wrong = await join('customer', 'Wrong Person', JOSE.phone);
  const right = await join('customer', 'José', '512-555-0124');
  const job = await phoneBooking(JOSE);

  await owner.patch(`/customers/${job.customerId}`, { phone: '512 555 0124' });
  assert.deepEqual(await jobIds(wrong), []);
  assert.deepEqual(await jobIds(right), [job.id]);
  assert.equal((await owner.get(`/jobs/${job.id}`)).contactPhone, '+15125550124');
});

test('a corrected name shows on open and finished jobs, and finds them', async (t) => {
  const { owner, move, phoneBooking } = await setUp(t);
  const over = await move(owner, await phoneBooking(JOSE), 'cancelled');
  const open = await phoneBooking(JOSE, { contactPhone: '512-555-0199' });

  await owner.patch(`/customers/${open.customerId}`, { name: 'Núñez Roofing', phone: '512-555-0124' });
  const { items } = await owner.get('/jobs?q=nunez');
  assert.deepEqual(
    items.map(({ id, customerName, contactPhone }) => [id, customerName, contactPhone]),
    [
      [open.id, 'Núñez Roofing', '+15125550199'],
      [over.id, 'Núñez Roofing', '+15125550124'],
    ],
  );
  assert.deepEqual((await owner.get('/jobs?q=pena')).items, []);
});

test('a bad change names its field and changes nothing', async (t) => {
  const { owner, phoneBooking } = await setUp(t);
  await phoneBooking({ name: 'Ada Made-up', phone: '512-555-0143' });
  const url = `/customers/${(await phoneBooking(JOSE)).customerId}`;
  const before = await owner.get(url);

  const cases = [
    [{ name: ' ' }, 'name', /required/],
    [{ phone: '555' }, 'phone', /area code/],
    [{ phone: null }, 'phone', /required/],
    [{ name: 'New', phone: '512.555.0143' }, 'phone', /Ada Made-up already has/],
    [{ email: 'nope' }, 'email', /email address/],
  ];
  for (const [body, field, message] of cases) {
    const refusal = await owner.refused('PATCH', url, body);
    assert.equal(refusal.field, field);
    assert.match(refusal.message, message);
  }
  assert.deepEqual(await owner.get(url), before);
});

test("tax exemption covers a person's new bookings, however they book, and leaves old ones", async (t) => {
  const { owner, book, join, phoneBooking } = await setUp(t);
  const earlier = await phoneBooking(JOSE);
  const jose = await join('customer', 'José', JOSE.phone);
  const url = `/customers/${earlier.customerId}`;

  assert.equal((await owner.patch(url, { taxExempt: true })).taxExempt, true);
  assert.equal((await phoneBooking(JOSE)).totalCents, 40000);
  assert.equal((await book({ by: jose })).totalCents, 40000);
  assert.equal((await owner.get(`/jobs/${earlier.id}`)).totalCents, 43300);

  await owner.patch(url, { taxExempt: false });
  assert.equal((await book({ by: jose })).totalCents, 43300);
});

test("a business never sees or changes another's record of the same person", async (t) => {
  const { server, owner, customer, driver, business, book, phoneBooking, takeTo } = await setUp(t);
  const rival = await createHauler(server);
  const jose = await rival.join('customer', 'José', JOSE.phone);
  const theirs = await rival.book({
    by: rival.owner,
    card: null,
    customer: { ...JOSE, name: 'Slow Payer', email: 'private@example.com' },
  });
  await rival.takeTo(theirs, 'accepted');
  await rival.book({ by: jose });
  await rival.owner.patch(`/customers/${theirs.customerId}`, { taxExempt: true });
  const theirView = await rival.owner.get(`/customers/${jose.user.id}`);

  assert.equal((await owner.refused('GET', `/customers/${jose.user.id}`)).status, 404);
  await jose.post('/join', { code: business.joinCode });
  await takeTo(await book({ by: jose.with({ 'x-business-id': business.id }) }), 'accepted');
  const ours = await owner.get(`/customers/${jose.user.id}`);
  assert.deepEqual(
    [ours.name, ours.email, ours.taxExempt, ours.jobCount, ours.balanceCents, ours.links],
    ['José', null, false, 1, 0, []],
  );
  assert.deepEqual((await owner.get('/customers?q=slow')).items, []);

  const url = `/customers/${theirs.customerId}`;
  for (const request of [
    ['GET', url],
    ['PATCH', url, { name: 'Taken' }],
    ['POST', `${url}/unlink`],
    ['GET', `/customers?cursor=${theirs.customerId}`],
  ]) {
    assert.equal((await owner.refused(...request)).status, 404);
  }
  await owner.patch(`/customers/${jose.user.id}`, { name: 'Renamed', taxExempt: false });
  await phoneBooking(JOSE);
  assert.deepEqual(await rival.owner.get(`/customers/${jose.user.id}`), theirView);

  for (const person of [customer, driver])
    assert.equal((await person.refused('GET', '/customers')).status, 404);
});

test('a customer who signed in by email is found by the phones on their bookings', async (context) => {
  const { owner, customer, book } = await createHauler(await startServer(context));
  const job = await book({ contactPhone: '512-555-0161' });
  await owner.post(`/jobs/${job.id}/details`, { contactPhone: '737-555-0162' });
  await customer.patch('/me', { name: 'Casey Renamed' });
  const found = async (q) =>
    (await owner.get(`/customers?q=${encodeURIComponent(q)}`)).items.map(({ id }) => id);
  for (const q of ['(512) 555-0161', '555-0161', '0162', '737', 'casey 0161'])
    assert.deepEqual(await found(q), [customer.user.id], q);
  assert.deepEqual(await found('0163'), []);
});
