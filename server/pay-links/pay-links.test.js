import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumOf } from '#domain/money.js';
import { openForBusiness, paymentsOf } from '../testing/business-day.js';
import { DECLINED_CARD, GOOD_CARD, SITE } from '../testing/hauler.js';

const CALLER = { name: 'Pat Caller', phone: '512-555-0142' };
const TOTAL = 43300;

async function phoneBooking(context, status = 'requested') {
  const day = await openForBusiness(context);
  const { owner, server } = day;
  const job = await day.jobAt(status, { by: owner, card: null, customer: CALLER });
  const visitor = server.anonymous;
  async function newLink(of = job) {
    const { link } = await owner.post(`/jobs/${of.id}/pay-link`, {}, { 'idempotency-key': 'same' });
    return `/pay-links/${link.split('/app/pay/')[1]}`;
  }
  const path = await newLink();
  const payment = async (card = GOOD_CARD, expectedDueCents = TOTAL) => {
    const { cardToken } = await visitor.post(`${path}/cards`, card);
    return { cardToken, expectedDueCents };
  };
  return { ...day, job, visitor, path, newLink, payment };
}

test('a caller moves the pin and pays through the link, and accepting charges that card', async (context) => {
  const { visitor, path, payment, job, reload, takeTo, owner, noticesFor } = await phoneBooking(context);
  const pin = { lat: 30.275, lng: -97.741, pinSource: 'device' };
  assert.deepEqual((await visitor.post(`${path}/pin`, pin)).pin, pin);
  assert.equal((await reload(job)).events.at(-1).text, 'Pin moved');
  const paid = await visitor.post(`${path}/pay`, await payment());

  assert.deepEqual([paid.paymentState, paid.dueCents], ['authorized', 0]);
  assert.equal((await reload(job)).lat, pin.lat);
  assert.ok((await noticesFor(owner)).includes('requested'));
  assert.deepEqual(paymentsOf(await takeTo(job, 'accepted')), [`charge paid ${TOTAL}`]);
});

test('the link shows nothing about the person, and its token is stored nowhere', async (context) => {
  const { visitor, path, server, job } = await phoneBooking(context);
  const shown = await visitor.get(path);
  assert.deepEqual([shown.address, shown.dueCents], [SITE.address, TOTAL]);
  for (const secret of ['Caller', '555', '4711', job.id]) {
    assert.doesNotMatch(JSON.stringify({ ...shown, centre: null, prices: null }), new RegExp(secret));
  }
  for (const table of ['payLinks', 'idempotency']) {
    const rows = await server.app.db.selectFrom(table).selectAll().execute();
    assert.ok(!JSON.stringify(rows).includes(path.split('/').at(-1)));
  }
});

