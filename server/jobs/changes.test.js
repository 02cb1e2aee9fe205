import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openForBusiness, paymentsOf } from '../testing/business-day.js';
import { SITE, uploadPhoto } from '../testing/hauler.js';

test('accepting rearranges undelivered reservations when no one container is free throughout', async (t) => {
  const { owner, fleet, jobAt, act, reload, day } = await openForBusiness(t);
  const first = await jobAt('accepted', { dropDate: day(1), pickupDate: day(3) });
  const second = await jobAt('accepted', { dropDate: day(4), pickupDate: day(6) });
  await act(owner, second, 'assign', { containerId: fleet[1].id });
  const third = await jobAt('accepted', { dropDate: day(2), pickupDate: day(5) });
  const codes = [await reload(first), await reload(second), third].map(({ containerCode }) => containerCode);
  assert.deepEqual(codes, ['C-1', 'C-1', 'C-2']);
});

test('a move or extension into the next job is refused, offers dates that work, and charges nothing', async (t) => {
  const { owner, customer, jobAt, act, refuse, reload, day } = await openForBusiness(t, { containers: 1 });
  const job = await jobAt('accepted', { dropDate: day(1), pickupDate: day(5) });
  await jobAt('accepted', { dropDate: '2027-03-10', pickupDate: '2027-03-14' });
  const move = await refuse(owner, job, 'reschedule', {
    dropDate: day(2),
    pickupDate: '2027-03-12',
    waiveRules: true,
  });
  const extension = await refuse(customer, job, 'extend', { pickupDate: '2027-03-12' });
  assert.deepEqual([move.code, extension.code], ['no_container', 'no_container']);
  assert.deepEqual(
    extension.details.suggestions.map(({ pickupDate }) => pickupDate),
    ['2027-03-07', '2027-03-08', '2027-03-09'],
  );
  assert.deepEqual(await reload(job), job);
  assert.equal((await act(owner, job, 'reschedule', move.details.suggestions[0])).status, 'accepted');
});

test("new dates are quoted at the job's own prices: shown first, then held, charged or credited", async (t) => {
  const { owner, size, book, takeTo, act, reload, provider, day } = await openForBusiness(t);
  const job = await book();
  await owner.patch(`/sizes/${size.id}`, { extraDayCents: 9900 });
  const until = (offset) => ({ dropDate: day(3), pickupDate: day(offset) });
  const preview = await act(owner, job, 'reschedule?preview=true', until(12));
  assert.deepEqual(
    [preview.holdCents, preview.releaseCents, (await reload(job)).pickupDate],
    [46548, 43300, day(10)],
  );
  await act(owner, job, 'reschedule', until(12));
  assert.deepEqual(
    provider.holds().map(({ amountCents }) => amountCents),
    [46548],
  );
  await takeTo(job, 'accepted');
  assert.equal((await act(owner, job, 'reschedule?preview=true', until(13))).chargeCents, 1624);
  assert.equal(paymentsOf(await act(owner, job, 'reschedule', until(13))).at(-1), 'extra paid 1624');
  const shortened = await act(owner, job, 'reschedule', until(5));
  assert.deepEqual([shortened.paidCents, shortened.balanceCents, provider.netCents()], [43300, 0, 43300]);
});

test('a corrected address in another zone is quoted again', async (t) => {
  const { owner, jobAt, act, refuse } = await openForBusiness(t);
  await owner.post('/zones', { name: 'North', zips: ['78758'], feeCents: 2000 });
  const job = await jobAt('accepted');
  assert.equal(
    (await refuse(owner, job, 'details', { address: '1 Elm St, Boston MA 02125' })).code,
    'zip_not_served',
  );
  const moved = await act(owner, job, 'details', {
    address: '1 Metric Blvd, Austin TX 78758',
    instructions: 'Side gate',
  });
  assert.deepEqual(
    [moved.paidCents, moved.pinSource, moved.instructions],
    [45465, 'zip_centre', 'Side gate'],
  );
  assert.equal((await owner.get('/jobs?q=metric')).items.length, 1);
});

test('the customer is asked the day before pickup, and extended days are never billed again', async (t) => {
  const { server, customer, jobAt, takeTo, act, refuse, noticesFor, day } = await openForBusiness(t);
  const job = await jobAt('on_site', { dropDate: day(1), pickupDate: day(8) });
  const reminders = async () =>
    (await noticesFor(customer)).filter((kind) => kind === 'reminder_pickup').length;
  await server.advance({ days: 6 });
  assert.equal(await reminders(), 0);
  await server.advance({ days: 1 });
  await server.advance({ hours: 1 });
  assert.equal(await reminders(), 1);
  assert.equal((await refuse(customer, job, 'extend', { pickupDate: day(8) })).code, 'not_later');
  assert.equal((await refuse(customer, job, 'pickup-request', { date: day(9) })).code, 'pickup_too_late');
  const twice = await Promise.all(
    [1, 2].map(() => customer.send('POST', `/jobs/${job.id}/extend`, { pickupDate: day(11) })),
  );
  assert.deepEqual(twice.map(({ status }) => status).sort(), [200, 422]);
  await server.advance({ days: 3 });
  assert.equal(await reminders(), 2);
  await act(customer, job, 'pickup-request', { date: day(11) });
  await server.advance({ days: 1 });
  assert.deepEqual(paymentsOf(await takeTo(job, 'completed')), ['charge paid 43300', 'extra paid 4871']);
});

