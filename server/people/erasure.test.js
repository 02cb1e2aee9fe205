import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startServer } from '../testing/harness.js';
import { createHauler, GOOD_CARD } from '../testing/hauler.js';
import { connectMail } from '../testing/mail.js';
import { readAllTables } from '../testing/tables.js';

const EMAIL = 'wilhelmina@example.com';
const CONTACT = ['Wilhelmina', EMAIL, '5125550177'];
const UNBILLED_ADDRESS = '9 Quillfeather Ln, Austin, TX 78702';
const ownCard = { ...GOOD_CARD, number: '5555 5555 5555 4444' };

/** The same client, with a new Idempotency-Key on each write, as the app sends. */
function keyed(person) {
  const write = (method) => (url, body) => person[method](url, body, { 'idempotency-key': randomUUID() });
  return { ...person, post: write('post'), patch: write('patch') };
}

async function setUp(context) {
  const server = await startServer(context);
  const hauler = await createHauler(server, { containers: 5 });
  const person = keyed(await hauler.join('customer', 'Wilhelmina Leaving', EMAIL));
  const { db } = server.app;
  const tokenOf = async (job) => {
    const used = db.selectFrom('jobs').select('cardId').where('id', '=', job.id);
    const card = await db.selectFrom('cards').selectAll().where('id', 'in', used).executeTakeFirstOrThrow();
    return card.providerToken;
  };
  async function tablesHolding(trace) {
    const tables = Object.entries(await readAllTables(db));
    const holds = (rows) => rows.join().toLowerCase().includes(trace.toLowerCase());
    return tables.filter(([, rows]) => holds(rows)).map(([name]) => name);
  }
  const bookOwn = (fields) =>
    hauler.book({ by: person, card: ownCard, contactPhone: '512-555-0177', ...fields });
  return { server, ...hauler, person, bookOwn, tokenOf, tablesHolding };
}

test('after deletion, no table but the invoices holds anything of the person', async (context) => {
  const { server, owner, driver, person, bookOwn, move, takeTo, day, tokenOf, tablesHolding } =
    await setUp(context);
  const staff = keyed(owner);
  const mail = await connectMail(context, server);
  mail.refuseWith = 451;
  const billed = await bookOwn({ instructions: 'Gate code xylophone' });
  const { invoices } = await move(staff, billed, 'accepted');
  await staff.post(`/documents/${invoices[0].id}/mail`, {});
  await staff.patch(`/customers/${person.user.id}`, { taxExempt: true });
  await takeTo(billed, 'scheduled');
  await keyed(driver).post('/route/order', { date: day(3), jobIds: [billed.id] });
  await takeTo(billed, 'completed');
  const unbilled = await bookOwn({ address: UNBILLED_ADDRESS });
  await move(person, unbilled, 'cancelled', { reason: 'Moving to Zanzibar' });
  const secrets = ['xylophone', 'Quillfeather', 'Zanzibar', await tokenOf(billed), await tokenOf(unbilled)];
  for (const trace of [...CONTACT, ...secrets]) assert.notDeepEqual(await tablesHolding(trace), [], trace);

  await person.delete('/me');
  await server.advance({ minutes: 1 });

  for (const trace of CONTACT) assert.deepEqual(await tablesHolding(trace), ['invoices'], trace);
  for (const trace of secrets.slice(0, 3)) assert.deepEqual(await tablesHolding(trace), [], trace);
  await server.advance({ days: 31 });
  for (const trace of secrets) assert.deepEqual(await tablesHolding(trace), [], trace);
  const { card, payments } = await owner.get(`/jobs/${billed.id}`);
  assert.deepEqual([card, payments[0].last4], [null, '4444']);
});

test('an unbilled pin is blurred even where its ZIP has no known centre', async (context) => {
  const { owner, person, bookOwn, move } = await setUp(context);
  await owner.post('/zones', { name: 'New estate', zips: ['78700'], feeCents: 0 });
  const job = await bookOwn({ address: '9 Quillfeather Ln, Austin, TX 78700', lat: 30.2747, lng: -97.7404 });
  await move(person, job, 'cancelled');
  await person.delete('/me');
  const { address, lat, lng } = await owner.get(`/jobs/${job.id}`);
  assert.deepEqual([address, lat, lng], ['78700', 30.3, -97.7]);
});

test('a repeat after deletion changes nothing, and names nobody', async (context) => {
  const { server, owner, person, bookOwn, takeTo } = await setUp(context);
  const job = await takeTo(await bookOwn(), 'completed');
  const refund = () =>
    owner.post(`/jobs/${job.id}/refund`, { amountCents: 500, reason: 'Late' }, { 'idempotency-key': 'once' });
  const { paidCents } = await refund();
  await person.delete('/me');
  await server.advance({ minutes: 1 });
  const repeat = await refund();
  assert.deepEqual([repeat.customerName, repeat.paidCents], ['Deleted account', paidCents]);
});

test('a load weighed after deletion is still charged, and later the card is gone but refunds work', async (context) => {
  const { server, owner, person, bookOwn, takeTo } = await setUp(context);
  const job = await takeTo(await bookOwn(), 'completed');
  const act = (action, body) => owner.post(`/jobs/${job.id}/${action}`, body);
  await person.delete('/me');
  await server.advance({ days: 2 });
  const weighed = await act('weight', { tons: 4.5 });
  assert.deepEqual([weighed.paidCents, weighed.balanceCents], [43300 + 8119, 0]);

  await server.advance({ days: 30 });
  assert.equal((await act('weight', { tons: 3 })).paidCents, 43300);
  assert.equal((await act('weight', { tons: 4.5 })).balanceCents, 8119);
});

test("a linked phone booking loses its gate code and card, and keeps the business's own entry", async (context) => {
  const { server, owner, person, book, move, tokenOf, tablesHolding } = await setUp(context);
  const customer = { name: 'Billie Caller', phone: '512-555-0188', email: EMAIL };
  const job = await book({ by: keyed(owner), customer, instructions: 'Gate code xylophone' });
  await move(person, job, 'cancelled');
  const token = await tokenOf(job);
  await person.delete('/me');
  await server.advance({ minutes: 1 });
  for (const trace of ['xylophone', token]) assert.deepEqual(await tablesHolding(trace), [], trace);
  assert.equal((await owner.get(`/jobs/${job.id}`)).customerName, 'Billie Caller');
});

test("an admin's deletion leaves the customers' cards that they typed in", async (context) => {
  const { server, owner, join, book, takeTo } = await setUp(context);
  const admin = await join('admin', 'Former Admin');
  const job = await book({ by: admin, customer: { name: 'Robin Caller', phone: '512-555-0142' } });
  await admin.delete('/me');
  await server.advance({ minutes: 1 });
  await takeTo(job, 'completed');
  assert.equal((await owner.post(`/jobs/${job.id}/weight`, { tons: 4.5 })).balanceCents, 0);
});
