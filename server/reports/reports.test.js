import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { sumOf } from '#domain/money.js';
import { openForBusiness } from '../testing/business-day.js';
import { createHauler } from '../testing/hauler.js';

const MARCH = '?from=2027-03-01&to=2027-03-31';

const readCsv = async (person, report, query = MARCH) =>
  parse(await person.get(`/reports/${report}.csv${query}`), { bom: true, columns: true });
const cents = (cell) => Math.round(Number(cell) * 100);
const columnTotal = (rows, column) => rows.reduce((sum, row) => sum + cents(row[column]), 0);
const byPhone = (owner, name, index = 0) => ({
  by: owner,
  card: null,
  customer: { name, phone: `512-555-01${10 + index}` },
});

/** March, with money moving in every way, and at 23:30 on its first and last days, when UTC is a day ahead. */
async function playMarch(context) {
  const world = await openForBusiness(context, { containers: 8 });
  const { server, owner, customer, day, book, jobAt, takeTo, move, act } = world;
  await server.advance({ hours: 13.5 });
  const [heavy, partRefunded, lateCancelled, freeCancelled] = [
    await jobAt('accepted'),
    await jobAt('accepted'),
    await jobAt('accepted'),
    await jobAt('accepted'),
  ];
  const cash = await jobAt('accepted', byPhone(owner, 'Peña, José'));
  await move(customer, freeCancelled, 'cancelled');
  await move(owner, await book(), 'declined', { reason: 'No room' });

  await server.advance({ days: 2 });
  await move(customer, lateCancelled, 'cancelled');
  await server.advance({ days: 1 });
  for (const job of [heavy, partRefunded, cash]) await takeTo(job, 'on_site');
  await act(owner, cash, 'pay', { method: 'cash', amountCents: 10001 });
  await act(owner, partRefunded, 'refund', { amountCents: 1250, reason: 'Late' });

  await server.advance({ days: 9 });
  for (const job of [heavy, partRefunded, cash]) await takeTo(job, 'completed');
  await act(owner, heavy, 'weight', { tons: 4.5 });
  await act(owner, heavy, 'weight', { tons: 4.01 });
  await act(owner, cash, 'pay', { method: 'check', amountCents: 33299 });
  await act(owner, cash, 'pay', { method: 'check', amountCents: 1000 });

  await server.advance({ days: 18, hours: -1 });
  const april = { dropDate: day(35), pickupDate: day(38) };
  await jobAt('accepted', april);
  return { ...world, heavy, cash, stillRequested: await book(april) };
}

test('Admin home, analytics, the payments CSV and the jobs themselves agree to the cent', async (t) => {
  const { server, owner, reload, takeTo, stillRequested } = await playMarch(t);
  const jobs = await Promise.all((await owner.get('/jobs')).items.map(reload));
  const revenueOf = (job) =>
    [
      ...job.payments.filter(
        ({ state }) => state === 'paid' || (state === 'refunded' && job.invoices.length > 0),
      ),
    ]
      .map(({ kind, amountCents, taxCents }) => (kind === 'refund' ? -1 : 1) * (amountCents - taxCents))
      .reduce((sum, each) => sum + each, 0);
  const revenueCents = jobs.reduce((sum, job) => sum + revenueOf(job), 0);
  assert.deepEqual((await owner.get('/home')).revenue, { todayCents: 40000, monthCents: revenueCents });

  await server.advance({ hours: 1 });
  await takeTo(stillRequested, 'accepted');
  const analytics = await owner.get(`/analytics${MARCH}`);
  const payments = await readCsv(owner, 'payments');
  assert.equal(analytics.revenueCents, revenueCents);
  assert.equal(sumOf(analytics.revenueByWeek, 'revenueCents'), revenueCents);
  assert.equal(columnTotal(payments, 'Net'), revenueCents);
  assert.equal(columnTotal(payments, 'Total'), sumOf(jobs, 'paidCents'));
  assert.deepEqual([payments[0].Date, payments.at(-1).Date], ['2027-03-01', '2027-03-31']);
  assert.deepEqual(
    [analytics.orders, analytics.ordersByDay[0].orders, analytics.ordersByDay[30].orders],
    [8, 6, 2],
  );
});

test('each row of the jobs CSV agrees with its job, and each payment names its invoice', async (t) => {
  const { owner, reload, cash } = await playMarch(t);
  const jobs = (await Promise.all((await owner.get('/jobs')).items.map(reload))).reverse();
  const standingTax = (documents) =>
    sumOf(
      documents.filter(({ state }) => state !== 'void'),
      'taxCents',
    );
  const rows = await readCsv(owner, 'jobs');
  assert.deepEqual(
    rows.map((row) => [
      ...[Number(row.Number), row.Customer, row.Size, row.Status.toLowerCase()],
      ...[row['Drop-off date'], row['Pickup date'], row.Delivered || null, row['Picked up'] || null],
      ...[row.Total, row.Tax, row.Paid, row.Balance].map(cents),
    ]),
    jobs.map((job) => [
      ...[job.number, job.customerName, job.sizeLabel, job.status],
      ...[job.dropDate, job.pickupDate, job.deliveredDate, job.pickedUpDate, job.totalCents],
      job.status === 'requested'
        ? job.quote.taxCents
        : standingTax(job.invoices) - standingTax(job.creditNotes),
      ...[job.paidCents, job.balanceCents],
    ]),
  );

  const payments = await readCsv(owner, 'payments');
  assert.ok(payments.every(({ Invoice }) => Invoice.startsWith('INV-')));
  const [rental, lateDays] = (await reload(cash)).invoices;
  assert.deepEqual(
    payments
      .filter(({ Job }) => Job === String(cash.number))
      .map(({ Invoice, Method, Total }) => [Invoice, Method, Total]),
    [
      [rental.number, 'Cash', '100.01'],
      [rental.number, 'Check', '332.99'],
      [lateDays.number, 'Check', '10'],
    ],
  );
});