test('a swap is one stop, and each load is billed to its own job', async (t) => {
  const { server, owner, customer, driver, jobAt, takeTo, move, act, reload, containerStates, day } =
    await openForBusiness(t);
  const full = await jobAt('on_site', { dropDate: day(1), pickupDate: day(8) });
  const swap = await act(customer, full, 'swap', { date: day(3), pickupDate: day(9) });
  assert.match((await owner.get('/notifications')).items[0].text, /^Swap request #1002 from Casey/);
  assert.deepEqual([swap.swapOf.id, swap.lat, swap.paymentState], [full.id, full.lat, 'authorized']);
  assert.deepEqual([(await reload(full)).pickupDate, (await reload(full)).swap.id], [day(8), swap.id]);
  await takeTo(swap, 'scheduled');
  await server.advance({ days: 3 });
  await move(driver, swap, 'en_route_drop');
  await move(driver, swap, 'on_site', { photoId: await uploadPhoto(driver), tons: 4.5 });
  const [old, current] = [await reload(full), await reload(swap)];
  assert.deepEqual([old.status, old.pickedUpDate, old.finalCents], ['completed', day(3), 47500]);
  assert.deepEqual([current.status, current.tons, current.paidCents], ['on_site', null, 43300]);
  assert.deepEqual(await containerStates(), ['available', 'on_site']);
});

test('only one swap wins a race, and declining it leaves the old job as it was', async (t) => {
  const { owner, customer, jobAt, move, refuse, reload, provider, day } = await openForBusiness(t, {
    containers: 3,
  });
  const full = await jobAt('on_site', { dropDate: day(1), pickupDate: day(8) });
  const body = { date: day(3), pickupDate: day(9) };
  const replies = await Promise.all(
    [owner, customer].map((one) => one.send('POST', `/jobs/${full.id}/swap`, body)),
  );
  assert.deepEqual(replies.map(({ body: reply }) => reply.code ?? reply.status).sort(), [
    'requested',
    'swap_pending',
  ]);
  assert.equal((await refuse(customer, full, 'extend', { pickupDate: day(12) })).code, 'swap_pending');
  await move(owner, replies.find(({ status }) => status === 200).body, 'declined', { reason: 'No truck' });
  const old = await reload(full);
  assert.deepEqual([old.swap, old.pickupDate, old.status, provider.holds()], [null, day(8), 'on_site', []]);
});

test('a swap needs a second container, and the first until the day itself', async (t) => {
  const { customer, book, jobAt, act, refuse, provider, day } = await openForBusiness(t);
  const full = await jobAt('on_site', { dropDate: day(1), pickupDate: day(4) });
  await book({ dropDate: day(3), pickupDate: day(6) });
  for (const date of [day(3), day(6)]) {
    const refusal = await refuse(customer, full, 'swap', { date, pickupDate: day(12) });
    assert.deepEqual([refusal.code, refusal.field], ['no_container', 'date']);
    const [{ dropDate, pickupDate }] = refusal.details.suggestions;
    assert.ok((await act(customer, full, 'swap?preview=true', { date: dropDate, pickupDate })).holdCents > 0);
  }
  assert.equal(provider.payments.size, 2);
});

test('a request moved to another zone takes its tax rate, and an invoiced job keeps its own', async (t) => {
  const { owner, jobAt, book, act } = await openForBusiness(t);
  await owner.post('/zones', { name: 'Midland', zips: ['79703'], feeCents: 0, taxRatePct: 6.35 });
  const midland = { address: '9 Oak Ave, Midland, TX 79703' };
  const request = await act(owner, await book(), 'details', midland);
  assert.deepEqual(paymentsOf(request), ['charge refunded 43300', 'charge pending 42540']);
  assert.equal((await act(owner, request, 'details', { address: SITE.address })).totalCents, 43300);
  assert.equal((await act(owner, await jobAt('accepted'), 'details', midland)).totalCents, 43300);
});

test('a late cancellation fee that is still owed can be taken off', async (t) => {
  const { server, owner, customer, jobAt, move, act, refuse } = await openForBusiness(t);
  const job = await jobAt('accepted', { by: owner, card: null, customer: { id: customer.user.id } });
  await server.advance({ days: 3 });
  assert.equal((await move(customer, job, 'cancelled')).balanceCents, 5413);
  const discount = (cents) => ({ cents, reason: 'Storm' });
  assert.equal((await refuse(owner, job, 'discount', discount(5001))).code, 'discount_too_big');
  assert.equal((await act(owner, job, 'discount', discount(2000))).balanceCents, 3248);
  assert.equal((await act(owner, job, 'discount', discount(3000))).balanceCents, 0);
  assert.equal((await refuse(owner, job, 'discount', discount(1))).code, 'not_now');
});

test('a swap of a waste type that is switched off says what to do', async (t) => {
  const { owner, customer, wasteType, jobAt, refuse, day } = await openForBusiness(t);
  const job = await jobAt('on_site');
  await owner.patch(`/waste-types/${wasteType.id}`, { active: false });
  const { message } = await refuse(customer, job, 'swap', { date: day(5), pickupDate: day(9) });
  assert.match(message, /Ask for a pickup, and book a new dumpster/);
});
