import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { startServer } from '../testing/harness.js';
import { createHauler, uploadPhoto } from '../testing/hauler.js';

const PHONE = '+15125550142';

async function setUp(context) {
  const server = await startServer(context);
  const hauler = await createHauler(server, { containers: 5 });
  async function addContact(person, contact) {
    await server.anonymous.post('/auth/code', { contact });
    return person.send('POST', '/me/contacts', { contact, code: server.lastCode() });
  }
  const bookByPhone = () =>
    hauler.book({ by: hauler.owner, customer: { name: 'Robin Caller', phone: PHONE } });
  return { server, ...hauler, addContact, bookByPhone };
}

const jobIdsOf = async (person) => (await person.get('/jobs')).items.map(({ id }) => id);

test("a profile changes only in what is sent, and its name reaches the hauler's list", async (context) => {
  const { owner, customer } = await setUp(context);
  await customer.patch('/me', { notify: { payments: false } });
  const user = await customer.patch('/me', { name: ' José  Peña ', language: 'es' });
  const notify = { jobs: true, payments: false, reminders: true };
  assert.deepEqual(user, { ...customer.user, name: 'José Peña', language: 'es', notify });
  assert.deepEqual(await customer.patch('/me', {}), user);
  assert.deepEqual(
    (await owner.get('/customers?q=pena')).items.map(({ name }) => name),
    ['José Peña'],
  );
});

test('a push token belongs to whoever registered it last', async (context) => {
  const { server, customer, driver } = await setUp(context);
  for (const person of [customer, driver]) await person.patch('/me', { pushToken: 'one-phone' });
  const holders = server.app.db.selectFrom('users').select('id').where('pushToken', '=', 'one-phone');
  assert.deepEqual(await holders.execute(), [{ id: driver.user.id }]);
});

test('a phone booking joins whoever has both proved that number and joined', async (context) => {
  const { server, business, bookByPhone } = await setUp(context);
  const job = await bookByPhone();
  const caller = await server.signIn('(512) 555-0142');
  assert.equal((await caller.refused('GET', `/jobs/${job.id}`)).status, 404);
  await caller.post('/join', { code: business.joinCode });
  assert.deepEqual(await jobIdsOf(caller), [job.id]);
});

test('an email account that proves a number gets its bookings, and signs in with it', async (context) => {
  const { server, customer, addContact, bookByPhone } = await setUp(context);
  const job = await bookByPhone();
  await customer.refused('POST', '/me/contacts', { contact: PHONE, code: '123456' });
  assert.deepEqual(await jobIdsOf(customer), []);
  assert.deepEqual((await addContact(customer, '512 555 0142')).body, { ...customer.user, phone: PHONE });
  assert.deepEqual(await jobIdsOf(customer), [job.id]);
  assert.equal((await server.signIn(PHONE)).user.id, customer.user.id);
});

test("another account's contact can't be added", async (context) => {
  const { customer, driver, addContact } = await setUp(context);
  assert.equal((await addContact(customer, driver.user.email)).body.code, 'contact_taken');
});

test('the crew list has live status and the stops of a day', async (context) => {
  const { server, owner, driver, book, takeTo, day } = await setUp(context);
  await takeTo(await book(), 'scheduled');
  const job = await takeTo(await book({ dropDate: day(4) }), 'en_route_drop');
  const listed = async (query = '') => (await owner.get(`/drivers${query}`)).items;

  const [dana, olive] = await listed(`?date=${day(3)}`);
  assert.deepEqual(
    [dana.userId, dana.status, dana.jobId, dana.stops, dana.openJobs],
    [driver.user.id, 'en_route', job.id, 1, 2],
  );
  assert.deepEqual([olive.role, olive.status, olive.stops], ['owner', 'idle', 0]);
  assert.equal((await listed())[0].stops, 1);
  await server.advance({ days: 4 });
  assert.equal((await listed())[0].stops, 2);
});

test('a swap and the pickup that it replaces count as one stop', async (context) => {
  const { owner, book, takeTo, day } = await setUp(context);
  const job = await takeTo(await book(), 'on_site');
  const swap = await owner.post(`/jobs/${job.id}/swap`, { date: day(10), pickupDate: day(15) });
  await takeTo(swap, 'scheduled');
  const [{ stops, openJobs }] = (await owner.get(`/drivers?date=${day(10)}`)).items;
  assert.deepEqual([stops, openJobs], [1, 2]);
});

