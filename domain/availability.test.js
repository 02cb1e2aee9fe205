import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { freeCounter, holdOf, jobsAtRisk, planReservations } from './availability.js';
import { datesRefusal, nearestDates } from './booking-dates.js';
import { addDays, eachDay } from './dates.js';

fc.configureGlobal({ seed: 20270301, numRuns: 500 });
const today = '2027-03-01';
const day = (offset) => addDays(today, offset);
const stay = fc
  .tuple(fc.nat(15), fc.nat(6))
  .map(([start, length]) => ({ dropDate: day(start), pickupDate: day(start + length) }));

test('any job that every day has room for gets a container, and delivered ones never move', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 4 }),
      fc.array(fc.tuple(stay, fc.boolean()), { maxLength: 25, size: 'max' }),
      (count, requests) => {
        const containerIds = ['A', 'B', 'C', 'D'].slice(0, count);
        const jobs = [];
        for (const [id, [dates, isDelivered]] of requests.entries()) {
          const freeOn = freeCounter(count, jobs, today);
          const hasRoom = eachDay(dates.dropDate, dates.pickupDate).every((date) => freeOn(date) > 0);
          const job = { id, status: 'accepted', ...dates };
          const plan = planReservations({ containerIds, jobs: [...jobs, job], today, jobId: id });
          assert.equal(Boolean(plan), hasRoom);
          if (!plan) continue;
          jobs.push(job);
          for (const moved of jobs.filter((one) => plan.has(one.id))) {
            assert.equal(moved.status, 'accepted');
            moved.containerId = plan.get(moved.id);
          }
          if (isDelivered && job.dropDate === today) job.status = 'on_site';
          const uses = jobs.flatMap((one) =>
            eachDay(one.dropDate, one.pickupDate).map((date) => one.containerId + date),
          );
          assert.equal(new Set(uses).size, uses.length);
        }
      },
    ),
  );
});

test('an overdue container is held through today, and puts the next booking at risk', () => {
  const overdue = { id: 1, status: 'on_site', dropDate: day(-9), pickupDate: day(-2) };
  const [due, later] = [0, 3].map((start) => ({
    status: 'accepted',
    dropDate: day(start),
    pickupDate: day(start + 1),
  }));
  assert.equal(holdOf(overdue, today).to, today);
  assert.deepEqual(jobsAtRisk(1, [overdue, due, later], today), [due]);
  assert.deepEqual(jobsAtRisk(2, [overdue, due, later], today), []);
});

test('every suggested rental can be booked', () => {
  const closed = fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 3 });
  fc.assert(
    fc.property(fc.array(stay, { maxLength: 5 }), closed, stay, (taken, closedWeekdays, wanted) => {
      const calendar = {
        today,
        firstDropDate: day(2),
        lastDropDate: day(60),
        fullDays: [day(4)],
        rules: { closedWeekdays, holidays: [day(5)], maxRentalDays: 5 },
        freeOn: freeCounter(1, taken, today),
      };
      const suggestions = nearestDates(wanted, calendar);
      assert.deepEqual(
        suggestions.map((dates) => datesRefusal(dates, calendar)),
        [null, null, null],
      );
    }),
    { numRuns: 100 },
  );
});
