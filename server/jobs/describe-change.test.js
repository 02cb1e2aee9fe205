import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumOf } from '#domain/money.js';
import { openForBusiness } from '../testing/business-day.js';

test('a swap after the pickup day shows the late days that it will bill', async (t) => {
  const { server, owner, customer, jobAt, takeTo, act, reload, day } = await openForBusiness(t);
  const job = await jobAt('on_site');
  const lateDaysOf = async (person, subject, action, body) =>
    (await act(person, subject, `${action}?preview=true`, body)).untilSwap;
  const dates = (offset) => ({ date: day(offset), pickupDate: day(20) });
  assert.equal(await lateDaysOf(customer, job, 'swap', dates(10)), undefined);
  assert.deepEqual(await lateDaysOf(customer, job, 'swap', dates(11)), {
    number: 1001,
    days: 1,
    cents: 1624,
  });

  const swap = await act(customer, job, 'swap', dates(11));
  const moved = { dropDate: day(13), pickupDate: day(20) };
  const { cents } = await lateDaysOf(owner, swap, 'reschedule', moved);
  await act(owner, swap, 'reschedule', moved);
  await takeTo(swap, 'scheduled');
  await server.advance({ days: 13 });
  await takeTo(swap, 'on_site');
  assert.deepEqual([cents, (await reload(job)).paidCents], [4871, 43300 + 4871]);
});

test("a refund's lines add up when it voids one invoice and credits another", async (t) => {
  const { owner, jobAt, act } = await openForBusiness(t);
  const job = await jobAt('accepted');
  await act(owner, job, 'fees', { label: 'Tire', cents: 2000 });
  const refund = { amountCents: 44000, reason: 'Goodwill' };
  const { lines, taxCents } = await act(owner, job, 'refund?preview=true', refund);
  assert.equal(lines[0].label, 'Invoice INV-0001 is voided');
  assert.equal(sumOf(lines, 'cents') + taxCents, -44000);
});
