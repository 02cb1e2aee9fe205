import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from './dates.js';
import { lateDays, overageCents } from './final-bill.js';
import { taxOn } from './money.js';
import { quoteRental } from './quote.js';

fc.configureGlobal({ seed: 20270301, numRuns: 500 });
const day = (offset) => addDays('2027-03-01', offset);
const days = fc.nat(40);

test('a quote is base, zone, surcharge and extra days, then tax', () => {
  const cents = fc.nat(100_000);
  const anyPrices = fc.record({
    basePriceCents: cents,
    zoneFeeCents: cents,
    surchargeCents: cents,
    extraDayCents: cents,
    includedDays: days,
    taxRatePct: fc.nat(1500).map((hundredths) => hundredths / 100),
  });
  fc.assert(
    fc.property(anyPrices, days, (prices, length) => {
      const quote = quoteRental({ prices, dropDate: day(0), pickupDate: day(length) });
      const extra = Math.max(0, length - prices.includedDays) * prices.extraDayCents;
      const subtotal = prices.basePriceCents + prices.zoneFeeCents + prices.surchargeCents + extra;
      assert.deepEqual(
        [quote.subtotalCents, quote.totalCents],
        [subtotal, subtotal + taxOn(subtotal, prices.taxRatePct)],
      );
    }),
  );
});

test('overage is by the pound', () => {
  assert.equal(overageCents(9000, { includedPounds: 6000, overagePerTonCents: 5000 }), 7500);
  assert.equal(overageCents(6010, { includedPounds: 6000, overagePerTonCents: 6500 }), 33);
  assert.equal(overageCents(5000, { includedPounds: 6000, overagePerTonCents: 6500 }), 0);
});

const job = (booked, fields) => ({
  prices: { includedDays: 7 },
  dropDate: day(0),
  deliveredDate: day(0),
  pickupDate: day(booked),
  ...fields,
});

test('late days use up the included and paid days first', () => {
  assert.equal(lateDays(job(5), day(9)), 2);
  assert.equal(lateDays(job(10), day(12)), 2);
  assert.equal(lateDays(job(7, { deliveredDate: day(2) }), day(9)), 0);
  assert.equal(lateDays(job(7, { deliveredDate: day(-2) }), day(8)), 1);
});

test('no day is billed twice: quoted and late days together are the days out beyond those included', () => {
  fc.assert(
    fc.property(days, days, (booked, out) => {
      const quoted = Math.max(0, booked - 7);
      assert.equal(quoted + lateDays(job(booked), day(out)), Math.max(0, Math.max(out, booked) - 7));
    }),
  );
});

test("once pickup is asked for, the hauler's delay adds nothing", () => {
  fc.assert(
    fc.property(
      days,
      days,
      days,
      fc.constantFrom('pickupRequestedDate', 'swapDate'),
      (booked, asked, delay, how) => {
        const due = Math.max(booked, asked);
        assert.equal(
          lateDays(job(booked, { [how]: day(asked) }), day(due + delay)),
          lateDays(job(booked), day(due)),
        );
      },
    ),
  );
});