test('the exports open right in a spreadsheet', async (t) => {
  const { owner, jobAt, act } = await openForBusiness(t, { containers: 6 });
  const formulas = ['=1+2', '+Plus Builders', '-Dash', '@home'];
  for (const [index, name] of ['Peña, José', 'Al "Big" Roe', ...formulas].entries()) {
    const job = await jobAt('accepted', byPhone(owner, name, index));
    await act(owner, job, 'pay', { method: 'cash', amountCents: job.totalCents });
    if (index === 0) await act(owner, job, 'refund', { amountCents: 1250, reason: 'Late' });
  }
  const expected = ['Peña, José', 'Al "Big" Roe', ...formulas.map((name) => `'${name}`)];
  for (const report of ['jobs', 'payments']) {
    const { body, headers } = await owner.send('GET', `/reports/${report}.csv${MARCH}`);
    assert.ok(body.startsWith('\uFEFF') && body.endsWith('\r\n'));
    assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
    assert.deepEqual(
      new Set((await readCsv(owner, report)).map(({ Customer }) => Customer)),
      new Set(expected),
    );
  }
  const refund = (await readCsv(owner, 'payments')).find(({ Kind }) => Kind === 'Refund');
  assert.deepEqual([refund.Net, refund.Tax, refund.Total], ['-11.55', '-0.95', '-12.5']);
  assert.equal((await readCsv(owner.with({ 'accept-language': 'es' }), 'jobs'))[0].Cliente, 'Peña, José');
});

test('an export of many pages has every row once, though they share a day and an instant', async (t) => {
  const { server, owner, jobAt } = await openForBusiness(t);
  await jobAt('accepted');
  const { db } = server.app;
  const [job, payment] = await Promise.all(
    ['jobs', 'payments'].map((table) => db.selectFrom(table).selectAll().executeTakeFirst()),
  );
  for (let copy = 1; copy < 520; copy += 1) {
    const [id, date] = [`copy-${copy}`, `2027-03-0${1 + (copy % 2)}`];
    await db
      .insertInto('jobs')
      .values({ ...job, id, number: job.number + copy, bookedDate: date })
      .execute();
    await db
      .insertInto('payments')
      .values({ ...payment, id, jobId: id, paidDate: date })
      .execute();
  }
  for (const [report, column] of [
    ['jobs', 'Number'],
    ['payments', 'Job'],
  ]) {
    const numbers = (await readCsv(owner, report)).map((row) => row[column]);
    assert.deepEqual([numbers.length, new Set(numbers).size], [520, 520]);
  }
});

test('utilisation is container-days out over container-days in service, up to today', async (t) => {
  const { server, owner, size, fleet, day, jobAt, takeTo } = await openForBusiness(t, { containers: 3 });
  const figures = async (from, to) => {
    const found = await owner.get(`/analytics?from=${day(from)}&to=${day(to)}`);
    return [
      found.containerDaysOut,
      found.containerDaysInService,
      found.utilisationPct,
      found.averageRentalDays,
    ];
  };
  const setState = (state) => owner.patch(`/containers/${fleet[2].id}`, { state });
  const [short, long] = [await jobAt('scheduled'), await jobAt('scheduled')];
  await server.advance({ days: 3 });
  for (const job of [short, long]) await takeTo(job, 'on_site');
  await setState('maintenance');
  await server.advance({ days: 2 });
  await setState('available');
  await owner.post('/containers', { sizeId: size.id, code: 'New' });
  await server.advance({ days: 2 });
  await takeTo(short, 'completed');
  await setState('retired');
  await server.advance({ days: 2 });

  // Out on days 3-6 and 3-9. In service: two throughout, one on days 0-2 and 5-6, and one from day 5.
  assert.deepEqual(await figures(0, 9), [11, 30, 36.7, 4]);
  assert.deepEqual(await figures(-50, 50), [11, 30, 36.7, 4]);
  assert.deepEqual(await figures(4, 5), [4, 6, 66.7, null]);
  assert.deepEqual(await figures(20, 30), [0, 0, null, null]);
});

test('a range is the last 30 days unless given, runs forwards, and covers at most five years', async (t) => {
  const { server, owner, day, jobAt } = await openForBusiness(t);
  const job = await jobAt('accepted');
  const { from, to, activity } = await owner.get('/analytics');
  assert.deepEqual(
    [from, to, activity.at(-1).text, activity.at(-1).jobNumber],
    [day(-29), day(0), 'Booked', job.number],
  );
  assert.equal((await owner.get('/analytics?from=2023-01-01&to=2027-12-31')).orders, 1);

  for (const path of ['/analytics', '/reports/jobs.csv', '/reports/payments.csv']) {
    const backwards = await owner.refused('GET', `${path}?from=2027-03-02&to=2027-03-01`);
    assert.deepEqual([backwards.code, backwards.field], ['range_backwards', 'to']);
    for (const query of ['from=2022-01-01&to=2027-03-01', 'from=2001-01-01']) {
      assert.match((await owner.refused('GET', `${path}?${query}`)).message, /at most 5 years/);
    }
  }

  const rival = (await createHauler(server)).owner;
  const theirs = await rival.get('/analytics');
  assert.deepEqual([theirs.orders, theirs.revenueCents, theirs.activity], [0, 0, []]);
  assert.deepEqual([await readCsv(rival, 'jobs'), await readCsv(rival, 'payments')], [[], []]);
});
