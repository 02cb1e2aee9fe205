import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { auditBooks, readBooks } from '../testing/audit.js';
import { openForBusiness, paymentsOf } from '../testing/business-day.js';
import { GOOD_CARD } from '../testing/hauler.js';
import { connectMail } from '../testing/mail.js';

const TOTAL = 43300;
const voiding = (payment) => `payments/${payment.id}/void`;
const statesOf = ({ invoices }) => invoices.map(({ state }) => state);

async function unpaidJob(context, status = 'scheduled') {
  const hauler = await openForBusiness(context);
  const { owner, customer, server, provider, act, refuse } = hauler;
  const job = await hauler.jobAt(status, { by: owner, card: null, customer: { id: customer.user.id } });
  return {
    ...hauler,
    job,
    pay: async (amountCents, method = 'cash') =>
      (await act(owner, job, 'pay', { method, amountCents })).payments.at(-1),
    payByCard: async () => act(owner, job, 'pay', await owner.post('/cards', GOOD_CARD)),
    whyNot: (payment, person = owner) => refuse(person, job, voiding(payment), {}),
    async takeBack(payment, body = {}) {
      const changed = await act(owner, job, voiding(payment), body);
      auditBooks(await readBooks(server.app.db), provider);
      return changed;
    },
  };
}

test('an entry that is taken back is owed again, on the same bill, since the day it was invoiced', async (t) => {
  const { server, job, pay, takeBack, day } = await unpaidJob(t);
  const entry = await pay(TOTAL);
  await server.advance({ days: 2 });
  const after = await takeBack(entry);

  assert.deepEqual(
    [after.status, after.paymentState, after.totalCents, after.paidCents, after.balanceCents],
    ['scheduled', 'unpaid', TOTAL, 0, TOTAL],
  );
  assert.deepEqual([after.invoices, after.creditNotes], [job.invoices, []]);
  assert.deepEqual([after.balanceSince, after.refundableCents], [day(0), 0]);
  assert.deepEqual(paymentsOf(after), [`charge void ${TOTAL}`]);
  assert.equal((await pay(TOTAL, 'check')).kind, 'charge');
});

test('no day counts it as revenue, and the payments export shows both the entry and its reversal', async (t) => {
  const { server, owner, pay, takeBack, day } = await unpaidJob(t);
  const entry = await pay(TOTAL, 'check');
  await server.advance({ days: 2 });
  await takeBack(entry);
  await pay(10825);

  const revenueOn = async (date) => (await owner.get(`/analytics?from=${date}&to=${date}`)).revenueCents;
  assert.deepEqual([await revenueOn(day(0)), await revenueOn(day(2))], [0, 10000]);
  assert.deepEqual((await owner.get('/home')).revenue, { todayCents: 10000, monthCents: 10000 });
  const rows = parse(await owner.get('/reports/payments.csv'), { bom: true, from: 2 });
  assert.deepEqual(
    rows.map(([date, invoice, , , kind, method, ...sums]) => [
      date,
      invoice,
      kind,
      method,
      ...sums.map(Number),
    ]),
    [
      [day(0), 'INV-0001', 'Charge', 'Check', 400, 33, 433],
      [day(0), 'INV-0001', 'Entered by mistake', 'Check', -400, -33, -433],
      [day(2), 'INV-0001', 'Charge', 'Cash', 100, 8.25, 108.25],
    ],
  );
});

test('the customer is told and sent the void receipt; the note is for staff, and the driver sees nothing', async (t) => {
  const { server, customer, driver, job, pay, takeBack, noticesFor } = await unpaidJob(t);
  const entry = await pay(10000);
  await customer.patch('/me', { language: 'es' });
  const mail = await connectMail(t, server);
  const after = await takeBack(entry, { note: 'Meant for #1002' });
  await server.advance({});

  const eventOf = ({ events }) => events.find(({ kind }) => kind === 'payment_voided');
  assert.equal(eventOf(after).text, 'Cash payment of $100.00 taken back: entered by mistake');
  assert.deepEqual([eventOf(after).note, eventOf(after).actorName], ['Meant for #1002', 'Olive Owner']);
  assert.equal(eventOf(await customer.get(`/jobs/${job.id}`)).note, null);
  assert.equal(eventOf(await driver.get(`/jobs/${job.id}`)), undefined);
  assert.ok((await noticesFor(customer)).includes('payment_voided'));
  assert.equal(mail.received.length, 1);
  assert.match(mail.received[0].subject, /^Anulado: Recibo R-1001-1 /);
  assert.match(mail.received[0].text, /se registró por error/);

  await pay(1000);
  const { items } = await customer.get(`/jobs/${job.id}/documents`);
  assert.deepEqual(items.map(({ number, stamp }) => `${number} ${stamp.code}`).sort(), [
    'INV-0001 due',
    'R-1001-1 void',
    'R-1001-2 paid',
  ]);
});

