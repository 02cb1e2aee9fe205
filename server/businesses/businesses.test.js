import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../testing/harness.js';
import { createHauler, madeUpEmail } from '../testing/hauler.js';

const NEW_BUSINESS = { name: 'Made-up Bins', timezone: 'Pacific/Auckland', taxRatePct: 6.35 };

async function setUp(context) {
  const server = await startServer(context);
  const hauler = await createHauler(server);
  const invite = async (role) => (await hauler.owner.post('/invites', { role })).code;
  return { server, ...hauler, invite, stranger: () => server.signIn(madeUpEmail()) };
}

const refusalOf = async (person, ...request) => (await person.refused(...request)).code;

test('a new business starts empty, with the default rules and its own today', async (context) => {
  const server = await startServer(context);
  const owner = await server.signIn(madeUpEmail());
  const create = () => owner.post('/businesses', NEW_BUSINESS, { 'idempotency-key': 'once' });
  const [business, repeat] = await Promise.all([create(), create()]);

  assert.deepEqual(repeat, business);
  assert.match(business.joinCode, /^[A-Z\d]{6}$/);
  assert.equal(business.link, `${server.url}/app/join/${business.joinCode}`);
  assert.deepEqual([business.currency, business.today], ['USD', '2027-03-02']);
  assert.deepEqual((await owner.get('/me')).memberships, [{ role: 'owner', business }]);
  for (const list of ['/sizes', '/zones', '/waste-types', '/fee-types', '/containers', '/invites']) {
    assert.deepEqual(await owner.get(list), { items: [], nextCursor: null });
  }
  const { minLeadHours, maxRentalDays, bookingWindowDays, cancelFreeHours, lateCancelFeeCents } =
    await owner.get('/rules');
  assert.deepEqual(
    [minLeadHours, maxRentalDays, bookingWindowDays, cancelFreeHours, lateCancelFeeCents],
    [24, 30, 90, 24, 5000],
  );
});

test('a refused business names the field and leaves nothing behind', async (context) => {
  const owner = await (await startServer(context)).signIn(madeUpEmail());
  const twice = ['North', 'South'].map((name) => ({ name, zips: ['78701'] }));
  for (const [changes, code, field] of [
    [{ timezone: 'Texas' }, 'timezone_unknown', 'timezone'],
    [{ taxRatePct: 8.12345 }, 'rate_decimals', 'taxRatePct'],
    [{ name: '  ' }, 'required', 'name'],
    [{ zones: twice }, 'zip_taken', 'zones.1.zips'],
  ]) {
    const refusal = await owner.refused('POST', '/businesses', { ...NEW_BUSINESS, ...changes });
    assert.deepEqual([refusal.code, refusal.field], [code, field]);
  }
  assert.deepEqual((await owner.get('/me')).memberships, []);
});

test('staff change the details, and a customer sees them', async (context) => {
  const { owner, customer, business } = await setUp(context);
  await owner.patch('/business', { phone: '512.555.0199', taxRatePct: 7, joinCode: 'AAAAAA' });
  assert.deepEqual(await customer.get('/business'), { ...business, phone: '+15125550199', taxRatePct: 7 });
  assert.equal(await refusalOf(customer, 'PATCH', '/business', { name: 'Mine' }), 'not_your_role');
});

test('the business code makes a customer however it is typed, and lowers nobody', async (context) => {
  const { business, owner, driver, stranger } = await setUp(context);
  const { joinCode: code, link } = business;
  for (const typed of [
    code.toLowerCase(),
    `${code.slice(0, 3)}-${code.slice(3)}`,
    ` ${[...code].join(' ')}`,
    link,
  ]) {
    assert.deepEqual(await (await stranger()).post('/join', { code: typed }), { business, role: 'customer' });
  }
  assert.equal((await owner.post('/join', { code })).role, 'owner');
  assert.equal((await driver.post('/join', { code })).role, 'driver');
});

test('an invite admits one of those who race for it', async (context) => {
  const { invite, stranger, owner } = await setUp(context);
  const code = await invite('driver');
  const people = [await stranger(), await stranger(), await stranger()];
  const replies = await Promise.all(people.map((person) => person.send('POST', '/join', { code })));
  assert.deepEqual(replies.map(({ body }) => body.role ?? body.code).sort(), [
    'driver',
    'invite_used',
    'invite_used',
  ]);
  const winner = people[replies.findIndex(({ status }) => status === 200)];
  assert.equal((await winner.post('/join', { code })).role, 'driver');
  assert.deepEqual((await owner.get('/invites')).items, []);
});

test('an invite lasts seven days, unless it is withdrawn', async (context) => {
  const { server, invite, stranger, owner } = await setUp(context);
  const [early, late, withdrawn] = [await invite('driver'), await invite('driver'), await invite('driver')];
  await owner.delete(`/invites/${withdrawn}`);
  const person = await stranger();
  assert.equal(await refusalOf(person, 'POST', '/join', { code: withdrawn }), 'join_code_unknown');
  await server.advance({ days: 6, hours: 23 });
  await (await stranger()).post('/join', { code: early });
  await server.advance({ hours: 1 });
  assert.equal(await refusalOf(person, 'POST', '/join', { code: late }), 'invite_expired');
  assert.deepEqual((await owner.get('/invites')).items, []);
});

