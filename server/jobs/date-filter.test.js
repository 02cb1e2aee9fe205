import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '#domain/dates.js';
import { startServer } from '../testing/harness.js';
import { createHauler } from '../testing/hauler.js';

/** A business with one new job, and too many old ones for a wide range to be read whole. */
async function withHistory(context, options) {
  const server = await startServer(context, options);
  const { owner, book, day } = await createHauler(server);
  const { db } = server.app;
  await book();
  const sample = await db.selectFrom('jobs').selectAll().executeTakeFirst();
  const history = Array.from({ length: 3000 }, (_, index) => {
    const bookedDate = day(Math.floor(index / 10) - 400);
    const dropDate = addDays(bookedDate, (index * 7) % 40);
    const rentalDays = (index * 11) % 30;
    const dates = { bookedDate, dropDate, rentalDays, pickupDate: addDays(dropDate, rentalDays) };
    return { ...sample, id: randomUUID(), number: index - 2000, ...dates };
  });
  for (let start = 0; start < history.length; start += 250)
    await db
      .insertInto('jobs')
      .values(history.slice(start, start + 250))
      .execute();
  return { owner, book, day, newestFirst: [...history, sample].reverse() };
}

test('narrow, wide and open-ended ranges give exactly the jobs that touch them', async (context) => {
  const { owner, day, newestFirst } = await withHistory(context);
  const offsets = [null, -500, -390, -250, -120, -100, 5];
  for (const [from, to] of offsets.flatMap((one) => offsets.map((other) => [one, other]))) {
    if (from && to && from > to) continue;
    const query = new URLSearchParams({ ...(from && { from: day(from) }), ...(to && { to: day(to) }) });
    const touching = newestFirst.filter(
      (job) => (!from || job.pickupDate >= day(from)) && (!to || job.dropDate <= day(to)),
    );
    assert.deepEqual(
      (await owner.get(`/jobs?${query}&limit=50`)).items.map(({ number }) => number),
      touching.slice(0, 50).map(({ number }) => number),
      String(query),
    );
  }
});

test('a wide range keeps a job booked after a change of time zone turned the day back', async (context) => {
  const { owner, book, day } = await withHistory(context, { now: '2027-03-02T06:30:00.000Z' });
  await owner.patch('/business', { timezone: 'America/Los_Angeles' });
  const customer = { name: 'Robin Caller', phone: '512-555-0142' };
  const job = await book({ by: owner, customer, dropDate: day(0), waiveRules: true });
  assert.equal((await owner.get(`/jobs?to=${day(0)}`)).items[0].number, job.number);
});
