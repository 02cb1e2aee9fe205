import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openForBusiness, paymentsOf } from '../testing/business-day.js';
import { GOOD_CARD, uploadPhoto } from '../testing/hauler.js';

const invoicesOf = (job) =>
  job.invoices.map(({ number, state, totalCents }) => `${number} ${state} ${totalCents}`);

test("a whole refund's reason reaches the customer, and not the driver", async (t) => {
  const { owner, customer, driver, jobAt, act } = await openForBusiness(t);
  const job = await jobAt('scheduled');
  await act(owner, job, 'refund', { amountCents: 43300, reason: 'On the house' });
  const timelineOf = async (person) =>
    (await person.get(`/jobs/${job.id}`)).events.map(({ text }) => text).join();
  assert.match(await timelineOf(customer), /Reason for the refund: On the house/);
  assert.doesNotMatch(await timelineOf(driver), /On the house/);
});

test('accepting captures, invoices and reserves, once even when two admins race', async (t) => {
  const { owner, join, book, reload, provider, containerStates } = await openForBusiness(t);
  const admin = await join('admin', 'Ada Admin');
  const { id } = await book();
  const replies = await Promise.all(
    [owner, admin].map((one) => one.send('POST', `/jobs/${id}/status`, { status: 'accepted' })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  assert.equal(replies.find(({ status }) => status === 409).body.details.job.id, id);
  const job = await reload({ id });
  assert.deepEqual(
    [job.status, paymentsOf(job), invoicesOf(job)],
    ['accepted', ['charge paid 43300'], ['INV-0001 paid 43300']],
  );
  assert.equal(job.payments[0].taxCents, 3300);
  assert.equal(provider.netCents(), 43300);
  assert.deepEqual(await containerStates(), ['available', 'reserved']);
});

test('declining needs a reason, and releases the hold with no invoice', async (t) => {
  const { owner, book, move, refuse, provider } = await openForBusiness(t);
  const job = await book();
  assert.equal((await refuse(owner, job, 'status', { status: 'declined', reason: ' ' })).field, 'reason');
  const declined = await move(owner, job, 'declined', { reason: 'Street too narrow' });
  assert.deepEqual(
    [declined.declineReason, declined.invoices, declined.paidCents],
    ['Street too narrow', [], 0],
  );
  assert.deepEqual(provider.holds(), []);
});

test('a lapsed hold is authorised again at accept', async (t) => {
  const { book, takeTo, provider } = await openForBusiness(t);
  const job = await book();
  provider.faults.capture.push('decline');
  assert.deepEqual(paymentsOf(await takeTo(job, 'accepted')), ['charge failed 43300', 'charge paid 43300']);
  assert.deepEqual([provider.netCents(), provider.holds()], [43300, []]);
});

test('if capture still fails, both sides are told and the customer has 24 hours', async (t) => {
  const { server, owner, customer, book, move, refuse, reload, provider, noticesFor, containerStates } =
    await openForBusiness(t);
  const booked = await book();
  provider.faults.capture.push('decline', 'decline');
  const job = await move(owner, booked, 'accepted');
  assert.deepEqual(
    [job.status, job.paymentState, job.payBy, job.invoices],
    ['requested', 'failed', '2027-03-02T16:00:00.000Z', []],
  );
  assert.ok((await noticesFor(customer)).includes('payment_failed'));
  assert.ok((await noticesFor(owner)).includes('payment_failed_staff'));
  assert.deepEqual([await containerStates(), provider.holds()], [['available', 'available'], []]);
  assert.equal((await refuse(owner, job, 'status', { status: 'accepted' })).code, 'card_failed');
  await server.advance({ hours: 24 });
  assert.equal((await reload(job)).status, 'cancelled');
});

test('cancelling in time refunds in full and voids the invoice', async (t) => {
  const { customer, jobAt, move, provider, containerStates } = await openForBusiness(t);
  const job = await move(customer, await jobAt('scheduled'), 'cancelled');
  assert.deepEqual(
    [paymentsOf(job), invoicesOf(job)],
    [['charge refunded 43300', 'refund paid 43300'], ['INV-0001 void 43300']],
  );
  assert.deepEqual([job.payments[1].taxCents, job.paymentState, provider.netCents()], [3300, 'refunded', 0]);
  assert.deepEqual(await containerStates(), ['available', 'available']);
});

test('cancelling late keeps the fee and its tax, unless the business cancels or had not accepted', async (t) => {
  const { server, owner, customer, book, jobAt, move, act, refuse } = await openForBusiness(t, {
    containers: 3,
  });
  const [late, byOwner, unanswered] = [await jobAt('accepted'), await jobAt('accepted'), await book()];
  const cancel = { status: 'cancelled' };
  const inTime = await act(customer, late, 'status?preview=true', cancel);
  assert.equal(inTime.refundCents, 43300);
  await server.advance({ days: 2 });
  assert.equal(
    (await refuse(customer, late, `status?expectedTotalCents=${inTime.totalCents}`, cancel)).code,
    'amount_changed',
  );
  assert.equal((await act(customer, late, 'status?preview=true', cancel)).refundCents, 37887);
  const job = await move(customer, late, 'cancelled');
  assert.deepEqual([job.paidCents, job.balanceCents, job.creditNotes[0].totalCents], [5413, 0, 37887]);
  assert.deepEqual(
    job.payments.map(({ taxCents }) => taxCents),
    [3300, 2887],
  );
  assert.equal((await move(owner, byOwner, 'cancelled')).paidCents, 0);
  assert.equal((await move(customer, unanswered, 'cancelled')).totalCents, 0);
});

test('extra weight is charged with its own invoice, and a correction moves only the difference', async (t) => {
  const { owner, driver, customer, jobAt, move, act, reload, provider, noticesFor } =
    await openForBusiness(t);
  const job = await reload(await move(driver, await jobAt('en_route_pick'), 'completed', { tons: 4.5 }));
  assert.deepEqual(
    [job.finalCents, invoicesOf(job)[1], paymentsOf(job)[1]],
    [47500, 'INV-0002 paid 8119', 'extra paid 8119'],
  );
  assert.ok((await noticesFor(customer)).includes('payment_extra'));
  assert.equal(paymentsOf(await act(owner, job, 'weight', { pounds: 10_000 }))[2], 'extra paid 2706');
  assert.equal((await act(owner, job, 'weight', { tons: 5 })).payments.length, 3);
  const lighter = await act(owner, job, 'weight', { tons: 3.5 });
  assert.deepEqual([lighter.finalCents, lighter.paidCents, lighter.balanceCents], [42500, 43300 + 2706, 0]);
  assert.equal(provider.netCents(), lighter.paidCents);
});

test('a very heavy load waits for staff, and an impossible one is refused', async (t) => {
  const { owner, driver, jobAt, act, refuse, reload } = await openForBusiness(t);
  const job = await jobAt('completed');
  assert.match((await refuse(driver, job, 'weight', { tons: 9000 })).message, /Did you mean 9000 pounds/);
  assert.equal((await refuse(driver, job, 'weight', { tons: 51 })).code, 'weight_too_heavy');
  await act(driver, job, 'weight', { tons: 13, confirmed: true });
  assert.deepEqual([(await reload(job)).weightPending, (await reload(job)).paidCents], [true, 43300]);
  assert.equal((await act(owner, job, 'weight', { tons: 13, confirmed: true })).finalCents, 90000);
});

test('a declined extra is a balance due, which the customer can pay', async (t) => {
  const { owner, customer, driver, jobAt, move, act, reload, provider, noticesFor } =
    await openForBusiness(t);
  const out = await jobAt('en_route_pick');
  provider.faults.authorize.push('decline');
  const job = await reload(await move(driver, out, 'completed', { tons: 4.5 }));
  assert.deepEqual([job.status, job.paymentState, job.balanceCents], ['completed', 'balance_due', 8119]);
  assert.ok((await noticesFor(customer)).includes('payment_due'));
  assert.ok((await noticesFor(owner)).includes('payment_due_staff'));
  assert.deepEqual(
    (await owner.get('/jobs?view=unpaid')).items.map(({ id }) => id),
    [job.id],
  );
  const paid = await act(customer, job, 'pay', {
    cardToken: (await customer.post('/cards', GOOD_CARD)).cardToken,
  });
  assert.deepEqual(
    [paid.balanceCents, paid.payments.at(-1).taxCents, paid.invoices[1].state],
    [0, 619, 'paid'],
  );
});

test("late days are billed, but not the hauler's own delay, and can be waived", async (t) => {
  const { server, owner, customer, jobAt, takeTo, act, day } = await openForBusiness(t, { containers: 3 });
  const dates = { dropDate: day(1), pickupDate: day(6) };
  const [late, asked, waived] = [
    await jobAt('on_site', dates),
    await jobAt('on_site', dates),
    await jobAt('on_site', dates),
  ];
  await server.advance({ days: 9 });
  await act(customer, asked, 'pickup-request', { date: day(9) });
  await server.advance({ days: 1 });
  await act(customer, asked, 'pickup-request', { date: day(10) });
  assert.equal((await act(owner, waived, 'waive-late-days')).lateDays, 0);
  assert.equal((await takeTo(late, 'completed')).invoices[1].lines[0].label, '2 late days at $15.00');
  assert.equal((await takeTo(asked, 'completed')).finalCents, 41500);
  assert.equal((await takeTo(waived, 'completed')).finalCents, 40000);
  assert.equal((await act(owner, late, 'waive-late-days')).paidCents, 43300);
});

test('a part refund makes a credit note, the rest voids the invoice, and no more can go', async (t) => {
  const { owner, jobAt, act, refuse, provider } = await openForBusiness(t);
  const job = await jobAt('accepted');
  const part = await act(owner, job, 'refund', { amountCents: 10825, reason: 'Late delivery' });
  const [{ number, subtotalCents, taxCents }] = part.creditNotes;
  assert.deepEqual([number, subtotalCents, taxCents, part.balanceCents], ['CN-0001', 10000, 825, 0]);
  assert.deepEqual(part.invoices, job.invoices);
  assert.match(
    (await refuse(owner, job, 'refund', { amountCents: 32476, reason: 'Too much' })).message,
    /At most \$324\.75/,
  );
  const all = await act(owner, job, 'refund', { amountCents: 32475, reason: 'Goodwill' });
  assert.deepEqual(
    [all.invoices[0].state, all.paidCents, all.balanceCents, provider.netCents()],
    ['void', 0, 0, 0],
  );
});

test('a refund that the provider refuses stays due until it is sent again', async (t) => {
  const { owner, jobAt, move, act, provider } = await openForBusiness(t);
  const accepted = await jobAt('accepted');
  provider.faults.refund.push('decline');
  const job = await move(owner, accepted, 'cancelled');
  assert.deepEqual([job.paymentState, job.balanceCents], ['refund_due', -43300]);
  const settled = await act(owner, job, 'refund', { amountCents: 43300, reason: 'Second try' });
  assert.deepEqual(
    [settled.balanceCents, settled.payments.at(-1).taxCents, provider.netCents()],
    [0, 3300, 0],
  );
});

test('cash and checks are recorded in part or in full, and handed back by hand', async (t) => {
  const { owner, customer, jobAt, move, act, refuse } = await openForBusiness(t);
  const job = await jobAt('accepted', { by: owner, card: null, customer: { id: customer.user.id } });
  assert.equal((await refuse(customer, job, 'pay', { method: 'cash', amountCents: 100 })).status, 403);
  assert.equal((await act(owner, job, 'pay', { method: 'cash', amountCents: 20000 })).balanceCents, 23300);
  assert.equal(
    (await refuse(owner, job, 'pay', { method: 'check', amountCents: 23301 })).code,
    'more_than_owed',
  );
  const paid = await act(owner, job, 'pay', { method: 'check', amountCents: 23300 });
  assert.deepEqual(
    [paid.paymentState, paid.payments.map(({ taxCents }) => taxCents)],
    ['paid', [1524, 1776]],
  );
  assert.deepEqual(paymentsOf(paid), ['charge paid 20000', 'charge paid 23300']);
  assert.equal((await move(owner, job, 'cancelled')).paymentState, 'refund_due');
  const back = await act(owner, job, 'refund', { amountCents: 43300, reason: 'Handed back' });
  assert.deepEqual([back.paymentState, back.creditNotes], ['refunded', []]);
});

test('a discount is its own line before acceptance, and a credit note after', async (t) => {
  const { owner, book, takeTo, act, refuse, provider } = await openForBusiness(t);
  const job = await book();
  assert.equal(
    (await refuse(owner, job, 'discount', { cents: 40001, reason: 'Too kind' })).code,
    'discount_too_big',
  );
  await act(owner, job, 'discount', { cents: 5000, reason: 'Neighbour' });
  assert.deepEqual(
    provider.holds().map(({ amountCents }) => amountCents),
    [37888],
  );
  assert.deepEqual((await takeTo(job, 'accepted')).invoices[0].lines[1], {
    code: 'discount',
    label: 'Discount: Neighbour',
    cents: -5000,
  });
  const later = await act(owner, job, 'discount', { cents: 1000, reason: 'Late truck' });
  assert.deepEqual([later.creditNotes[0].lines[0].label, later.paidCents], ['Discount: Late truck', 36805]);
});

test("a driver's fee needs a photo and approval, and is billed once at the price that was shown", async (t) => {
  const { owner, customer, driver, jobAt, act, refuse, reload } = await openForBusiness(t);
  const { id: feeTypeId } = await owner.post('/fee-types', { label: 'Mattress', cents: 4000 });
  const job = await jobAt('on_site');
  await owner.patch(`/fee-types/${feeTypeId}`, { cents: 9000 });
  assert.equal((await refuse(driver, job, 'fees', { feeTypeId })).code, 'photo_needed');
  const photoId = await uploadPhoto(driver);
  assert.equal((await refuse(driver, job, 'fees', { label: 'Tip', cents: 1, photoId })).code, 'fee_unknown');
  const {
    fees: [fee],
  } = await act(driver, job, 'fees', { feeTypeId, photoId });
  assert.equal(fee.cents, undefined);
  assert.deepEqual((await customer.get(`/jobs/${job.id}`)).fees, []);
  const decisions = await Promise.all(
    [1, 2].map(() => owner.send('POST', `/jobs/${job.id}/fees/${fee.id}`, { approve: true })),
  );
  assert.deepEqual(decisions.map(({ status }) => status).sort(), [200, 409]);
  const { invoices, paidCents } = await reload(job);
  assert.deepEqual([invoices[1].totalCents, invoices[1].photoId, paidCents], [4330, photoId, 47630]);
});
