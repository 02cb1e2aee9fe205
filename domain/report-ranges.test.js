import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, eachDay, weekdayOf } from './dates.js';
import { splitRange, weeksOf } from './report-ranges.js';

const range = fc.tuple(fc.nat(1500), fc.nat(120)).map(([start, length]) => ({
  from: addDays('2026-01-01', start),
  to: addDays('2026-01-01', start + length),
}));
const daysOf = ({ from, to }) => eachDay(from, to);

test('the parts and the weeks of a range hold each of its days once, in order', () => {
  fc.assert(
    fc.property(range, fc.integer({ min: 1, max: 40 }), (whole, size) => {
      assert.deepEqual(splitRange(whole, size).flatMap(daysOf), daysOf(whole));
      const weeks = weeksOf(whole);
      assert.deepEqual(weeks.flatMap(daysOf), daysOf(whole));
      assert.ok(
        weeks.every((week, index) => daysOf(week).length <= 7 && (index === 0 || weekdayOf(week.from) === 1)),
      );
    }),
    { seed: 1 },
  );
});
