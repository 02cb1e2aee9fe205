import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumOf } from '#domain/money.js';
import { auditBooks, readBooks, shortfalls } from '../testing/audit.js';
import { openForBusiness } from '../testing/business-day.js';
import { GOOD_CARD, TWENTY_YARD, uploadPhoto } from '../testing/hauler.js';

const RULES = {
  minLeadHours: 0,
  closedWeekdays: [0],
  holidays: ['2027-03-04'],
  maxStopsPerDay: 14,
  terms: 'Level loads only.',
  bannedItems: 'Paint',
};
const NEXT = { scheduled: ['en_route_drop', 'on_site'], on_site: ['en_route_pick', 'completed'] };

async function openTwoTruckHauler(context) {
  const hauler = await openForBusiness(context, { containers: 15, rules: RULES, size: { includedDays: 3 } });
  const { owner, driver, join, move, reload } = hauler;
  const small = await owner.post('/sizes', {
    ...TWENTY_YARD,
    label: '10 yd',
    basePriceCents: 29_900,
    includedDays: 3,
  });
  await owner.post('/containers', {
    sizeId: small.id,
    codes: Array.from({ length: 10 }, (_, index) => `S-${index + 1}`),
  });
  await owner.post('/zones', { name: 'North', zips: ['78758'], feeCents: 2500, taxRatePct: 6.25 });
  const trucks = [driver, await join('driver', 'Terry Trucker')];
  // Where the drivers left each container, kept apart from what the server believes.
  const sites = new Map();

  async function makeStop(truck, stop) {
    const [leaving, arriving] = NEXT[stop.status];
    await move(truck, stop, leaving);
    const pounds = arriving === 'completed' || stop.swapOfId ? 5000 + (stop.number % 4) * 1111 : undefined;
    const done = await move(truck, stop, arriving, { photoId: await uploadPhoto(truck), pounds });
    if (stop.swapOfId) sites.delete((await reload({ id: stop.swapOfId })).containerCode);
    if (arriving === 'on_site') sites.set(done.containerCode, done.address);
    else sites.delete(done.containerCode);
  }

  async function workDay(skipped = []) {
    for (const job of (await owner.get('/jobs?view=new')).items) {
      await move(owner, job, 'accepted');
      await owner.post(`/jobs/${job.id}/assign`, { driverId: trucks[job.number % 2].user.id });
    }
    for (const truck of trucks) {
      const { items } = await truck.get('/route');
      for (const stop of items.filter(({ id, state }) => state === 'open' && !skipped.includes(id)))
        await makeStop(truck, stop);
    }
    const { items: fleet } = await owner.get('/containers');
    assert.equal(fleet.length, 25);
    const out = fleet.filter(({ state }) => state === 'on_site');
    assert.deepEqual(new Map(out.map(({ code, address }) => [code, address])), sites);
    const books = await readBooks(hauler.server.app.db);
    auditBooks(books, hauler.provider);
    assert.equal(shortfalls(books, (await owner.get('/business')).today).size, 0);
    await hauler.server.advance({ days: 1 });
  }

  return { ...hauler, small, trucks, sites, workDay };
}