test('only the invoices that it paid fall due, and the card on file is not charged for them', async (t) => {
  const { owner, provider, job, act, pay, payByCard, takeBack } = await unpaidJob(t);
  await payByCard();
  for (const label of ['Tire', 'Sofa']) {
    provider.faults.authorize.push('decline');
    await act(owner, job, 'fees', { label, cents: 2000 });
  }
  const after = await takeBack(await pay(4330));
  assert.deepEqual(statesOf(after), ['paid', 'issued', 'issued']);
  assert.deepEqual(
    [after.paymentState, after.balanceCents, provider.netCents()],
    ['balance_due', 4330, TOTAL],
  );
});

test('on a cancelled job it ends the refund that seemed due, and leaves no revenue', async (t) => {
  for (const cents of [7, 3333, 20000]) {
    const { owner, job, move, pay, payByCard, takeBack } = await unpaidJob(t);
    const entry = await pay(cents);
    await payByCard();
    assert.equal((await move(owner, job, 'cancelled')).paymentState, 'refund_due');
    assert.equal((await takeBack(entry)).balanceCents, 0);
    assert.equal((await owner.get('/analytics')).revenueCents, 0);
  }
  const { owner, job, move, pay, takeBack } = await unpaidJob(t);
  const entry = await pay(TOTAL);
  await move(owner, job, 'cancelled');
  assert.equal((await takeBack(entry)).paymentState, 'none');
});

test('where the other payments settle the bill, the tax collected is the tax invoiced', async (t) => {
  const { owner, job, act, pay, takeBack } = await unpaidJob(t);
  // Their shares of tax are 762, 83 and 2455, and the discount leaves 3218 on the bill.
  const [, entry] = [await pay(10000), await pay(1082), await pay(32218)];
  await act(owner, job, 'discount', { cents: 1000, reason: 'Neighbour' });
  assert.equal((await takeBack(entry)).paymentState, 'paid');
  assert.equal((await owner.get('/analytics')).revenueCents, 39000);
});

test('a card payment, a refund, and an entry that has been refunded from are refused', async (t) => {
  const { owner, job, act, pay, payByCard, whyNot } = await unpaidJob(t);
  const entry = await pay(43000);
  await payByCard();
  const { payments } = await act(owner, job, 'refund', { amountCents: 2300, reason: 'Late' });
  const refusal = await whyNot(entry);
  assert.deepEqual([refusal.status, refusal.code], [409, 'void_after_refund']);
  assert.match(refusal.message, /^\$20\.00 of this payment/);
  assert.equal(payments.length, 4);
  for (const other of payments.slice(1)) assert.equal((await whyNot(other)).code, 'not_cash_or_check');
});

test('it waits for a card payment that is under way', async (t) => {
  const { server, provider, pay, payByCard, whyNot, takeBack } = await unpaidJob(t);
  const entry = await pay(10000);
  provider.faults.capture.push('error');
  await payByCard();
  assert.equal((await whyNot(entry)).code, 'payment_in_progress');
  await server.advance({ minutes: 1 });
  assert.equal((await takeBack(entry)).balanceCents, 10000);
});

test("only staff can, on the entry's own job, and only once", async (t) => {
  const { owner, customer, driver, job, jobAt, pay, whyNot, refuse, reload } = await unpaidJob(t);
  const entry = await pay(10000);
  for (const person of [customer, driver]) assert.equal((await whyNot(entry, person)).status, 404);
  assert.equal((await refuse(owner, await jobAt('accepted'), voiding(entry), {})).status, 404);

  const path = `/jobs/${job.id}/${voiding(entry)}`;
  assert.equal((await owner.post(`${path}?preview=true`, {})).balanceCents, TOTAL);
  const replies = await Promise.all([1, 2].map(() => owner.send('POST', path, {})));
  assert.deepEqual(replies.map(({ body }) => body.code ?? 'done').sort(), ['already_void', 'done']);
  assert.equal((await reload(job)).balanceCents, TOTAL);
});
