import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMoney, MAX_PRICE_CENTS, parseDollars, taxOn } from './money.js';
import { loadPounds, parseWeight, poundsToTons, tonsToPounds } from './weight.js';

fc.configureGlobal({ seed: 20270301, numRuns: 1000 });
const cents = fc.integer({ min: 0, max: MAX_PRICE_CENTS });

test('tax is exact where floating point is not', () => {
  assert.equal(taxOn(41000, 6.35), 2604);
  assert.equal(taxOn(44500, 8.25), 3671);
  assert.equal(taxOn(5000, 8.25), 413);
});

test('tax is the nearest cent, with halves rounded up, at any rate of four decimals', () => {
  fc.assert(
    fc.property(cents, fc.integer({ min: 0, max: 1_000_000 }), (amount, millionths) => {
      const error =
        BigInt(taxOn(amount, millionths / 10_000)) * 1_000_000n - BigInt(amount) * BigInt(millionths);
      return error > -500_000n && error <= 500_000n;
    }),
  );
});

test('dollars are read as people type them', () => {
  for (const typed of ['$1,250', '1250.00', ' 1250 ', '$ 1250.', '1,250.0', '1250$', '1250 USD']) {
    assert.equal(parseDollars(typed), 125000, typed);
  }
  assert.equal(parseDollars('.5'), 50);
  fc.assert(fc.property(cents, (amount) => parseDollars(formatMoney(amount)) === amount));
});

test('an amount that could be misread is refused with its reason', () => {
  const reasons = {
    '12,50': 'amount_comma',
    '1.250,00': 'amount_comma',
    '1.250': 'amount_fraction',
    '0,250': 'amount_unreadable',
    '1e3': 'amount_unreadable',
    '-5': 'amount_negative',
    '-$5': 'amount_negative',
    100001: 'amount_too_big',
    ' ': 'required',
  };
  for (const [typed, code] of Object.entries(reasons))
    assert.throws(() => parseDollars(typed), { code }, typed);
});

test('a weight is the same whole pounds in either unit', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 100_000 }),
      (pounds) => tonsToPounds(poundsToTons(pounds)) === pounds,
    ),
  );
  const typed = [
    ['4.5', 'tons'],
    ['9,000', 'pounds'],
    ['9000 lbs', 'tons'],
    [' 4.50 t', 'pounds'],
  ];
  for (const [text, unit] of typed) assert.equal(loadPounds(parseWeight(text, unit)), 9000);
  assert.throws(() => parseWeight('9000', 'tons'), { code: 'weight_maybe_pounds' });
  assert.throws(() => parseWeight('4,5', 'tons'), { code: 'weight_unreadable' });
});
