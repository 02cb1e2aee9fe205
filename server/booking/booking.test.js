import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openForBusiness, paymentsOf } from '../testing/business-day.js';
import { DECLINED_CARD, GOOD_CARD, TWENTY_YARD } from '../testing/hauler.js';

const tokenFor = async (person, card = GOOD_CARD) => (await person.post('/cards', card)).cardToken;

test('a quote lists every line, with tax on their sum', async (t) => {
  const { customer, bookingBody, day } = await openForBusiness(t);
  const quote = await customer.post('/quotes', bookingBody({ pickupDate: day(13) }));
  assert.deepEqual(
    quote.lines.map(({ label, cents }) => [label, cents]),
    [
      ['20 yd dumpster, 7 days included', 40000],
      ['3 extra days at $15.00', 4500],
    ],
  );
  assert.deepEqual([quote.subtotalCents, quote.taxCents, quote.totalCents], [44500, 3671, 48171]);
  assert.equal(quote.freeCancelUntil, '2027-03-03T13:00:00.000Z');
});

test('each booking refusal has its own message, on its own field', async (t) => {
  const { owner, customer, book, bookingBody, day } = await openForBusiness(t, {
    containers: 1,
    rules: { minLeadHours: 48 },
  });
  const small = await owner.post('/sizes', { ...TWENTY_YARD, label: '10 yd' });
  const concrete = await owner.post('/waste-types', { name: 'Concrete', allowedSizeIds: [small.id] });
  await book({ dropDate: day(40), pickupDate: day(42) });
  const cardToken = await tokenFor(customer);
  const cases = [
    [{ dropDate: day(1) }, 'lead_time', 'dropDate', /48 hours.*Wednesday, March 3/],
    [{ dropDate: day(91), pickupDate: day(92) }, 'booking_window', 'dropDate', /90 days ahead/],
    [{ pickupDate: day(34) }, 'rental_too_long', 'pickupDate', /at most 30 days/],
    [{ pickupDate: day(2) }, 'pickup_before_drop', 'pickupDate', /before drop-off/],
    [{ address: '9 Oak Ave, Midland, TX 79703-2104' }, 'zip_not_served', 'address', /79703/],
    [{ wasteTypeId: concrete.id }, 'waste_not_allowed', 'wasteTypeId', /Concrete can't go in the 20 yd/],
    [
      { dropDate: day(38), pickupDate: day(44) },
      'no_container',
      'pickupDate',
      /No 20 yd dumpster is free on Saturday, April 10/,
    ],
  ];
  for (const [fields, code, field, message] of cases) {
    for (const url of ['/quotes', '/jobs']) {
      const refusal = await customer.refused('POST', url, bookingBody({ cardToken, ...fields }));
      assert.deepEqual([refusal.code, refusal.field], [code, field]);
      assert.match(refusal.message, message);
      for (const dates of refusal.details?.suggestions ?? [])
        await customer.post('/quotes', bookingBody(dates));
    }
  }
  assert.equal((await owner.get('/jobs')).items.length, 1);
});

test('staff may waive their own rules, on the record, but nobody overbooks', async (t) => {
  const { owner, customer, book, bookingBody, day } = await openForBusiness(t, { containers: 1 });
  const today = {
    dropDate: day(0),
    waiveRules: true,
    customer: { name: 'Pat Example', phone: '(515) 555-0142' },
  };
  assert.equal((await customer.refused('POST', '/quotes', bookingBody(today))).code, 'lead_time');
  const refusal = await owner.refused('POST', '/jobs', bookingBody({ ...today, waiveRules: false }));
  assert.equal(refusal.details.waivable, true);
  const job = await book({ by: owner, card: null, ...today });
  assert.deepEqual(
    job.events.map(({ text }) => text),
    ['Booked', 'Lead time waived'],
  );
  assert.equal((await owner.refused('POST', '/jobs', bookingBody(today))).code, 'no_container');
});

test('the offer counts each size on its first free date, and hides one with none', async (t) => {
  const { owner, customer, book, day } = await openForBusiness(t);
  await owner.post('/sizes', { ...TWENTY_YARD, label: '30 yd' });
  const sizes = async () =>
    (await customer.get('/offer')).sizes.map((size) => [size.label, size.free, size.firstFreeDate]);
  assert.deepEqual(await sizes(), [['20 yd', 2, day(1)]]);
  await book({ dropDate: day(1), pickupDate: day(4) });
  await book({ dropDate: day(1), pickupDate: day(6) });
  assert.deepEqual(await sizes(), [['20 yd', 1, day(5)]]);
});

test('ten bookings at once for one container make one job and one hold', async (t) => {
  const { join, bookingBody, provider } = await openForBusiness(t, { containers: 1 });
  const bookings = [];
  for (let count = 0; count < 10; count += 1) {
    const person = await join('customer', `Customer ${count}`);
    const body = bookingBody({ cardToken: await tokenFor(person) });
    bookings.push(() => person.send('POST', '/jobs', body));
  }
  const replies = await Promise.all(bookings.map((send) => send()));
  assert.deepEqual(replies.map(({ body }) => body.code ?? body.status).sort(), [
    ...Array(9).fill('no_container'),
    'requested',
  ]);
  assert.equal(provider.payments.size, 1);
});

test('a booking that is sent again, even at the same moment, makes one job and one hold', async (t) => {
  const { customer, bookingBody, provider } = await openForBusiness(t);
  const body = bookingBody({ cardToken: await tokenFor(customer) });
  const app = customer.with({ 'idempotency-key': 'first-try' });
  const [first, twin] = await Promise.all([app.post('/jobs', body), app.post('/jobs', body)]);
  assert.equal(twin.id, first.id);
  assert.deepEqual(await app.post('/jobs', body), first);
  assert.deepEqual(paymentsOf(first), ['charge pending 43300']);
  assert.equal(provider.payments.size, 1);
  assert.equal((await app.refused('POST', '/jobs', { ...body, instructions: 'Other' })).code, 'key_reused');
});

test('a job is booked only at the total and terms that were shown, and keeps them', async (t) => {
  const { owner, customer, size, book, bookingBody, takeTo } = await openForBusiness(t, {
    rules: { terms: 'No paint.' },
  });
  const { totalCents, termsVersion } = await customer.post('/quotes', bookingBody());
  const shown = { cardToken: await tokenFor(customer), expectedTotalCents: totalCents, termsVersion };
  const job = await book(shown);
  await owner.patch('/rules', { terms: 'No tires.' });
  assert.equal((await customer.refused('POST', '/jobs', bookingBody(shown))).code, 'terms_changed');
  await owner.patch(`/sizes/${size.id}`, { basePriceCents: 50000 });
  const refusal = await customer.refused('POST', '/jobs', bookingBody(shown));
  assert.deepEqual([refusal.code, refusal.details.quote.totalCents], ['quote_changed', 54125]);
  const accepted = await takeTo(job, 'accepted');
  assert.deepEqual(
    [accepted.paidCents, accepted.terms.text, accepted.terms.agreedAt],
    [43300, 'No paint.', job.createdAt],
  );
});

test('a declined card can be retried for 30 minutes; then the request is cancelled and freed', async (t) => {
  const { server, customer, book, act, reload, size, day } = await openForBusiness(t);
  const [saved, lapsed] = [await book({ card: DECLINED_CARD }), await book({ card: DECLINED_CARD })];
  assert.deepEqual(
    [saved.status, saved.paymentState, saved.payBy],
    ['requested', 'failed', '2027-03-01T16:30:00.000Z'],
  );
  await server.advance({ minutes: 29 });
  await act(customer, saved, 'pay', { cardToken: await tokenFor(customer) });
  const stillFailing = await act(customer, lapsed, 'pay', {
    cardToken: await tokenFor(customer, DECLINED_CARD),
  });
  assert.equal(stillFailing.payBy, lapsed.payBy);
  await server.advance({ minutes: 2 });
  const { paymentState, events } = await reload(saved);
  assert.deepEqual([paymentState, events.at(-1).text], ['authorized', '$433.00 held on the card']);
  assert.equal((await reload(lapsed)).status, 'cancelled');
  const { items } = await customer.get(`/availability?sizeId=${size.id}&from=${day(2)}&to=${day(3)}`);
  assert.deepEqual(
    items.map(({ free }) => free),
    [2, 1],
  );
});

test("a customer's declined card doesn't lose them a phone booking in half an hour", async (t) => {
  const { owner, customer, book, act, noticesFor } = await openForBusiness(t);
  const job = await book({ by: owner, card: null, customer: { id: customer.user.id } });
  const { payBy } = await act(customer, job, 'pay', { cardToken: await tokenFor(customer, DECLINED_CARD) });
  assert.equal(payBy, '2027-03-02T16:00:00.000Z');
  assert.deepEqual(await noticesFor(owner), ['payment_failed_staff']);
});

test('a request unanswered after its drop day is cancelled and released', async (t) => {
  const { server, book, reload, provider } = await openForBusiness(t);
  const job = await book();
  await server.advance({ days: 3, hours: 13 });
  assert.equal((await reload(job)).status, 'requested');
  await server.advance({ hours: 1 });
  assert.equal((await reload(job)).status, 'cancelled');
  assert.deepEqual(provider.holds(), []);
});

test('nobody ties up the fleet with requests that have no hold', async (t) => {
  const { customer, bookingBody, owner } = await openForBusiness(t, { containers: 8 });
  const body = bookingBody({ cardToken: await tokenFor(customer, DECLINED_CARD) });
  await Promise.all(Array.from({ length: 6 }, () => customer.send('POST', '/jobs', body)));
  assert.equal((await owner.get('/jobs?state=open')).items.length, 3);
  assert.equal((await customer.refused('POST', '/jobs', body)).code, 'too_many_unheld');
});

test('ten declined cards in an hour is the limit', async (t) => {
  const { server, customer, book, act, refuse } = await openForBusiness(t);
  const job = await book({ card: DECLINED_CARD });
  const cardToken = await tokenFor(customer, DECLINED_CARD);
  for (let tries = 1; tries < 10; tries += 1) await act(customer, job, 'pay', { cardToken });
  assert.equal((await refuse(customer, job, 'pay', { cardToken })).code, 'too_many_declines');
  await server.advance({ minutes: 61 });
  assert.equal((await book()).paymentState, 'authorized');
});

test('a card belongs to whoever typed it in', async (t) => {
  const { owner, customer, join, book, bookingBody } = await openForBusiness(t, { containers: 4 });
  await book();
  await book({
    by: owner,
    customer: { id: customer.user.id },
    card: { ...GOOD_CARD, number: '5555 5555 5555 4444' },
  });
  assert.deepEqual(
    (await customer.get('/cards')).items.map(({ last4 }) => last4),
    ['4242'],
  );
  const { items } = await owner.get(`/cards?customerId=${customer.user.id}`);
  assert.deepEqual(
    items.map(({ brand }) => brand),
    ['Mastercard', 'Visa'],
  );
  const stranger = await join('customer', 'Sam Stranger');
  for (const [person, { cardToken }] of [
    [customer, items[0]],
    [stranger, items[1]],
  ]) {
    assert.equal((await person.refused('POST', '/jobs', bookingBody({ cardToken }))).code, 'card_unknown');
  }
  const rebooked = await owner.post(
    '/jobs',
    bookingBody({ customer: { id: customer.user.id }, cardToken: items[1].cardToken }),
  );
  assert.equal(rebooked.paymentState, 'authorized');
});

test('with no card provider, a customer books to pay the hauler directly', async (t) => {
  const { customer, book, takeTo } = await openForBusiness(t, { server: { adapters: { provider: null } } });
  assert.equal((await customer.refused('POST', '/cards', GOOD_CARD)).code, 'cards_not_taken');
  const job = await takeTo(await book({ card: null }), 'accepted');
  assert.deepEqual([job.paymentState, job.balanceCents, job.balanceSince], ['unpaid', 43300, '2027-03-01']);
});

test('closed days and the cap on stops refuse a drop or a pickup', async (t) => {
  const rules = { closedWeekdays: [0], holidays: ['2027-03-05'], maxStopsPerDay: 1 };
  const { customer, book, bookingBody, day } = await openForBusiness(t, { rules });
  await book({ dropDate: day(2), pickupDate: day(9) });
  const cases = [
    [{ dropDate: day(6) }, 'day_closed dropDate'],
    [{ pickupDate: day(4) }, 'day_closed pickupDate'],
    [{ dropDate: day(2) }, 'day_full dropDate'],
    [{ pickupDate: day(9) }, 'day_full pickupDate'],
    [{ pickupDate: day(3) }, 'day_full pickupDate'],
  ];
  for (const [dates, expected] of cases) {
    const { code, field, details } = await customer.refused('POST', '/quotes', bookingBody(dates));
    assert.equal(`${code} ${field}`, expected);
    await customer.post('/quotes', bookingBody(details.suggestions[0]));
  }
});

test('suggested dates step around a closed day without costing more', async (t) => {
  const { owner, customer, bookingBody, day } = await openForBusiness(t);
  await owner.patch('/rules', { holidays: [day(8)] });
  const tooSoon = bookingBody({ dropDate: day(0), pickupDate: day(7) });
  const [first] = (await customer.refused('POST', '/quotes', tooSoon)).details.suggestions;
  assert.deepEqual(first, { dropDate: day(1), pickupDate: day(7) });
});

test('staff exempt a caller from tax in their first booking, and a customer cannot exempt themselves', async (t) => {
  const { owner, customer, book, bookingBody, takeTo } = await openForBusiness(t, { containers: 3 });
  const caller = { name: 'Made-up Church', phone: '512-555-0111' };
  const exempt = { customer: { ...caller, taxExempt: true } };
  assert.equal((await owner.post('/quotes', bookingBody(exempt))).totalCents, 40000);
  const job = await takeTo(await book({ by: owner, card: null, ...exempt }), 'accepted');
  const { totals } = await owner.get(`/documents/${job.invoices[0].id}`);
  assert.deepEqual(totals[1], { label: 'Tax (exempt)', cents: 0 });
  assert.equal((await book({ by: owner, card: null, customer: caller })).totalCents, 40000);

  assert.equal((await customer.post('/quotes', bookingBody(exempt))).totalCents, 43300);
  assert.equal((await book(exempt)).totalCents, 43300);
});

test("a zone's own tax rate applies, and an exempt customer pays none", async (t) => {
  const { owner, customer, book } = await openForBusiness(t);
  await owner.post('/zones', { name: 'Midland', zips: ['79703'], feeCents: 1000, taxRatePct: 6.35 });
  const job = await book({ address: '9 Oak Ave, Midland, TX 79703-2104' });
  assert.deepEqual([job.quoteCents, job.quote.taxCents], [41000, 2604]);
  assert.equal(job.pinFar, true);
  await owner.patch(`/customers/${customer.user.id}`, { taxExempt: true });
  assert.equal((await book()).totalCents, 40000);
});