test("a two-truck hauler's week balances to the cent, with every container where the app says", async (t) => {
  const hauler = await openTwoTruckHauler(t);
  const {
    server,
    owner,
    customer,
    provider,
    size,
    small,
    trucks,
    sites,
    workDay,
    book,
    move,
    act,
    refuse,
    reload,
    day,
  } = hauler;
  const { id: feeTypeId } = await owner.post('/fee-types', { label: 'Mattress', cents: 4000 });
  let house = 0;
  const order = (from, to, fields) => {
    house += 1;
    const address = `${house} Made-up St, Austin TX ${house % 3 ? '78701' : '78758'}`;
    return book({
      address,
      sizeId: house % 2 ? size.id : small.id,
      dropDate: day(from),
      pickupDate: day(to),
      ...fields,
    });
  };
  const byPhone = (name, phone) => ({ by: owner, card: null, customer: { name, phone } });

  // Monday
  const [swapped, extended, late, dirty] = [
    await order(0, 5),
    await order(0, 2),
    await order(0, 2),
    await order(0, 4),
  ];
  for (let count = 0; count < 12; count += 1) await order(count % 3, 4 + (count % 2));
  const [cash, linked] = [
    await order(0, 4, byPhone('Pat Example', '512-555-0111')),
    await order(1, 5, byPhone('Lee Example', '512-555-0112')),
  ];
  await act(owner, cash, 'discount', { cents: 2500, reason: 'Neighbour' });
  await owner.patch(`/customers/${linked.customerId}`, { taxExempt: true });
  const exempt = await order(1, 4, byPhone('Lee Example', '(512) 555-0112'));
  const calledOff = await order(2, 5);
  await workDay();

  // Tuesday
  assert.equal((await refuse(customer, extended, 'extend', { pickupDate: day(3) })).code, 'day_closed');
  await act(customer, extended, 'extend', { pickupDate: day(5) });
  const swap = await act(customer, swapped, 'swap', { date: day(2), pickupDate: day(8) });
  const check = { method: 'check', amountCents: 20_000 };
  const [misplaced] = (await act(owner, exempt, 'pay', check)).payments;
  const { link } = await owner.post(`/jobs/${linked.id}/pay-link`);
  const payPage = `/pay-links/${link.split('/').at(-1)}`;
  const payment = await server.anonymous.post(`${payPage}/cards`, GOOD_CARD);
  await server.anonymous.post(`${payPage}/pay`, { ...payment, expectedDueCents: linked.totalCents });
  await workDay();

  // Wednesday, and Thursday's holiday
  await act(owner, exempt, `payments/${misplaced.id}/void`, { note: 'Wrong job' });
  await act(owner, cash, 'pay', check);
  assert.equal((await move(customer, calledOff, 'cancelled')).paidCents > 0, true);
  const { fees } = await act(trucks[dirty.number % 2], dirty, 'fees', {
    feeTypeId,
    photoId: await uploadPhoto(trucks[dirty.number % 2]),
  });
  provider.faults.authorize.push('decline');
  await act(owner, dirty, `fees/${fees[0].id}`, { approve: true });
  await workDay([late.id]);
  await server.advance({ days: 1 });

  // Friday and Saturday
  const [{ cardToken }] = (await customer.get('/cards')).items;
  const again = await order(4, 9, { card: null, cardToken, address: dirty.address });
  await workDay();
  await act(owner, late, 'refund', { amountCents: 3333, reason: 'Scratched the drive' });
  await workDay();

  const jobs = await Promise.all((await owner.get('/jobs')).items.map(reload));
  const standing = (documents) =>
    sumOf(
      documents.filter(({ state }) => state !== 'void'),
      'totalCents',
    );
  const invoiced =
    standing(jobs.flatMap((job) => job.invoices)) - standing(jobs.flatMap((job) => job.creditNotes));
  assert.equal(invoiced, provider.netCents() + 20_000 + sumOf(jobs, 'balanceCents'));
  assert.deepEqual([...sites.values()].sort(), [swap.address, again.address].sort());

  const final = (job) => jobs.find(({ id }) => id === job.id);
  const purposes = (job) => final(job).invoices.map(({ purpose }) => purpose);
  assert.deepEqual([final(swapped).pickedUpDate, final(swap).status], [day(2), 'on_site']);
  assert.deepEqual(
    [purposes(late).includes('late_days'), purposes(extended).includes('late_days')],
    [true, false],
  );
  assert.equal(sumOf(final(exempt).invoices, 'taxCents'), 0);
  assert.equal(final(again).terms.text, RULES.terms);
  const owing = (await owner.get('/jobs?view=unpaid')).items.map(({ id }) => id);
  assert.deepEqual(owing.sort(), [dirty.id, cash.id, exempt.id].sort());
});
