import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseJoinCode } from './join-code.js';
import { check } from './schemas/common.js';
import { sizeForm, workingDaysForm, zoneForm } from './schemas/setup-forms.js';
import { parseNumber, parseTimeOfDay, timeOfDayText } from './typed.js';
import { parseZipList, withLeadingZeros } from './zip-list.js';

const SEEDED = { seed: 1, numRuns: 200 };
const padded = (length) => (number) => String(number).padStart(length, '0');

test('a ZIP list reads the same however it was pasted', () => {
  const entry = fc.record({
    zip: fc.nat(99999).map(padded(5)),
    plusFour: fc.constantFrom('', '-2104', ' – 2104'),
    gap: fc.constantFrom(',', ', ', ' ', '\n', '\r\n', '\t', '; ', '\u00a0', '","'),
  });
  fc.assert(
    fc.property(fc.array(entry, { minLength: 1 }), (entries) => {
      const pasted = entries.map(({ zip, plusFour, gap }) => zip + plusFour + gap).join('');
      assert.deepEqual(parseZipList(pasted), [...new Set(entries.map(({ zip }) => zip))].sort());
    }),
    SEEDED,
  );
});

test('a short ZIP is asked about, and a yes mends only those like it', () => {
  assert.throws(() => parseZipList('02124 2125'), {
    code: 'zip_short',
    params: { typed: '2125', zip: '02125' },
  });
  assert.equal(withLeadingZeros('2125\n2126 7870', '2125'), '02125, 02126, 7870');
});

test('a range is every ZIP in it, and neither a ZIP+4 nor a bulleted list is one', () => {
  for (const typed of ['02124-02126', '02124 – 02126', '02124 to 02126', '02124 al 02126', '- 02124-02126']) {
    assert.deepEqual(parseZipList(typed), ['02124', '02125', '02126'], typed);
  }
  assert.deepEqual(parseZipList('78701-8705'), ['78701']);
  assert.deepEqual(parseZipList('- 78701\n- 78705\r\n • 78709'), ['78701', '78705', '78709']);
});

test('a range that looks like a slip is refused', () => {
  assert.throws(() => parseZipList('78705-78701'), { code: 'zip_range_backwards' });
  assert.equal(parseZipList('78700-78999').length, 300);
  assert.throws(() => parseZipList('78700-79000'), { code: 'zip_range_wide' });
  const many = Array.from({ length: 20 }, (_, at) => `${10 + at}000-${10 + at}299`);
  assert.throws(() => parseZipList(many.join()), { code: 'zips_too_many' });
});

test('what is not a ZIP is named', () => {
  for (const typed of ['Austin', '78701-05', '78701-78703-78705', '787011']) {
    assert.throws(() => parseZipList(`78702 ${typed}`), { code: 'zip_unreadable', params: { typed } });
  }
  assert.throws(() => parseZipList(' , '), { code: 'zips_needed' });
});

test('a join code is found in whatever was typed or pasted', () => {
  for (const typed of [
    'k7m2qx',
    ' K7M 2QX',
    'k7m-2qx',
    'Book with us: https://example.com/app/join/K7M2QX?x=1 today',
  ]) {
    assert.equal(parseJoinCode(typed), 'K7M2QX');
  }
});

test('numbers are read with their units, and a decimal comma is refused', () => {
  const read = { '8.25%': 8.25, ' 8.25 % ': 8.25, '7 days': 7, '.5': 0.5, '1,000': 1000, '-1': -1 };
  for (const [typed, number] of Object.entries(read)) assert.equal(parseNumber(typed), number);
  assert.throws(() => parseNumber('8,25'), { code: 'number_comma' });
  for (const typed of ['.', 'ten', '1e3', '1.2.3', '0,125']) {
    assert.throws(() => parseNumber(typed), { code: 'number_invalid' });
  }
});

test('every time of day reads back from its text', () => {
  for (let minute = 0; minute < 24 * 60; minute += 1) {
    const time = [Math.floor(minute / 60), minute % 60].map(padded(2)).join(':');
    assert.equal(parseTimeOfDay(timeOfDayText(time)), time);
    assert.equal(parseTimeOfDay(time), time);
  }
  assert.deepEqual(['7', '730', '5 p. m.', '5PM'].map(parseTimeOfDay), ['07:00', '07:30', '17:00', '17:00']);
  for (const typed of ['', '25:00', '13 pm', '7:75', 'noonish']) {
    assert.throws(() => parseTimeOfDay(typed), { code: 'time_invalid' });
  }
});

test('a day from 7 to 5 ends in the afternoon', () => {
  const endOf = (dayEnd) =>
    check(workingDaysForm, { dayStart: '7', dayEnd, closedWeekdays: [], holidays: [] }).value.dayEnd;
  const read = {
    5: '17:00',
    '5:30': '17:30',
    7: '19:00',
    11: '11:00',
    12: '12:00',
    '5 am': '05:00',
    '05:00': '05:00',
  };
  for (const [typed, time] of Object.entries(read)) assert.equal(endOf(typed), time, typed);
});

const faultsOf = (schema, typed) => check(schema, typed).faults.map(({ field, code }) => [field, code]);

test('a size is typed in dollars, with blanks for what it does not charge', () => {
  const typed = {
    label: '20 yd',
    basePriceCents: '$1,250',
    includedDays: '7',
    extraDayCents: ' ',
    includedTons: '',
  };
  assert.deepEqual(check(sizeForm, typed).value, {
    label: '20 yd',
    basePriceCents: 125000,
    includedDays: 7,
    extraDayCents: 0,
    includedTons: 0,
    overagePerTonCents: 0,
    active: true,
  });
  assert.deepEqual(faultsOf(sizeForm, { ...typed, basePriceCents: '12,50' }), [
    ['basePriceCents', 'amount_comma'],
  ]);
  assert.deepEqual(faultsOf(sizeForm, { ...typed, includedDays: '1.5' }), [['includedDays', 'whole_number']]);
  assert.deepEqual(faultsOf(sizeForm, { ...typed, overagePerTonCents: '50' }), [
    ['includedTons', 'required'],
  ]);
});

test("a zone's blank tax rate is the business's, and zero is its own", () => {
  const rateOf = (taxRatePct) =>
    check(zoneForm, { name: 'North', zips: '78701', taxRatePct }).value.taxRatePct;
  assert.deepEqual(['', '0', '6.35%'].map(rateOf), [null, 0, 6.35]);
});