test('a balance is paid once, however many times the payment is sent', async (context) => {
  const { visitor, path, payment, job, act, owner, reload } = await phoneBooking(context, 'accepted');
  await act(owner, job, 'discount', { cents: 2000, reason: 'Neighbour' });
  await act(owner, job, 'pay', { method: 'cash', amountCents: 10000 });
  const { bill, dueCents } = await visitor.get(path);
  assert.deepEqual([sumOf(bill.lines, 'cents'), bill.totalCents, dueCents], [38000, 41135, 31135]);
  assert.equal((await visitor.refused('POST', `${path}/pay`, await payment())).code, 'amount_changed');

  const body = await payment(GOOD_CARD, dueCents);
  const replies = await Promise.all([1, 2, 3].map(() => visitor.send('POST', `${path}/pay`, body)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  const settled = await reload(job);
  assert.deepEqual([settled.paidCents, settled.balanceCents], [41135, 0]);
});

test('a declined card leaves the amount due, and ten of them stop the link for an hour', async (context) => {
  const { visitor, path, payment, server } = await phoneBooking(context, 'accepted');
  for (let tries = 0; tries < 10; tries += 1) {
    assert.equal((await visitor.post(`${path}/pay`, await payment(DECLINED_CARD))).dueCents, TOTAL);
  }
  assert.equal((await visitor.refused('POST', `${path}/cards`, GOOD_CARD)).code, 'too_many_declines');
  await server.advance({ minutes: 61 });
  assert.equal((await visitor.post(`${path}/pay`, await payment())).paymentState, 'paid');
});

test('a link takes only the card that was entered through it', async (context) => {
  const { visitor, path, customer } = await phoneBooking(context);
  const { cardToken } = await customer.post('/cards', GOOD_CARD);
  const refusal = await visitor.refused('POST', `${path}/pay`, { cardToken, expectedDueCents: TOTAL });
  assert.equal(refusal.code, 'card_unknown');
});

test('a link ends when it is replaced, and after seven days', async (context) => {
  const { visitor, path, newLink, server } = await phoneBooking(context, 'accepted');
  const newer = await newLink();
  assert.equal((await visitor.refused('GET', path)).code, 'pay_link_ended');
  await server.advance({ days: 6, hours: 23 });
  assert.equal((await visitor.get(newer)).dueCents, TOTAL);
  await server.advance({ hours: 1 });
  assert.equal((await visitor.refused('GET', newer)).status, 404);
  assert.equal((await visitor.refused('POST', `${newer}/cards`, GOOD_CARD)).status, 404);
});

test('the pin is fixed once the truck sets out', async (context) => {
  const { visitor, path } = await phoneBooking(context, 'en_route_drop');
  assert.equal((await visitor.get(path)).pin, null);
  assert.equal((await visitor.refused('POST', `${path}/pin`, SITE)).code, 'pin_too_late');
});

test('only staff make links, and only where there is something to do', async (context) => {
  const { customer, driver, owner, jobAt, refuse } = await phoneBooking(context);
  const paid = await jobAt('on_site');
  for (const person of [customer, driver])
    assert.equal((await refuse(person, paid, 'pay-link', {})).status, 404);
  assert.equal((await refuse(owner, paid, 'pay-link', {})).code, 'nothing_owed');
  assert.equal((await refuse(owner, { id: 'missing' }, 'pay-link', {})).status, 404);
});

test("the link shows its own cards' receipts once they are charged, and no other payment's", async (context) => {
  const { visitor, path, payment, job, takeTo, act, owner, provider } = await phoneBooking(context);
  await visitor.post(`${path}/pay`, await payment(DECLINED_CARD));
  assert.deepEqual((await visitor.post(`${path}/pay`, await payment())).receipts, []);
  // The hold has lapsed, so accepting charges the same card afresh.
  provider.faults.capture.push('decline');
  await takeTo(job, 'accepted');
  await act(owner, job, 'refund', { amountCents: 1000, reason: 'Late' });
  provider.faults.authorize.push('decline');
  await act(owner, job, 'fees', { label: 'Tire', cents: 2000 });
  await act(owner, job, 'pay', { method: 'cash', amountCents: 1000 });
  await act(owner, job, 'pay', await owner.post('/cards', GOOD_CARD));

  assert.deepEqual(
    (await visitor.get(path)).receipts.map(({ kind, number, totalCents }) => [kind, number, totalCents]),
    [
      ['receipt', 'R-1001-1', TOTAL],
      ['refund_receipt', 'R-1001-2', 1000],
    ],
  );
});

test("a link's receipt has the figures of the full one, and nothing about the person or card", async (context) => {
  const { visitor, path, payment, job, owner, reload } = await phoneBooking(context, 'accepted');
  const [receipt] = (await visitor.post(`${path}/pay`, await payment())).receipts;
  const [{ id, brand, last4 }] = (await reload(job)).payments;
  const full = await owner.get(`/documents/${id}`);

  for (const key of ['number', 'date', 'lines', 'totals', 'stamp', 'notes'])
    assert.deepEqual(receipt[key], full[key], key);
  assert.equal(receipt.customer, null);
  assert.equal(receipt.facts.find(({ label }) => label === 'Paid by').value, 'Card');
  assert.match(receipt.html, /R-1001-1[^]*\$433\.00/);
  for (const secret of ['Caller', '0142', '4711', brand, last4, job.id, id])
    assert.ok(!JSON.stringify(receipt).includes(secret), secret);
});

test('staff can see that a link is out without ending it', async (context) => {
  const { visitor, path, job, owner, server } = await phoneBooking(context, 'on_site');
  const { expiresAt } = await owner.get(`/jobs/${job.id}/pay-link`);
  assert.equal((await visitor.get(path)).expiresAt, expiresAt);

  await server.advance({ days: 8 });
  assert.deepEqual(await owner.get(`/jobs/${job.id}/pay-link`), { expiresAt: null });
});

test('staff hear of a balance paid through the link, but not of a charge that they made', async (context) => {
  const { visitor, path, payment, owner, noticesFor, jobAt } = await phoneBooking(context, 'accepted');
  const told = async () => (await noticesFor(owner)).filter((kind) => kind === 'payment_received').length;
  await jobAt('accepted');
  assert.equal(await told(), 0);

  await visitor.post(`${path}/pay`, await payment());
  assert.equal(await told(), 1);
});
