import assert from 'node:assert/strict';
import test from 'node:test';
import { sumOf } from '#domain/money.js';
import { openForBusiness } from '../testing/business-day.js';
import { createHauler, DECLINED_CARD, uploadPhoto } from '../testing/hauler.js';
import { connectMail } from '../testing/mail.js';

const MARKUP = '<img src=x onerror="alert(1)"> & </title>';

async function setUp(context, options) {
  const hauler = await openForBusiness(context, options);
  const documents = async (job, person = hauler.customer) =>
    (await person.get(`/jobs/${job.id}/documents`)).items;
  return { ...hauler, documents };
}

const summaryOf = (documents) =>
  documents.map(({ kind, totalCents, stamp }) => `${kind} ${totalCents} ${stamp?.code ?? ''}`.trim()).sort();
const centsOf = (rows) => rows.map(({ cents }) => cents);

test('a hold, released or declined, has no documents', async (context) => {
  const { owner, book, move, documents } = await setUp(context);
  const held = await book();
  assert.deepEqual(await documents(held), []);
  const declined = await move(owner, held, 'declined', { reason: 'No truck' });
  assert.deepEqual(await documents(declined), []);
  assert.equal((await owner.refused('GET', `/documents/${declined.payments[0].id}`)).status, 404);
  assert.deepEqual(await documents(await book({ card: DECLINED_CARD })), []);
});

test('every charge and refund has a receipt, and every document adds up', async (context) => {
  const { owner, jobAt, act, documents } = await setUp(context);
  const job = await jobAt('completed');
  await act(owner, job, 'weight', { tons: 4.5 });
  await act(owner, job, 'refund', { amountCents: 1000, reason: 'Sorry' });

  const all = await documents(job);
  assert.deepEqual(summaryOf(all), [
    'credit_note 1000',
    'invoice 43300 paid',
    'invoice 8119 paid',
    'receipt 43300 paid',
    'receipt 8119 paid',
    'refund_receipt 1000 refunded',
  ]);
  assert.equal(new Set(all.map(({ number }) => number)).size, all.length);
  for (const { lines, totals, totalCents } of all) {
    const subtotal = sumOf(lines, 'cents');
    assert.deepEqual(centsOf(totals), [subtotal, totalCents - subtotal, totalCents]);
  }
});

test('part payments in cash show what is left', async (context) => {
  const { owner, book, takeTo, act, documents } = await setUp(context);
  const customer = { name: 'Pat Phone', phone: '512-555-0142' };
  const job = await takeTo(await book({ by: owner, card: null, customer }), 'accepted');
  await act(owner, job, 'pay', { method: 'cash', amountCents: 10000 });
  const [invoice, receipt] = await documents(job, owner);
  assert.equal(invoice.stamp.code, 'due');
  assert.deepEqual(centsOf(invoice.standing), [-10000, 33300]);
  assert.deepEqual([receipt.totalCents, receipt.notes], [10000, []]);
  assert.ok(receipt.facts.some(({ value }) => value === 'Cash'));
});

test('an invoice keeps its words and figures, and a full refund marks it void', async (context) => {
  const { owner, customer, size, jobAt, move, documents } = await setUp(context, {
    server: { adapters: {} },
  });
  const job = await jobAt('accepted');
  const [issued] = await documents(job);
  assert.deepEqual(issued.notes, ['Test payment: no real money moved.']);

  await owner.patch('/business', { name: 'Renamed Hauling', taxRatePct: 5 });
  await owner.patch(`/sizes/${size.id}`, { label: '20 yard', basePriceCents: 1 });
  await customer.patch('/me', { name: 'Renamed Customer' });
  assert.deepEqual(await customer.get(`/documents/${issued.id}`), issued);

  await move(customer, job, 'cancelled');
  const voided = await customer.get(`/documents/${issued.id}`);
  assert.deepEqual([voided.stamp.code, voided.totals, voided.standing], ['void', issued.totals, []]);
  const { html } = await customer.with({ 'accept-language': 'es' }).get(`/documents/${issued.id}/page`);
  assert.match(html, /Factura[^]*Anulada[^]*Pago de prueba/);
});