test('a customer becomes a driver only once their order is over, and the invite waits', async (context) => {
  const { owner, customer, book, move, invite } = await setUp(context);
  const job = await book();
  const code = await invite('driver');
  const { message } = await customer.refused('POST', '/join', { code });
  assert.match(message, /^Your order #1001 with Made-up Hauling is not finished/);
  await move(owner, job, 'declined', { reason: 'No room' });
  assert.equal((await customer.post('/join', { code })).role, 'driver');
});

test('an invite raises a role, and one that would not stays unused', async (context) => {
  const { invite, owner, customer } = await setUp(context);
  const spare = await invite('driver');
  assert.equal((await owner.post('/join', { code: spare })).role, 'owner');
  assert.equal((await customer.post('/join', { code: await invite('driver') })).role, 'driver');
  assert.equal((await customer.post('/join', { code: await invite('admin') })).role, 'admin');
  assert.equal((await customer.post('/join', { code: spare })).role, 'admin');
  assert.deepEqual(
    (await owner.get('/invites')).items.map(({ code }) => code),
    [spare],
  );
});

test("admins' invites are the owner's alone, and nobody invites an owner", async (context) => {
  const { server, invite, join, owner } = await setUp(context);
  const admin = await join('admin');
  const code = await invite('admin');
  assert.equal(await refusalOf(admin, 'POST', '/invites', { role: 'admin' }), 'owner_only');
  assert.deepEqual((await admin.get('/invites')).items, []);
  for (const other of [admin, (await createHauler(server)).owner]) {
    assert.equal(await refusalOf(other, 'DELETE', `/invites/${code}`), 'not_found');
  }
  assert.equal(await refusalOf(owner, 'POST', '/invites', { role: 'owner' }), 'choice_invalid');
});

test('a person gets ten wrong codes in 15 minutes, and right ones cost nothing', async (context) => {
  const { server, business, stranger } = await setUp(context);
  const person = await stranger();
  const right = { code: business.joinCode };
  for (let time = 0; time < 12; time += 1) await person.post('/join', right);
  const guesses = Array.from({ length: 14 }, () => refusalOf(person, 'POST', '/join', { code: '000000' }));
  assert.equal((await Promise.all(guesses)).filter((code) => code === 'join_code_unknown').length, 10);
  assert.match((await person.refused('POST', '/join', right)).message, /10 wrong codes in 15 minutes/);
  await server.advance({ minutes: 15 });
  await person.post('/join', right);
});

test('one person has a role in each of several businesses', async (context) => {
  const { driver, business } = await setUp(context);
  const own = await driver.post('/businesses', NEW_BUSINESS);
  assert.equal(await refusalOf(driver, 'GET', '/business'), 'business_needed');
  await driver.with({ 'x-business-id': own.id }).get('/drivers');
  assert.equal(
    await refusalOf(driver.with({ 'x-business-id': business.id }), 'GET', '/drivers'),
    'not_found',
  );
});

test('the owner closes a business once its jobs and balances are settled', async (context) => {
  const { owner, customer, business, book, takeTo, join, invite, stranger } = await setUp(context);
  const codes = [business.joinCode, await invite('driver')];
  const job = await book({
    by: owner,
    card: null,
    customer: { name: 'Robin Caller', phone: '512-555-0142' },
  });
  assert.equal(await refusalOf(await join('admin'), 'DELETE', '/business'), 'not_your_role');
  assert.match(
    (await owner.refused('DELETE', '/business')).message,
    new RegExp(`#${job.number} is still open`),
  );
  await owner.post(`/jobs/${job.id}/status`, { status: 'accepted', unpaid: true });
  const { balanceCents } = await takeTo(job, 'completed');
  assert.equal(await refusalOf(owner, 'DELETE', '/business'), 'close_balance');
  await owner.post(`/jobs/${job.id}/pay`, { method: 'cash', amountCents: balanceCents });

  await owner.delete('/business');
  for (const person of [owner, customer]) assert.deepEqual((await person.get('/me')).memberships, []);
  const late = await stranger();
  for (const code of codes)
    assert.equal(await refusalOf(late, 'POST', '/join', { code }), 'join_code_unknown');
  await owner.delete('/me');
});

test("a business code gives anyone the business's name alone, within the limit on wrong codes", async (context) => {
  const { server, business, invite } = await setUp(context);
  const lookUp = (code) => server.anonymous.send('GET', `/join/${code}`);
  for (let visit = 0; visit < 12; visit += 1) {
    assert.deepEqual((await lookUp(business.joinCode.toLowerCase())).body, { name: business.name });
  }
  assert.equal((await lookUp(await invite('admin'))).status, 404);
  for (let guess = 0; guess < 9; guess += 1) assert.equal((await lookUp('NOSUCH')).status, 404);
  assert.equal((await lookUp(business.joinCode)).body.code, 'too_many_join_codes');
});
