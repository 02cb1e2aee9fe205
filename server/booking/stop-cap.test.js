import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openForBusiness } from '../testing/business-day.js';

const capped = (context, maxStopsPerDay) =>
  openForBusiness(context, { containers: 4, rules: { maxStopsPerDay } });

test("a job's own stop doesn't fill the day for its change or its swap", async (t) => {
  const { customer, size, jobAt, act, day } = await capped(t, 1);
  const job = await jobAt('on_site');
  const fullDays = async (param) =>
    (await customer.get(`/availability?sizeId=${size.id}&from=${day(0)}&to=${day(0)}&${param}=${job.id}`))
      .fullDays;
  assert.ok((await customer.get('/offer')).fullDays.includes(day(10)));
  assert.deepEqual([await fullDays('jobId'), await fullDays('swapOfId')], [[day(0)], [day(0)]]);
  assert.equal((await act(customer, job, 'swap', { date: day(10), pickupDate: day(12) })).dropDate, day(10));
});

test('a job keeps a stop on a day that is over the cap, but adds none', async (t) => {
  const { owner, book, act, refuse, day } = await capped(t, 3);
  const [job] = [await book(), await book(), await book()];
  await owner.patch('/rules', { maxStopsPerDay: 2 });
  const sameDay = await refuse(owner, job, 'reschedule', { dropDate: day(10), pickupDate: day(10) });
  assert.equal(sameDay.code, 'day_full');
  const moved = await act(owner, job, 'reschedule', { dropDate: day(4), pickupDate: day(10) });
  assert.deepEqual([moved.dropDate, moved.pickupDate], [day(4), day(10)]);
});

test('a drop counts on the day that it was made', async (t) => {
  const { customer, jobAt, refuse, day } = await capped(t, 1);
  const job = await jobAt('on_site');
  assert.deepEqual((await customer.get('/offer')).fullDays, [day(0), day(10)]);
  assert.equal((await refuse(customer, job, 'pickup-request', { date: day(0) })).code, 'day_full');
});

test('only a waiver from staff puts a pickup on a full day, and the timeline says so', async (t) => {
  const { owner, customer, book, jobAt, act, refuse, day } = await capped(t, 1);
  const job = await jobAt('on_site');
  await book({ dropDate: day(5), pickupDate: day(12) });
  const waived = { date: day(5), waiveRules: true };
  assert.equal((await refuse(owner, job, 'pickup-request', { date: day(5) })).code, 'day_full');
  assert.equal((await refuse(customer, job, 'pickup-request', waived)).code, 'day_full');
  const { nextStopDate, events } = await act(owner, job, 'pickup-request', waived);
  assert.deepEqual([nextStopDate, events.at(-1).text], [day(5), "Booked over the day's stop limit"]);
});
