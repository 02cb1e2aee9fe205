import assert from 'node:assert/strict';
import process from 'node:process';
import { test } from 'node:test';
import fc from 'fast-check';
import { dayIn, firstDropDate, freeCancelUntil, instantAt } from './business-time.js';
import { addDays, daysBetween, HOUR_MS, instantAfter } from './dates.js';
import { formatDay } from './localization/index.js';

fc.configureGlobal({ seed: 20270301, numRuns: 300 });
const chicago = { timezone: 'America/Chicago', dayStart: '07:00', dayEnd: '17:00' };
const monday = (time) => instantAt(chicago.timezone, '2027-03-01', time);
const zones = fc.constantFrom(
  'America/Chicago',
  'America/Los_Angeles',
  'America/Phoenix',
  'Pacific/Honolulu',
  'Pacific/Guam',
);
const instants = fc
  .date({ min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

test('a day meets the lead time if its working day ends late enough', () => {
  assert.equal(firstDropDate({ ...chicago, minLeadHours: 48 }, monday('10:00')), '2027-03-03');
  assert.equal(firstDropDate({ ...chicago, minLeadHours: 24 }, monday('23:00')), '2027-03-03');
  assert.equal(firstDropDate({ ...chicago, minLeadHours: 0 }, monday('10:00')), '2027-03-01');
  fc.assert(
    fc.property(zones, instants, fc.nat(200), (timezone, now, minLeadHours) => {
      const first = firstDropDate({ ...chicago, timezone, minLeadHours }, now);
      const ready = instantAfter(now, minLeadHours * HOUR_MS);
      return (
        instantAt(timezone, first, '17:00') >= ready &&
        instantAt(timezone, addDays(first, -1), '17:00') < ready
      );
    }),
  );
});

test("today is the business's calendar day", () => {
  fc.assert(
    fc.property(
      zones,
      instants,
      (timeZone, now) => dayIn(timeZone, now) === new Date(now).toLocaleDateString('sv', { timeZone }),
    ),
  );
});

test('days are counted and written the same in any zone, across a clock change', (t) => {
  const { TZ } = process.env;
  t.after(() => (TZ ? (process.env.TZ = TZ) : delete process.env.TZ));
  for (const zone of ['America/Los_Angeles', 'America/Chicago', 'Pacific/Kiritimati']) {
    process.env.TZ = zone;
    assert.equal(daysBetween('2027-11-01', '2027-11-08'), 7);
    assert.equal(formatDay('2027-03-08', 'en'), 'Monday, March 8');
    assert.equal(instantAt(chicago.timezone, '2027-03-14', '07:00'), '2027-03-14T12:00:00.000Z');
  }
});

test('free cancellation lasts until the later of its two deadlines', () => {
  const business = { ...chicago, cancelFreeHours: 24 };
  assert.equal(
    freeCancelUntil(business, monday('10:00'), '2027-03-02'),
    instantAt(chicago.timezone, '2027-03-02', '10:00'),
  );
  assert.equal(
    freeCancelUntil(business, monday('10:00'), '2027-03-09'),
    instantAt(chicago.timezone, '2027-03-08', '07:00'),
  );
});