test("only staff and the job's customer see its documents", async (context) => {
  const { server, driver, join, jobAt, documents } = await setUp(context);
  const job = await jobAt('scheduled');
  const ids = (await documents(job)).map(({ id }) => id);
  const paths = [
    `/jobs/${job.id}/documents`,
    ...ids.flatMap((id) => [`/documents/${id}`, `/documents/${id}/page`]),
  ];
  const outsiders = [driver, await join('customer', 'Other Customer'), (await createHauler(server)).owner];
  for (const person of outsiders) {
    for (const path of paths) assert.equal((await person.refused('GET', path)).status, 404, path);
    assert.equal((await person.refused('POST', `/documents/${ids[0]}/mail`, {})).status, 404);
  }
});

test("a fee's invoice is mailed with its photo, and markup stays text", async (context) => {
  const { server, owner, customer, jobAt, act } = await setUp(context, { business: { name: MARKUP } });
  await customer.patch('/me', { name: MARKUP, language: 'es' });
  const job = await jobAt('on_site');
  const mail = await connectMail(context, server);
  const { invoices } = await act(owner, job, 'fees', {
    label: MARKUP,
    cents: 2500,
    photoId: await uploadPhoto(owner),
  });
  await server.advance({});

  const subjects = mail.received.map(({ subject }) => subject).sort();
  assert.deepEqual(subjects, [`Factura INV-0002 de ${MARKUP}`, `Recibo R-${job.number}-2 de ${MARKUP}`]);
  const letter = mail.received.find(({ subject }) => subject === subjects[0]);
  assert.equal(letter.to.text, customer.user.email);
  assert.ok(letter.text.includes(`${MARKUP}: $25.00`));
  assert.equal(letter.attachments[0].contentType, 'image/jpeg');

  const page = await customer.get(`/documents/${invoices[1].id}/page`);
  const sources = [`cid:${letter.attachments[0].cid}`, 'data:image/jpeg;base64,/9j/'];
  for (const [index, html] of [letter.html, page.html].entries()) {
    assert.equal(html.match(/&lt;img src=x onerror=&quot;/g).length, 3);
    assert.equal(html.match(/<img/g).length, 1);
    assert.ok(html.includes(`<img src="${sources[index]}`));
  }
});

test('resending says when it cannot, and otherwise mails the document again', async (context) => {
  const { server, owner, customer, jobAt } = await setUp(context);
  const mailPath = (job) => `/documents/${job.invoices[0].id}/mail`;
  const job = await jobAt('accepted');
  const byPhone = await jobAt('accepted', {
    by: owner,
    card: null,
    customer: { name: 'Pat', phone: '512-555-0142' },
  });
  assert.match((await owner.refused('POST', mailPath(job), {})).message, /Email isn't set up.*Share/);

  const mail = await connectMail(context, server);
  assert.match((await owner.refused('POST', mailPath(byPhone), {})).message, /no email address.*Share/);
  assert.deepEqual(await owner.post(mailPath(job), {}), { email: customer.user.email });
  await server.advance({});
  assert.deepEqual(
    mail.received.map(({ subject }) => subject),
    ['Invoice INV-0001 from Made-up Hauling'],
  );
});

test('mail waits out a busy mail server, and gives up on a rejected address', async (context) => {
  const { server, jobAt } = await setUp(context);
  const mail = await connectMail(context, server);
  mail.refuseWith = 451;
  await jobAt('accepted');
  await server.advance({});
  assert.deepEqual([mail.refusals, mail.received.length], [2, 0]);
  mail.refuseWith = null;
  await server.advance({ minutes: 1 });
  assert.equal(mail.received.length, 2);

  mail.refuseWith = 550;
  await jobAt('accepted');
  await server.advance({});
  await server.advance({ hours: 1 });
  assert.deepEqual([mail.refusals, mail.received.length], [4, 2]);
});