test('a removed driver is locked out at once, and their jobs step back', async (context) => {
  const { server, owner, driver, business, book, takeTo } = await setUp(context);
  const after = {
    scheduled: 'accepted',
    en_route_drop: 'accepted',
    on_site: 'on_site',
    en_route_pick: 'on_site',
  };
  const jobs = [];
  for (const status of Object.keys(after)) jobs.push(await takeTo(await book(), status));
  const revoked = once(server.app.bus, 'access.revoked');

  await owner.delete(`/drivers/${driver.user.id}`);

  assert.deepEqual(await revoked, [
    { type: 'access.revoked', businessId: business.id, userId: driver.user.id },
  ]);
  for (const job of jobs) {
    const { status, driverId, alerts } = await owner.get(`/jobs/${job.id}`);
    assert.deepEqual([status, driverId, alerts.at(-1).kind], [after[job.status], null, 'driver_removed']);
  }
  await owner.post(`/jobs/${jobs[1].id}/status`, { status: 'cancelled' });
  const toCheck = (await owner.get('/home')).alerts.find(({ kind }) => kind === 'unconfirmed');
  assert.deepEqual(
    toCheck.items.map(({ jobId }) => jobId),
    [jobs[1].id, jobs[3].id],
  );
  assert.equal((await driver.refused('GET', '/jobs')).code, 'not_a_member');
  assert.equal((await driver.post('/join', { code: business.joinCode })).role, 'customer');
});

test('only the owner removes an admin, whose invites go too, and nobody removes the owner', async (context) => {
  const { server, owner, customer, driver, join } = await setUp(context);
  const [admin, other] = [await join('admin'), await join('admin')];
  const refusalOf = async (by, person) => (await by.refused('DELETE', `/drivers/${person.user.id}`)).code;
  assert.equal(await refusalOf(admin, other), 'owner_only');
  assert.equal(await refusalOf(admin, owner), 'owner_stays');
  assert.equal(await refusalOf(owner, owner), 'owner_stays');
  assert.equal(await refusalOf(owner, customer), 'not_found');
  assert.equal(await refusalOf((await createHauler(server)).owner, driver), 'not_found');

  const { code } = await admin.post('/invites', { role: 'driver' });
  await owner.delete(`/drivers/${admin.user.id}`);
  assert.equal((await admin.refused('POST', '/join', { code })).code, 'join_code_unknown');
});

test('deleting an account waits for open jobs and balances', async (context) => {
  const { owner, customer, driver, addContact, book, move, takeTo } = await setUp(context);
  await addContact(customer, PHONE);
  const job = await book({ by: owner, card: null, customer: { name: 'Robin Caller', phone: PHONE } });
  await move(owner, job, 'accepted', { unpaid: true });
  await takeTo(job, 'on_site');
  const refusalOf = async (person) => (await person.refused('DELETE', '/me')).code;
  assert.equal(await refusalOf(customer), 'delete_open_job');
  assert.equal(await refusalOf(driver), 'delete_open_job');
  assert.equal(await refusalOf(owner), 'delete_owns_business');
  await takeTo(job, 'completed');
  assert.equal(await refusalOf(customer), 'delete_balance');
  await driver.delete('/me');
  assert.deepEqual(
    (await owner.get('/drivers')).items.map(({ role }) => role),
    ['owner'],
  );
});

test('deletion waits for a dumpster that was left after cancelling, and says so', async (context) => {
  const { customer, driver, book, takeTo, move } = await setUp(context);
  const job = await takeTo(await book(), 'scheduled');
  await move(customer, job, 'cancelled');
  await driver.refused('POST', `/jobs/${job.id}/status`, {
    status: 'on_site',
    photoId: await uploadPhoto(driver),
  });
  assert.match(
    (await customer.refused('DELETE', '/me')).message,
    /has yet to take back the dumpster of job #1001/,
  );
});

test('a deleted account is erased, and its invoices stay', async (context) => {
  const { server, owner, customer, driver, business, book, takeTo } = await setUp(context);
  const { email } = customer.user;
  const job = await takeTo(await book(), 'completed');
  const tablet = await server.signIn(email);

  await customer.delete('/me');

  for (const device of [customer, tablet]) assert.equal((await device.refused('GET', '/me')).status, 401);
  assert.deepEqual((await owner.get(`/jobs/${job.id}`)).invoices, job.invoices);
  assert.deepEqual(
    (await owner.get(`/jobs?q=${job.number}`)).items.map(({ id }) => id),
    [job.id],
  );
  assert.equal((await driver.get('/notifications')).items[0].kind, 'stop_assigned');
  for (const table of ['users', 'customers', 'jobs', 'jobEvents', 'notifications']) {
    const rows = JSON.stringify(await server.app.db.selectFrom(table).selectAll().execute());
    for (const trace of [email, 'Casey', 'Gate code', '5125550100'])
      assert.ok(!rows.includes(trace), `${trace} in ${table}`);
  }
  const anew = await server.signIn(email);
  await anew.post('/join', { code: business.joinCode });
  assert.deepEqual(await jobIdsOf(anew), []);
});
